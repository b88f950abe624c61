import isEmpty from 'lodash/isEmpty';
import {useMemo} from 'react';
import {measurementSeries} from '#domain/follow-ups/measurements.js';
import {changesTo} from '#domain/follow-ups/notes.js';
import {
  Banner,
  PatientStrip,
  SubmitButton,
  TextField,
  useToast,
} from '../../../components';
import {useDraftForm, useToday, useUnsentEdits} from '../../../hook/data';
import useFollowUpEdits, {amendmentsPath} from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {noteResolver, noteToCorrect, withoutBlanks} from './noteForm';
import NoteScreen from './NoteScreen';

function Notice({restored, error}) {
  const {t} = useTranslation('followUps');
  if (!error) {
    return (
      <Banner
        message={t(restored ? 'form.amendRestored' : 'form.amendNotice')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title={t('form.amendRefused')}
      message={Object.values(error.fields ?? [error.message]).join(' ')}
    />
  );
}

/** Amends a saved follow-up, mends its refused amendment, or with `resend` mends a refused follow-up. */
export default function CorrectNote({
  navigation,
  patient,
  followUps,
  followUp,
  resend,
}) {
  const {t} = useTranslation('followUps');
  const toast = useToast();
  const today = useToday();
  const edits = useFollowUpEdits();
  const series = useMemo(() => measurementSeries(followUps), [followUps]);
  const refused = useUnsentEdits().findLast(
    ({state, path}) => state === 'refused' && path === amendmentsPath(followUp),
  );
  const latestDate = !resend && followUp.date > today ? followUp.date : today;
  const {form, restored, clearDraft} = useDraftForm(
    `amendment ${followUp.id}`,
    {
      resolver: noteResolver,
      context: {today: latestDate, usual: followUp.measurement},
      defaultValues: noteToCorrect(followUp, refused?.body.reason),
    },
  );

  async function save({reason, ...note}) {
    // Against what the form opened with, so that another phone's amendment is not undone.
    const changes = changesTo(
      withoutBlanks(form.formState.defaultValues),
      note,
    );
    if (resend) await edits.record(patient, note, followUp);
    else if (refused || !isEmpty(changes)) {
      await edits.amend(patient, followUp, {...changes, reason}, refused);
      toast(t('form.amended'));
    }
    clearDraft();
    navigation.goBack();
  }

  return (
    <NoteScreen
      form={form}
      patientId={patient.id}
      today={latestDate}
      series={series}
      title={t(resend ? 'title' : 'form.amendTitle')}
      pinned={<PatientStrip patient={patient} />}
      above={!resend && <Notice restored={restored} error={refused?.error} />}
      buttons={
        <SubmitButton
          form={form}
          title={t(resend ? 'save' : 'form.saveAmendment')}
          onSubmit={save}
        />
      }
    >
      {!resend && (
        <TextField
          optional
          control={form.control}
          name="reason"
          label={t('form.reason')}
        />
      )}
    </NoteScreen>
  );
}
