import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import {useMemo} from 'react';
import {changesTo} from '#domain/follow-ups/notes.js';
import {NOTHING_AMENDED} from '#domain/follow-ups/schemas.js';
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
import useQuickDates from '../_Partials/useQuickDates';
import {noteOf, noteResolver, noteToCorrect} from './noteForm';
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

const withNextDate = (note) => ({...note, nextDate: note.nextDate ?? null});

/** Amends a saved follow-up, mends its refused amendment, or with `resend` mends a refused follow-up. */
export default function CorrectNote({
  navigation,
  patient,
  followUps,
  measured,
  goals,
  followUp,
  resend,
}) {
  const {t} = useTranslation('followUps');
  const toast = useToast();
  const edits = useFollowUpEdits();
  const quickDates = useQuickDates(patient);
  const refused = useUnsentEdits().findLast(
    ({state, path, body}) =>
      state === 'refused' &&
      (resend ? body?.id === followUp.id : path === amendmentsPath(followUp)),
  );
  const deviceToday = useToday();
  const today =
    !resend && followUp.date > deviceToday ? followUp.date : deviceToday;
  const context = {today, quickDates};
  const {form, restored, clearDraft} = useDraftForm(
    `amendment ${followUp.id}`,
    {
      resolver: noteResolver,
      context,
      defaultValues: noteToCorrect(followUp, refused?.body),
    },
  );
  const earlier = useMemo(
    () =>
      measured.filter(
        ({id, date}) => id !== followUp.id && date <= followUp.date,
      ),
    [measured, followUp],
  );

  async function amend({reason, ...note}) {
    // Against what the form opened with, so that another phone's amendment is not undone.
    const changes = changesTo(
      withNextDate(noteOf(form.formState.defaultValues, context)),
      withNextDate(note),
    );
    if (!refused && isEmpty(changes)) {
      throw {code: 'invalid', message: NOTHING_AMENDED};
    }
    await edits.amend(patient, followUp, {...changes, reason}, refused);
    toast(t('form.amended'));
  }

  async function save(values) {
    await (resend
      ? edits.record(patient, omit(values, 'reason'), followUp)
      : amend(values));
    clearDraft();
    navigation.goBack();
  }

  return (
    <NoteScreen
      {...{form, patient, followUps, goals, today, quickDates}}
      measured={earlier}
      amending={resend ? undefined : followUp}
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
