import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {Button, Section} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import ActivityCard from './_Partials/ActivityCard';
import useListedActivities from './_Partials/useListedActivities';
import useSituation from './_Partials/useSituation';
import useTakeOffer from './_Partials/useTakeOffer';

const AT_FIRST = 2;
const MORE = 10;

/** An expert's upcoming activities, if there are any. */
export default function HostedActivities({hostId}) {
  const {t} = useTranslation('activities');
  const navigation = useNavigation();
  const situation = useSituation();
  const takeOffer = useTakeOffer();
  const [count, setCount] = useState(AT_FIRST);
  const filter = useMemo(() => ({hostId}), [hostId]);
  const {activities, onEndReached} = useListedActivities(
    'upcoming',
    filter,
    situation,
  );
  if (activities.length === 0) return null;

  function showMore() {
    setCount(count + MORE);
    onEndReached?.();
  }

  return (
    <Section title={t('academy.activities')}>
      {activities.slice(0, count).map((activity) => (
        <ActivityCard
          key={activity.id}
          activity={activity}
          situation={situation}
          onOpen={(activityId) =>
            navigation.push('ActivityDetail', {activityId})
          }
          onTakeOffer={takeOffer}
        />
      ))}
      {activities.length > count && (
        <Button
          compact
          variant="text"
          icon="chevron-down"
          title={t('showMore')}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
