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
import {useDraftForm, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {noteResolver, noteToCorrect, withoutBlanks} from './noteForm';
import NoteScreen from './NoteScreen';

/** Amends a saved follow-up, or with `resend` mends one that the server refused. */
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
  const latestDate = !resend && followUp.date > today ? followUp.date : today;
  const {form, restored, clearDraft} = useDraftForm(
    `amendment ${followUp.id}`,
    {
      resolver: noteResolver,
      context: {today: latestDate, usual: followUp.measurement},
      defaultValues: noteToCorrect(followUp),
    },
  );

  async function save({reason, ...note}) {
    // Against what the form opened with, so that another phone's amendment is not undone.
    const changes = changesTo(
      withoutBlanks(form.formState.defaultValues),
      note,
    );
    if (resend) await edits.record(patient, note, followUp);
    else if (!isEmpty(changes)) {
      await edits.amend(patient, followUp, {...changes, reason});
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
      above={
        !resend && (
          <Banner
            message={t(restored ? 'form.amendRestored' : 'form.amendNotice')}
          />
        )
      }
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
