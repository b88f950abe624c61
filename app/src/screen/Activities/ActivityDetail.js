import {memo, useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {mayReflectOn, takesNote} from '#domain/activities/standing.js';
import {layout} from '../../assets/styles';
import {Banner, Screen, Text, submitForm} from '../../components';
import {useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {
  selectListedActivity,
  useActivityQuery,
} from '../../services/activities';
import {REDRAW_ON_NEW_DATA} from '../../services/api';
import ReflectionSection from '../Learning/ReflectionSection';
import CertificateButton from './_Partials/CertificateButton';
import Cover from './_Partials/Cover';
import Description from './_Partials/Description';
import DetailFacts from './_Partials/DetailFacts';
import JoinButton, {isJoinable} from './_Partials/JoinButton';
import NoteField from './_Partials/NoteField';
import {NoticesOf} from './_Partials/Notices';
import OfferButton, {hasOffer} from './_Partials/OfferButton';
import {StandingBanner} from './_Partials/Standing';
import useClashes from './_Partials/useClashes';
import useCurrentSeating from './_Partials/useCurrentSeating';
import useNoteForm from './_Partials/useNoteForm';
import useSeenOnOpening from './_Partials/useSeenOnOpening';
import useSituation from './_Partials/useSituation';
import useTakeOffer, {clashLines} from './_Partials/useTakeOffer';

function Page({activity, noteForm, onRefresh}) {
  const {t} = useTranslation('activities');
  const situation = useSituation();
  const {now, timeZone, isOnline} = situation;
  const takeOffer = useTakeOffer();
  useSeenOnOpening(activity.id, now);
  const clashesWith = useClashes();
  const clashes = clashesWith(activity, now);

  const takeWithNote = (offer) =>
    activity.signUp
      ? takeOffer(offer)
      : submitForm(noteForm, ({note}) => takeOffer({...offer, note}));

  const canJoin = isJoinable(activity, now);
  const hasFooter =
    canJoin || activity.attended || hasOffer(activity, situation);
  const footer = hasFooter && (
    <>
      {canJoin && <JoinButton activity={activity} />}
      {activity.attended && (
        <CertificateButton activity={activity} isOnline={isOnline} />
      )}
      <OfferButton
        activity={activity}
        situation={situation}
        onTake={takeWithNote}
      />
    </>
  );

  return (
    <Screen title={t('title')} onRefresh={onRefresh} footer={footer}>
      <Cover url={activity.coverUrl} />
      <View style={[layout.padded, layout.loose]}>
        <View style={layout.tight}>
          <Text variant="label" tone="info">
            {`${t(`fields.${activity.field}`)} · ${t('hours', {count: activity.hours})}`}
          </Text>
          <Text selectable heading={2} variant="title">
            {activity.title}
          </Text>
        </View>
        <NoticesOf
          activityId={activity.id}
          situation={situation}
          onTakeOffer={takeOffer}
          otherwise={<StandingBanner activity={activity} now={now} />}
        />
        {clashes.length > 0 && (
          <Banner
            tone="warning"
            title={t('clash.title', {count: clashes.length})}
            message={clashLines(clashes, timeZone)}
          />
        )}
        <DetailFacts activity={activity} situation={situation} />
        {takesNote(activity, situation) && (
          <NoteField form={noteForm} activity={activity} isOnline={isOnline} />
        )}
      </View>
      {mayReflectOn(activity, now) && (
        <ReflectionSection activityId={activity.id} />
      )}
      <Description activity={activity} />
    </Screen>
  );
}

// A form draws its owner again as soon as it is ready, so the page is kept apart.
const SteadyPage = memo(Page);

function ActivityPage(props) {
  return <SteadyPage {...props} noteForm={useNoteForm(props.activity)} />;
}

export default function ActivityDetail({route}) {
  const {t} = useTranslation('activities');
  const {activityId} = route.params;
  const withSeating = useCurrentSeating();
  const own = useRecord('myActivity', activityId);
  const listed = useSelector((state) =>
    selectListedActivity(state, activityId),
  );
  // What the phone holds is drawn before the server is asked.
  const hasOpened = useDeferredValue(true, false);
  const {currentData, error, refetch} = useActivityQuery(activityId, {
    ...REDRAW_ON_NEW_DATA,
    skip: !hasOpened && Boolean(listed ?? own),
  });
  const known = currentData ?? listed ?? own;
  const activity = useMemo(
    () => known && withSeating(known),
    [known, withSeating],
  );

  return activity ? (
    <ActivityPage key={activityId} activity={activity} onRefresh={refetch} />
  ) : (
    <Screen
      title={t('title')}
      loading={!error}
      error={error}
      onRetry={refetch}
    />
  );
}
