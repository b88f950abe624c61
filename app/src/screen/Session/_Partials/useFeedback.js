import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {feedbackSchema} from '#domain/sessions/schemas.js';
import {useToast} from '../../../components';
import {useDraftForm, useQueueEdit, useUnsentEdits} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

const resolver = zodResolver(feedbackSchema);

/** What is typed and not sent stays as this session's draft. */
export default function useFeedback(patient, session) {
  const {t} = useTranslation('progress');
  const queueEdit = useQueueEdit();
  const toast = useToast();
  const path = `/sessions/${session.id}/feedback`;
  // Read from the outbox, since an older session is not among the phone's records.
  const edit = useUnsentEdits().findLast((each) => each.path === path);
  const saved = (edit?.body ?? session).feedback ?? '';
  const {form, clearDraft} = useDraftForm(`feedback/${session.id}`, {
    resolver,
    defaultValues: {feedback: saved},
  });
  const {isDirty, defaultValues} = form.formState;

  const isBehind = !isDirty && defaultValues.feedback !== saved;
  useEffect(() => {
    if (isBehind) form.reset({feedback: saved});
  }, [isBehind, form, saved]);

  async function send({feedback}) {
    await queueEdit({
      label: t('feedback.unsentLabel', {name: patient.name}),
      method: 'PUT',
      path,
      body: {feedback, base: defaultValues},
      shows: [
        {
          kind: 'patientSessions',
          id: patient.id,
          list: 'sessions',
          update: {id: session.id, feedback},
        },
      ],
      fix: {
        name: 'SessionDetail',
        params: {patientId: patient.id, sessionId: session.id},
      },
    });
    form.reset({feedback: feedback ?? ''});
    clearDraft();
    toast(t(feedback ? 'feedback.saved' : 'feedback.withdrawn'));
  }

  return {form, isDirty, saved, unsent: edit?.state, send};
}
