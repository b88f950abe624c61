import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {
  Button,
  Card,
  Fact,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useAccount, useRecord, useRefusedEditActions} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import EditHeading from './EditHeading';
import {enteredIn, fieldName, valueInWords} from './fieldWords';

/** What was entered is shown, so that it can be copied even if its record is gone. */
export default function RefusedCard({edit, dependents}) {
  const {t} = useTranslation('offline');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {retryEdit, discardEdit} = useRefusedEditActions();
  const {id, label, error, fix} = edit;
  const {currency} = useAccount();
  const patient = useRecord('patient', fix?.params?.patientId);
  const showFailure = ({message}) => toast(message, {tone: 'danger'});
  const reasons = {404: t('gone'), 422: t('invalid')};
  const isFinal = ['unreadable', 'entered-in-error'].includes(error.code);
  const isHopeless = error.status === 404 || isFinal;
  // A draft that was deleted elsewhere can be kept as a new one, while its patient is there.
  const canFix = fix && !isFinal && (!isHopeless || Boolean(patient));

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
      {enteredIn(edit).map(([field, value]) => (
        <Fact
          key={field}
          label={fieldName(field)}
          value={valueInWords(field, value, currency)}
        />
      ))}
      <View style={layout.wrap}>
        {canFix && (
          <Button
            compact
            title={t('fix')}
            onPress={() => navigation.navigate(fix.name, fix.params)}
          />
        )}
        {!isHopeless && (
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
