import {useDispatch} from 'react-redux';
import {phaseOf} from '#domain/activities/timing.js';
import {useConfirm, useToast} from '../../../components';
import {useStableCallback} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {signUpFor, withdrawFrom} from '../../../services/activities';
import {spanOf} from '../../../utils/activityWords';
import useClashes from './useClashes';

export const clashLines = (clashes, zone) =>
  clashes.map((other) => `${other.title}\n${spanOf(other, zone)}`).join('\n\n');

/** Gives `take({activity, action, situation, note, onSending})`, which asks what it must, sends, and reports. */
export default function useTakeOffer() {
  const {t} = useTranslation('activities');
  const confirm = useConfirm();
  const toast = useToast();
  const clashesWith = useClashes();
  const dispatch = useDispatch();

  return useStableCallback(
    async ({activity, action, situation: {now, timeZone}, note, onSending}) => {
      function acceptsClashes() {
        const clashes = clashesWith(activity, now);
        return (
          clashes.length === 0 ||
          confirm({
            title: t('clash.title', {count: clashes.length}),
            message: clashLines(clashes, timeZone),
            confirmTitle: t(`clash.${action}`),
          })
        );
      }

      function meansToLeave() {
        const isOpen = phaseOf(activity, now) === 'open';
        return (
          action === 'remove' ||
          confirm({
            title: t(`ask.${action}.title`),
            message: t(isOpen ? `ask.${action}.open` : 'ask.closed', {
              title: activity.title,
              position: activity.signUp.position,
            }),
            confirmTitle: t(`action.${action}`),
            cancelTitle: t(`ask.${action}.cancel`),
            destructive: true,
          })
        );
      }

      const isLeaving = Boolean(activity.signUp);
      if (!(await (isLeaving ? meansToLeave() : acceptsClashes()))) return;
      onSending();
      const send = isLeaving ? withdrawFrom : signUpFor;
      const {data, error} = await dispatch(send({id: activity.id, note}));
      if (error) toast(error.message, {tone: 'danger'});
      else if (isLeaving) toast(t(`done.${action}`));
      else
        toast(t(`done.${data.signUp.state}`, {position: data.signUp.position}));
    },
  );
}
