import {FlatList, StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {
  Loading,
  Photo,
  Section,
  Text,
  useActionSheet,
  usePhotoPicker,
  useToast,
} from '../../../components';
import {useRecord} from '../../../hook/data';
import usePatientEdits from '../../../hook/usePatientEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDate} from '../../../utils/format';

const idOf = ({id}) => id;

export default function Photos({patient}) {
  const {t} = useTranslation('patients');
  const record = useRecord('patientPhotos', patient.id);
  const {addPhoto, removePhoto} = usePatientEdits();
  const pickPhoto = usePhotoPicker();
  const showActions = useActionSheet();
  const toast = useToast();
  const report = (error) => toast(error.message, {tone: 'danger'});

  // A sheet, since iOS may refuse a dialog while the full view is still closing.
  const remove = (photoId) =>
    showActions({
      title: t('photos.removeTitle'),
      actions: [
        {
          title: t('photos.removeForGood'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => removePhoto(patient, photoId).catch(report),
        },
      ],
    });

  const renderPhoto = ({item: {id, url, createdAt, unsent}}) => (
    <View style={layout.tight}>
      <Photo
        url={url}
        label={t('photos.taken', {date: formatDate(createdAt)})}
        action={{title: t('remove'), onPress: () => remove(id)}}
      />
      <Text variant="caption" tone={unsent ? 'warning' : 'muted'}>
        {unsent ? t(`unsent.${unsent}`) : formatDate(createdAt)}
      </Text>
    </View>
  );

  const add = {
    title: t('photos.add'),
    onPress: () => pickPhoto((photo) => addPhoto(patient, photo).catch(report)),
  };
  const hasPhotos = record?.items?.length > 0;
  return (
    <Section flush={hasPhotos} title={t('photos.title')} action={add}>
      {record === undefined && <Loading size="small" />}
      {record !== undefined && !hasPhotos && (
        <Text tone="muted">{t('photos.none')}</Text>
      )}
      {hasPhotos && (
        <FlatList
          horizontal
          data={record.items}
          keyExtractor={idOf}
          renderItem={renderPhoto}
          initialNumToRender={4}
          windowSize={3}
          contentContainerStyle={styles.strip}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({strip: {gap: space.sm, padding: space.md}});
