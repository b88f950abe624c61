import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, Card, Text, useToast} from '../../../components';
import {useRecord, useRefusedEditActions} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {canFix, canRetry} from '../../../store/outbox/remedies';
import {fieldName, inPlainWords} from '../../../utils/errorWords';
import DiscardButton from './DiscardButton';
import EditContents from './EditContents';
import EditHeading from './EditHeading';

export default function RefusedCard({edit}) {
  const {t} = useTranslation('offline');
  const navigation = useNavigation();
  const toast = useToast();
  const {retryEdit} = useRefusedEditActions();
  const {id, fix} = edit;
  const error = inPlainWords(edit.error);
  const patient = useRecord('patient', fix?.params?.patientId);
  const showFailure = ({message}) => toast(message, {tone: 'danger'});
  const reasons = {404: t('gone'), 422: t('invalid')};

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
        <DiscardButton edit={edit} />
      </View>
    </Card>
  );
}
