import noop from 'lodash/noop';
import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {newId, useQueueEdit, useSocket} from '../../../hook/data';
import useOpenConsultation from '../../../hook/useOpenConsultation';
import {useTranslation} from '../../../hook/useTranslation';
import {messageArrived} from '../../../services/consultations';

/** `send(kind, body)` rejects if the message was neither stored nor queued. */
export default function useChatSender(patient, consultation) {
  const {t} = useTranslation('consult');
  const dispatch = useDispatch();
  const queueEdit = useQueueEdit();
  const openConsultation = useOpenConsultation();
  const {request} = useSocket();
  const [sending, setSending] = useState([]);
  const previous = useRef(Promise.resolve());

  // The connection broke before the acknowledgement. The outbox sends the
  // message again under its id, even if this screen has been left by then.
  const sendOnReconnect = (consultationId, body, shown) =>
    queueEdit({
      label: t('chat.unsentLabel', {name: patient.name}),
      method: 'POST',
      path: `/consultations/${consultationId}/messages`,
      body,
      shows: [
        {kind: 'conversation', id: patient.id, list: 'queued', put: shown},
      ],
    });

  async function deliver(content, shown) {
    const consultationId = await openConsultation(patient.id, consultation);
    try {
      const stored = await request('message', {...content, consultationId});
      dispatch(messageArrived(stored));
    } catch (error) {
      if (error.code !== 'offline') throw error;
      await sendOnReconnect(consultationId, content, shown);
    }
  }

  async function send(kind, body) {
    const content = {id: newId(), kind, body};
    const sentAt = new Date().toISOString();
    const shown = {...content, sender: 'therapist', sentAt};
    setSending((others) => [shown, ...others]);
    // One at a time, or a message could overtake the one that starts the consultation.
    const turn = previous.current.then(() => deliver(content, shown));
    previous.current = turn.catch(noop);
    try {
      await turn;
    } finally {
      setSending((all) => all.filter((each) => each !== shown));
    }
  }

  return {sending, send};
}
