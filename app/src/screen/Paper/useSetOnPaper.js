import {withPaper, withoutPaper} from '#domain/care/index.js';
import {useToast} from '../../components';
import {useQueueEdit} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';

/** `(onPaper)` puts the patient on paper or takes them off, offline too. */
export default function useSetOnPaper(
  {id, name, care, linkedAppUserId},
  today,
) {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const queueEdit = useQueueEdit();
  const toast = useToast();
  return (onPaper) => {
    const words = t(onPaper ? 'on' : 'off', {name});
    const after = onPaper
      ? withPaper(care, today, {isLinked: Boolean(linkedAppUserId)})
      : withoutPaper(care, today);
    queueEdit({
      label: words,
      method: 'PATCH',
      path: `/patients/${id}`,
      body: {onPaper},
      shows: [{kind: 'patient', id, set: {onPaper, care: after}}],
    }).then(
      () => toast(words),
      ({message}) => toast(message, {tone: 'danger'}),
    );
  };
}
