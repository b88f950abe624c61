import {useState} from 'react';
import {offerFor} from '#domain/activities/standing.js';
import {closesAt} from '#domain/activities/timing.js';
import {Button} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {dayAndTime} from '../../../utils/activityWords';

const LOOKS = {
  'sign-up': {variant: 'solid'},
  wait: {variant: 'outline'},
  withdraw: {variant: 'text'},
  'leave-line': {variant: 'text'},
  remove: {variant: 'text'},
};

export const hasOffer = (activity, situation) =>
  offerFor(activity, situation).action !== null;

/** Signs up or withdraws. When it cannot, its title is the reason. */
export default function OfferButton({activity, situation, compact, onTake}) {
  const {t} = useTranslation('activities');
  const [isBusy, setBusy] = useState(false);
  const {action, obstacle} = offerFor(activity, situation);
  if (!action) return null;

  const title = t(obstacle ? `obstacle.${obstacle}` : `action.${action}`);
  const explanation =
    obstacle &&
    !compact &&
    t(`because.${obstacle}`, {
      time: dayAndTime(closesAt(activity), situation.timeZone),
    });

  async function take() {
    await onTake({activity, action, situation, onSending: () => setBusy(true)});
    setBusy(false);
  }

  return (
    <Button
      {...(obstacle ? {variant: compact ? 'text' : 'solid'} : LOOKS[action])}
      compact={compact}
      title={title}
      label={t('action.label', {action: title, title: activity.title})}
      loading={isBusy}
      disabled={Boolean(obstacle)}
      disabledReason={explanation}
      onPress={take}
    />
  );
}
