import isEmpty from 'lodash/isEmpty';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {measurementSeries} from '#domain/follow-ups/measurements.js';
import {changesTo} from '#domain/follow-ups/notes.js';
import {
  Banner,
  Screen,
  SubmitButton,
  TextField,
  useToast,
} from '../../../components';
import {useDraftForm, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import NextDateBar from './NextDateBar';
import NoteFields from './NoteFields';
import {noteResolver, noteToCorrect} from './noteForm';
import PatientStrip from './PatientStrip';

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
    if (resend) await edits.record(patient, note, followUp);
    else if (!isEmpty(changesTo(followUp, note))) {
      await edits.amend(patient, followUp, {...note, reason});
      toast(t('form.amended'));
    }
    clearDraft();
    navigation.goBack();
  }

  return (
    <Screen
      padded
      title={t(resend ? 'title' : 'form.amendTitle')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <>
          <NextDateBar
            patientId={patient.id}
            control={form.control}
            today={today}
          />
          <SubmitButton
            form={form}
            title={t(resend ? 'save' : 'form.saveAmendment')}
            onSubmit={save}
          />
        </>
      }
    >
      {!resend && (
        <Banner
          message={t(restored ? 'form.amendRestored' : 'form.amendNotice')}
        />
      )}
      <NoteFields form={form} today={latestDate} series={series} />
      {!resend && (
        <TextField
          optional
          control={form.control}
          name="reason"
          label={t('form.reason')}
        />
      )}
    </Screen>
  );
}
