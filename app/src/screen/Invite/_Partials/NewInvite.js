import {zodResolver} from '@hookform/resolvers/zod';
import {profileSchema} from '#domain/patients/schemas.js';
import {
  Screen,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
} from '../../../components';
import {useDraftForm} from '../../../hook/data';
import usePatientEdits from '../../../hook/usePatientEdits';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import NameField from '../../PatientProfile/NameField';

const resolver = zodResolver(profileSchema);

export default function NewInvite({navigation}) {
  const {t} = useTranslation('patients');
  const {addPatient} = usePatientEdits();
  const {whyNotVerified} = useServerAccess();
  const {form, clearDraft} = useDraftForm('invite', {
    resolver,
    defaultValues: {name: '', diagnosis: ''},
  });
  useLeaveGuard(form, clearDraft);

  const addThen = (show) => async (profile) => {
    const patientId = await addPatient(profile);
    await clearDraft();
    show({patientId});
  };

  return (
    <Screen
      padded
      title={t('invite.title')}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('invite.create')}
            disabledReason={whyNotVerified}
            onSubmit={addThen(navigation.setParams)}
          />
          <SubmitButton
            quiet
            form={form}
            variant="text"
            title={t('invite.later')}
            onSubmit={addThen((params) =>
              navigation.replace('PatientProfile', params),
            )}
          />
        </>
      }
    >
      <Text tone="muted">{t('invite.intro')}</Text>
      <NameField autoFocus control={form.control} />
      <TextField
        optional
        control={form.control}
        name="diagnosis"
        label={t('fields.diagnosis')}
      />
    </Screen>
  );
}
