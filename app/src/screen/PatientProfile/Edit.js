import {zodResolver} from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import {ALL_ELECTROTHERAPY} from '#domain/care/index.js';
import {asksForHold} from '#domain/patients/contraindications.js';
import {
  BLANK_PROFILE,
  PROFILE_FIELDS,
  profileDateErrors,
  profileSchema,
  SEXES,
} from '#domain/patients/schemas.js';
import {
  Banner,
  DateField,
  Screen,
  Section,
  SelectField,
  SubmitButton,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../components';
import {useAccount, useDraftForm, useToday} from '../../hook/data';
import usePatientEdits from '../../hook/usePatientEdits';
import {useTranslation} from '../../hook/useTranslation';
import ContraindicationsField from './_Partials/ContraindicationsField';
import NameField from './NameField';
import withCase from './withCase';

const resolver = zodResolver(profileSchema);

function ProfileForm({patient, navigation, route}) {
  const {t} = useTranslation('patients');
  const toast = useToast();
  const today = useToday();
  const {addPatient, editPatient} = usePatientEdits();
  const sites = new Set(
    [...(useAccount()?.sites ?? []), patient?.site].filter(Boolean),
  );
  const {form, restored, clearDraft} = useDraftForm(
    `patient ${patient?.id ?? 'new'}`,
    {
      resolver,
      defaultValues: pick(patient ?? BLANK_PROFILE, PROFILE_FIELDS),
    },
  );
  useLeaveGuard(form, clearDraft);
  const {control} = form;

  async function save(profile) {
    const fields = profileDateErrors(profile, today);
    if (fields) throw {code: 'invalid', message: t('form.checkFields'), fields};
    if (patient) {
      await editPatient(patient.id, form.formState.defaultValues, profile);
      await clearDraft();
      if (asksForHold(patient, profile, today)) {
        navigation.replace('HoldTreatment', {
          patientId: patient.id,
          target: ALL_ELECTROTHERAPY,
          isForContraindications: true,
        });
      } else navigation.goBack();
    } else {
      const patientId = await addPatient(profile);
      await clearDraft();
      navigation.replace('PatientProfile', {patientId});
    }
    toast(t('editor.saved'));
  }

  const field = (name) => ({control, name, label: t(`fields.${name}`)});
  return (
    <Screen
      title={t(patient ? 'editor.title' : 'editor.newTitle')}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      {restored && <Banner flush message={t('editor.restored')} />}
      <Section title={t('editor.person')}>
        <NameField control={control} patientId={patient?.id} />
        <SelectField
          {...field('sex')}
          optional
          placeholder={t('editor.notRecorded')}
          options={SEXES.map((value) => ({value, label: t(`sexes.${value}`)}))}
        />
        <DateField {...field('birthDate')} optional max={today} />
        <TextField
          {...field('phone')}
          optional
          inputMode="tel"
          autoComplete="off"
        />
        {sites.size > 0 && (
          <SelectField
            {...field('site')}
            optional
            placeholder={t('editor.notRecorded')}
            options={[...sites].map((site) => ({value: site, label: site}))}
          />
        )}
      </Section>
      <Section title={t('editor.condition')}>
        <TextField {...field('diagnosis')} optional />
        <DateField {...field('surgeryDate')} optional />
        <DateField {...field('dischargeDate')} optional />
        <ContraindicationsField {...field('contraindications')} />
        <TextField
          {...field('notes')}
          optional
          multiline
          autoFocus={route.params?.focus === 'notes'}
          hint={t('editor.notesHint')}
        />
      </Section>
    </Screen>
  );
}

const FormOfRecord = withCase(ProfileForm);

/** With no `patientId`, it adds a record. */
export default function PatientEdit(props) {
  return props.route.params?.patientId ? (
    <FormOfRecord {...props} />
  ) : (
    <ProfileForm {...props} />
  );
}
