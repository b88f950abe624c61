import {standingOf} from '#domain/activities/standing.js';
import {Badge, Banner} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const LOOKS = {
  confirmed: {tone: 'success', icon: 'check'},
  waiting: {tone: 'warning', icon: 'timer-sand'},
  'no-seat': {tone: 'muted', icon: 'timer-sand-complete'},
  cancelled: {tone: 'muted', icon: 'cancel'},
  attended: {tone: 'success', icon: 'check-decagram-outline'},
  absent: {tone: 'muted', icon: 'close'},
  unmarked: {tone: 'muted', icon: 'clock-outline'},
};

function useStanding(activity, now) {
  const {t} = useTranslation('activities');
  const standing = standingOf(activity, now);
  return (
    standing && {
      look: LOOKS[standing],
      name: t(`standing.${standing}`, {position: activity.signUp?.position}),
      meaning: activity.cancelReason ?? t(`explained.${standing}`),
    }
  );
}

export function StandingBadge({activity, now}) {
  const standing = useStanding(activity, now);
  return standing && <Badge {...standing.look} label={standing.name} />;
}

export function StandingBanner({activity, now}) {
  const standing = useStanding(activity, now);
  return (
    standing && (
      <Banner
        {...standing.look}
        title={standing.name}
        message={standing.meaning}
      />
    )
  );
}
