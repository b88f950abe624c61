import {hasEnded} from '#domain/activities/timing.js';
import {Button} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import useOpenLink from './useOpenLink';

export const isJoinable = (activity, now) =>
  Boolean(activity.joinUrl) && !hasEnded(activity, now);

export default function JoinButton({activity, compact}) {
  const {t} = useTranslation('activities');
  const openLink = useOpenLink();
  return (
    <Button
      compact={compact}
      icon="video-outline"
      title={t('join.title')}
      label={t('action.label', {
        action: t('join.title'),
        title: activity.title,
      })}
      onPress={() => openLink(activity.joinUrl)}
    />
  );
}
