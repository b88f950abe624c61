import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {MOST_PHOTOS} from '#domain/learning/schemas.js';
import {layout} from '../../../assets/styles';
import {Button, Photo, usePhotoPicker} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {newId} from '../../../utils/newId';

/** Holds `added`, the photos just picked, and `removed`, the ids of saved ones to delete. */
export default function EvidenceField({control, saved}) {
  const {t} = useTranslation('learning');
  const pickPhoto = usePhotoPicker();
  const {field: added} = useController({control, name: 'added'});
  const {field: removed} = useController({control, name: 'removed'});
  const photos = photosAfter(saved, {
    added: added.value,
    removed: removed.value,
  });

  const add = (url) => added.onChange([...added.value, {id: newId(), url}]);
  const remove = (photo) =>
    added.value.includes(photo)
      ? added.onChange(added.value.filter((other) => other !== photo))
      : removed.onChange([...removed.value, photo.id]);

  return (
    <View style={layout.wrap}>
      {photos.map((photo, index) => (
        <Photo
          key={photo.id}
          url={photo.url}
          label={t('photos.numbered', {number: index + 1})}
          action={{title: t('remove'), onPress: () => remove(photo)}}
        />
      ))}
      {photos.length < MOST_PHOTOS && (
        <Button
          compact
          variant="outline"
          icon="camera-outline"
          title={t('photos.add')}
          onPress={() => pickPhoto(add)}
          style={layout.shrink}
        />
      )}
    </View>
  );
}

export const NO_PHOTO_CHANGES = {added: [], removed: []};

export const photosAfter = (saved, {added, removed}) => [
  ...saved.filter(({id}) => !removed.includes(id)),
  // A save that was cut short may have taken some of them already.
  ...added.filter(({id}) => !saved.some((photo) => photo.id === id)),
];
