import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {clashesWith} from '#domain/activities/standing.js';
import {layout} from '../../assets/styles';
import {Avatar, Banner, Row, Screen, Section, Text} from '../../components';
import {useRecords} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {
  selectListedActivity,
  useActivityQuery,
} from '../../services/activities';
import {REDRAW_ON_NEW_DATA} from '../../services/api';
import Cover from './_Partials/Cover';
import DetailFacts from './_Partials/DetailFacts';
import JoinButton, {isJoinable} from './_Partials/JoinButton';
import Notices from './_Partials/Notices';
import OfferButton, {hasOffer} from './_Partials/OfferButton';
import {StandingBanner} from './_Partials/Standing';
import useLatest from './_Partials/useLatest';
import useSituation from './_Partials/useSituation';
import useTakeOffer, {clashLines} from './_Partials/useTakeOffer';

function Description({activity, onHost}) {
  const {t} = useTranslation('activities');
  const {description, host} = activity;
  return (
    <>
      {description ? (
        <Section title={t('detail.about')}>
          <Text selectable>{description}</Text>
        </Section>
      ) : null}
      {host && (
        <Section flush title={t('detail.host')}>
          <Row
            left={<Avatar name={host.name} />}
            title={host.name}
            subtitle={host.title}
            ruled={false}
            onPress={() => onHost(host.id)}
          />
        </Section>
      )}
    </>
  );
}

export default function ActivityDetail({navigation, route}) {
  const {t} = useTranslation('activities');
  const {activityId} = route.params;
  const situation = useSituation();
  const takeOffer = useTakeOffer();
  const latest = useLatest();
  const mine = useRecords('myActivity');
  const listed = useSelector((state) =>
    selectListedActivity(state, activityId),
  );
  const {currentData, error, refetch} = useActivityQuery(
    activityId,
    REDRAW_ON_NEW_DATA,
  );
  const known = currentData ?? listed ?? mine.find(({id}) => id === activityId);

  if (!known) {
    return (
      <Screen
        title={t('title')}
        loading={!error}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const activity = latest(known);
  const clashes = clashesWith(activity, mine, situation.now);
  const canJoin = isJoinable(activity, situation.now);
  const footer = (canJoin || hasOffer(activity, situation)) && (
    <>
      {canJoin && <JoinButton activity={activity} />}
      <OfferButton
        activity={activity}
        situation={situation}
        onTake={takeOffer}
      />
    </>
  );

  return (
    <Screen title={t('title')} onRefresh={refetch} footer={footer}>
      <Cover url={activity.coverUrl} />
      <View style={[layout.padded, layout.loose]}>
        <View style={layout.tight}>
          <Text variant="label" tone="info">
            {`${t(`fields.${activity.field}`)} · ${t('hours.count', {count: activity.hours})}`}
          </Text>
          <Text selectable heading={2} variant="title">
            {activity.title}
          </Text>
        </View>
        <Notices
          activityId={activityId}
          situation={situation}
          onTakeOffer={takeOffer}
          otherwise={<StandingBanner activity={activity} now={situation.now} />}
        />
        {clashes.length > 0 && (
          <Banner
            tone="warning"
            title={t('clash.title', {count: clashes.length})}
            message={clashLines(clashes, situation.timeZone)}
          />
        )}
        <DetailFacts activity={activity} situation={situation} />
      </View>
      <Description
        activity={activity}
        onHost={(expertId) => navigation.navigate('ExpertDetail', {expertId})}
      />
    </Screen>
  );
}
