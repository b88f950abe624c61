import {zodResolver} from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import {ALL_ELECTROTHERAPY} from '#domain/care/index.js';
import {asksForHold} from '#domain/patients/contraindications.js';
import {changedFields} from '#domain/patients/edits.js';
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
  Row,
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
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import ContraindicationsField from './_Partials/ContraindicationsField';
import NameField from './NameField';
import withCase from './withCase';

const resolver = zodResolver(profileSchema);
// The keypad's # starts an extension.
const PHONE = {optional: true, inputMode: 'tel', autoComplete: 'off'};

function ProfileForm({patient, navigation, route}) {
  const {t} = useTranslation('patients');
  const toast = useToast();
  const today = useToday();
  const {whyNotVerified} = useServerAccess();
  const {addPatient, editPatient} = usePatientEdits();
  const sites = new Set(
    [...(useAccount()?.sites ?? []), patient?.site].filter(Boolean),
  );
  const {form, restored, clearDraft} = useDraftForm(
    `patient ${patient?.id ?? 'new'}`,
    {
      resolver,
      defaultValues: {...BLANK_PROFILE, ...pick(patient, PROFILE_FIELDS)},
    },
  );
  useLeaveGuard(form, clearDraft);
  const {control} = form;

  function checkDates(profile) {
    const start = form.formState.defaultValues;
    const fields = profileDateErrors(
      changedFields(start, profile),
      today,
      start,
    );
    if (fields) throw {code: 'invalid', message: t('form.checkFields'), fields};
  }

  async function saveChanges(profile) {
    checkDates(profile);
    await editPatient(patient.id, form.formState.defaultValues, profile);
    await clearDraft();
    if (asksForHold(patient, profile, today)) {
      navigation.replace('HoldTreatment', {
        patientId: patient.id,
        target: ALL_ELECTROTHERAPY,
        isForContraindications: true,
      });
    } else navigation.goBack();
    toast(t('editor.saved'));
  }

  const addThenOpen = (screen) => async (profile) => {
    checkDates(profile);
    const patientId = await addPatient(profile);
    await clearDraft();
    navigation.replace(screen, {patientId});
    toast(t('editor.saved'));
  };

  const footer = (
    <>
      <SubmitButton
        form={form}
        title={t('save')}
        onSubmit={patient ? saveChanges : addThenOpen('PatientProfile')}
      />
      {!patient && !whyNotVerified && (
        <SubmitButton
          quiet
          form={form}
          variant="text"
          title={t('editor.saveAndInvite')}
          onSubmit={addThenOpen('InvitePatient')}
        />
      )}
    </>
  );

  const field = (name) => ({control, name, label: t(`fields.${name}`)});
  return (
    <Screen
      title={t(patient ? 'editor.title' : 'editor.newTitle')}
      footer={footer}
    >
      {restored && <Banner flush message={t('editor.restored')} />}
      {!patient && (
        <Row
          icon="table-arrow-down"
          title={t('list.import')}
          subtitle={t('editor.importHint')}
          onPress={() => navigation.navigate('ImportPatients')}
        />
      )}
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
          {...field('hospitalNumber')}
          optional
          autoCapitalize="characters"
          autoCorrect={false}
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
      <Section title={t('editor.contact')}>
        <TextField {...field('phone')} {...PHONE} />
        <TextField
          {...field('contactName')}
          optional
          autoCapitalize="words"
          autoComplete="off"
          hint={t('editor.contactHint')}
        />
        <TextField {...field('contactPhone')} {...PHONE} />
      </Section>
      <Section title={t('editor.condition')}>
        <TextField {...field('diagnosis')} optional />
        <TextField
          {...field('referrer')}
          optional
          autoCapitalize="words"
          autoComplete="off"
        />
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
