import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {feedbackSchema} from '#domain/sessions/schemas.js';
import {
  Badge,
  Section,
  SubmitButton,
  TextField,
  useToast,
} from '../../../components';
import {useDraftForm, useQueueEdit, useUnsentEdits} from '../../../hook/data';
import {formatRecent} from '../../../utils/format';

const resolver = zodResolver(feedbackSchema);

function statusOf({isDirty, edit, session}, t) {
  if (isDirty) return {label: t('feedback.draft'), icon: 'pencil-outline'};
  if (edit?.state === 'refused') {
    return {
      label: t('feedback.refused'),
      tone: 'danger',
      icon: 'alert-outline',
    };
  }
  if (edit?.state === 'waiting') {
    return {
      label: t('feedback.waiting'),
      tone: 'warning',
      icon: 'clock-outline',
    };
  }
  if (!session.feedbackAt) return null;
  const time = formatRecent(session.feedbackAt);
  return {label: t('feedback.sent', {time}), tone: 'success', icon: 'check'};
}

/** What is typed and not sent stays as this session's draft. */
export default function Feedback({patient, session}) {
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

  const status = statusOf({isDirty, edit, session}, t);
  return (
    <Section title={t('feedback.title')}>
      <TextField
        multiline
        control={form.control}
        name="feedback"
        label={t('feedback.label')}
        hint={t('feedback.hint')}
      />
      {status && <Badge {...status} />}
      <SubmitButton
        form={form}
        disabled={!isDirty}
        title={t(saved ? 'feedback.update' : 'feedback.send')}
        onSubmit={send}
      />
    </Section>
  );
}
