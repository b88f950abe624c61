import {newId, useQueueEdit} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {chatEdit} from '../../../services/consultations';

/** Gives `send({text} or {photo})`, which resolves once the message is on disk. */
export default function useChatSender(patient) {
  const {t} = useTranslation('consult');
  const queueEdit = useQueueEdit();
  return (content) =>
    queueEdit({
      label: t('chat.unsentLabel', {name: patient.name}),
      ...chatEdit(patient.id, newId(), content),
    });
}
