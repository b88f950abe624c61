import {zodResolver} from '@hookform/resolvers/zod';
import {acknowledgementEntry} from '#domain/history/timeline.js';
import {readingOf} from '#domain/sessions/alerts.js';
import {acknowledgementSchema} from '#domain/sessions/schemas.js';
import {Button, Dialog, SubmitButton, TextField} from '../../../components';
import {useDraftForm, useQueueEdit} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {nowInstant} from '../../../utils/clock';
import {alertFacts, alertTitle} from '../../../utils/sessionWords';

const resolver = zodResolver(acknowledgementSchema);

/** Closing it keeps the note as a draft. */
export default function AcknowledgeDialog({alert, patient, onClose}) {
  const {t} = useTranslation('progress');
  const queueEdit = useQueueEdit();
  const {form, clearDraft} = useDraftForm(`acknowledge/${alert.id}`, {
    resolver,
    defaultValues: {note: ''},
  });

  async function acknowledge({note}) {
    const at = nowInstant();
    const seen = {reading: readingOf(alert), occurrence: alert.occurrence};
    await queueEdit({
      label: t('alerts.unsentLabel', {name: patient.name}),
      method: 'POST',
      path: `/alerts/${alert.id}/acknowledge`,
      body: {note, ...seen},
      shows: [
        {kind: 'alert', id: alert.id, remove: true},
        {
          kind: 'patientHistory',
          id: patient.id,
          list: 'items',
          put: acknowledgementEntry({alert, ...seen, note, at}),
        },
      ],
    });
    clearDraft();
    onClose();
  }

  return (
    <Dialog
      title={alertTitle(alert.kind)}
      message={alertFacts(alert.kind, alert)}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('alerts.confirm')}
            onSubmit={acknowledge}
          />
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        multiline
        optional
        control={form.control}
        name="note"
        label={t('alerts.note')}
        hint={t('alerts.noteHint')}
      />
    </Dialog>
  );
}
