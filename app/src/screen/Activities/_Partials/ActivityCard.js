import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {phaseOf} from '#domain/activities/timing.js';
import {dateIn} from '#domain/calendar.js';
import {layout, sizes, space} from '../../../assets/styles';
import {DateCard, Icon, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {
  placeOf,
  seatsOf,
  timesFromNow,
  venueSpanOf,
} from '../../../utils/activityWords';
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
    </View>
  );
}

function ActivityCard({activity, situation, onOpen, onTakeOffer}) {
  const {t} = useTranslation('activities');
  const {now, timeZone} = situation;
  const {id, title, host, field, online, cancelledAt, attended, hours} =
    activity;
  const venueSpan = venueSpanOf(activity, timeZone);
  const subject = [
    t(`fields.${field}`),
    host?.name,
    attended && t('hours.count', {count: hours}),
  ];
  return (
    <DateCard
      date={dateIn(timeZone, activity.startsAt)}
      tone={cancelledAt ? 'muted' : undefined}
      onPress={() => onOpen(id)}
      actions={
        (hasOffer(activity, situation) || isJoinable(activity, now)) && (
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
        <StandingBadge activity={activity} now={now} />
      </View>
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
