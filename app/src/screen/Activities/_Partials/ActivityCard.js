import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {phaseOf} from '#domain/activities/timing.js';
import {dateIn} from '#domain/calendar.js';
import {layout, sizes, space} from '../../../assets/styles';
import {Badge, DateCard, Icon, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {
  placeOf,
  seatsOf,
  timesFromNow,
  venueSpanOf,
} from '../../../utils/activityWords';
import CertificateButton from './CertificateButton';
import Cover from './Cover';
import JoinButton, {isJoinable} from './JoinButton';
import OfferButton, {hasOffer} from './OfferButton';
import {StandingBadge} from './Standing';

const FEW_SEATS = 3;

function Line({icon, children}) {
  return (
    <View style={[layout.columns, layout.tight]}>
      <Icon name={icon} tone="muted" size={sizes.iconSmall} />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
        style={layout.fill}
      >
        {children}
      </Text>
    </View>
  );
}

function Actions({activity, situation, onTakeOffer}) {
  const {seatsLeft, signUp} = activity;
  const isOpen = phaseOf(activity, situation.now) === 'open';
  const isScarce = !signUp && seatsLeft > 0 && seatsLeft <= FEW_SEATS;
  return (
    <View style={styles.actions}>
      <Text
        variant="label"
        tone={isScarce ? 'warning' : 'muted'}
        style={styles.seats}
      >
        {isOpen ? seatsOf(activity) : null}
      </Text>
      <OfferButton
        compact
        activity={activity}
        situation={situation}
        onTake={onTakeOffer}
      />
      {isJoinable(activity, situation.now) && (
        <JoinButton compact activity={activity} />
      )}
      {activity.attended && (
        <CertificateButton
          compact
          activity={activity}
          isOnline={situation.isOnline}
        />
      )}
    </View>
  );
}

function ActivityCard({activity, isNew, situation, onOpen, onTakeOffer}) {
  const {t} = useTranslation('activities');
  const {now, timeZone} = situation;
  const {id, title, host, field, online, cancelledAt, attended, hours} =
    activity;
  const isCramped = useIsCramped();
  const venueSpan = venueSpanOf(activity, timeZone);
  const subject = [
    t(`fields.${field}`),
    host?.name,
    attended && t('hours', {count: hours}),
  ];
  return (
    <DateCard
      date={dateIn(timeZone, activity.startsAt)}
      tone={cancelledAt ? 'muted' : undefined}
      onPress={() => onOpen(id)}
      actions={
        (attended ||
          hasOffer(activity, situation) ||
          isJoinable(activity, now)) && (
          <Actions
            activity={activity}
            situation={situation}
            onTakeOffer={onTakeOffer}
          />
        )
      }
    >
      <View style={styles.top}>
        <Text
          variant="label"
          tone={cancelledAt ? 'muted' : 'info'}
          style={layout.shrink}
        >
          {timesFromNow(activity, timeZone, now)}
        </Text>
        {isNew && !activity.signUp && (
          <Badge tone="info" label={t('new.badge')} />
        )}
        <StandingBadge activity={activity} now={now} />
      </View>
      <View style={isCramped ? layout.tight : layout.columns}>
        <View style={[layout.tight, !isCramped && layout.fill]}>
          <Text
            variant="strong"
            numberOfLines={3}
            style={cancelledAt && styles.struck}
          >
            {title}
          </Text>
          <Line icon={online ? 'video-outline' : 'map-marker-outline'}>
            {placeOf(activity)}
          </Line>
        </View>
        <Cover thumbnail url={activity.coverUrl} />
      </View>
      {venueSpan && <Line icon="earth">{venueSpan}</Line>}
      <Line icon="school-outline">{subject.filter(Boolean).join(' · ')}</Line>
    </DateCard>
  );
}

// An activity is put together anew whenever any seat count moves, so compare by value.
export default memo(ActivityCard, isEqual);

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  struck: {textDecorationLine: 'line-through'},
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.xs,
  },
  seats: {flexGrow: 1, paddingLeft: space.xs},
});
