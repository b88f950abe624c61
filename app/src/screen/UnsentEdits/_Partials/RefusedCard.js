import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, Card, Text, useConfirm, useToast} from '../../../components';
import {useRecord, useRefusedEditActions} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {canFix, canRetry} from '../../../store/outbox/remedies';
import {fieldName, inPlainWords} from '../../../utils/errorWords';
import EditContents from './EditContents';
import EditHeading from './EditHeading';

export default function RefusedCard({edit, dependents}) {
  const {t} = useTranslation('offline');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {retryEdit, discardEdit} = useRefusedEditActions();
  const {id, label, fix} = edit;
  const error = inPlainWords(edit.error);
  const patient = useRecord('patient', fix?.params?.patientId);
  const showFailure = ({message}) => toast(message, {tone: 'danger'});
  const reasons = {404: t('gone'), 422: t('invalid')};

  async function discard() {
    const isSure = await confirm({
      title: t('discard.title'),
      message: [
        t('discard.message', {label: label ?? t('unnamed')}),
        ...(dependents.length
          ? [t('discard.dependents', {count: dependents.length})]
          : []),
      ].join(' '),
      confirmTitle: t('discard.confirm'),
      destructive: true,
    });
    if (isSure) await discardEdit(id).catch(showFailure);
  }

  return (
    <Card>
      <EditHeading edit={edit} icon="alert-circle-outline" tone="danger" />
      <Text tone="danger">{reasons[error.status] ?? error.message}</Text>
      {Object.entries(error.fields ?? {}).map(([path, sentence]) => (
        <Text key={path} variant="caption" tone="danger">
          {t('fieldProblem', {field: fieldName(path), sentence})}
        </Text>
      ))}
      <EditContents edit={edit} />
      <View style={layout.wrap}>
        {canFix(edit, Boolean(patient)) && (
          <Button
            compact
            title={t('fix')}
            onPress={() => navigation.navigate(fix.name, fix.params)}
          />
        )}
        {canRetry(edit) && (
          <Button
            compact
            variant="outline"
            title={t('retry')}
            onPress={() => retryEdit(id).catch(showFailure)}
          />
        )}
        <Button
          compact
          variant="text"
          tone="danger"
          title={t('discard.action')}
          onPress={discard}
        />
      </View>
    </Card>
  );
}
