import {StyleSheet, View} from 'react-native';
import {
  closesAt,
  daysOf,
  hasEnded,
  phaseOf,
} from '#domain/activities/timing.js';
import {layout, space} from '../../../assets/styles';
import {Button, Icon, Text, useToast} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useShortLinkMutation} from '../../../services/files';
import {
  dayAndTime,
  placeOf,
  seatsOf,
  timesFromNow,
  venueSpanOf,
} from '../../../utils/activityWords';
import {
  formatDate,
  formatLongDay,
  formatShortDate,
} from '../../../utils/format';
import useOpenLink from './useOpenLink';

function Detail({icon, title, lines, children}) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} tone="info" />
      <View style={styles.words}>
        <Text selectable variant="strong">
          {title}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} selectable tone="muted">
            {line}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

function CalendarButton({activity, isOnline}) {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const openLink = useOpenLink();
  const [makeLink, {isLoading}] = useShortLinkMutation();

  const isCalledOff =
    activity.cancelledAt || (activity.withdrawn && !activity.signUp);

  async function add() {
    const {data, error} = await makeLink(
      `/activities/${activity.id}/calendar.ics`,
    );
    if (error) toast(error.message, {tone: 'danger'});
    else openLink(data.url);
  }

  return (
    <Button
      compact
      variant="outline"
      icon="calendar-plus"
      title={t(isCalledOff ? 'detail.updateCalendar' : 'detail.addToCalendar')}
      loading={isLoading}
      disabledReason={!isOnline && t('needsConnection')}
      onPress={add}
      style={[layout.start, styles.calendar]}
    />
  );
}

function linkNote({signUp, joinUrl}) {
  if (joinUrl) return null;
  return signUp?.state === 'confirmed' ? 'join.noLink' : 'join.forAttendees';
}

/** When, where, for how much and how many. */
export default function DetailFacts({activity, situation}) {
  const {t} = useTranslation('activities');
  const {now, timeZone, isOnline} = situation;
  const {online, address, cost, seatsLeft, capacity} = activity;
  const {first, last, count} = daysOf(activity, timeZone);
  const phase = phaseOf(activity, now);
  const isAhead = phase !== 'ended' && phase !== 'cancelled';
  const note = online && isAhead && linkNote(activity);
  const dates =
    count > 1
      ? `${formatShortDate(first)} – ${formatDate(last)} · ${t('time.days', {count})}`
      : formatLongDay(first);

  return (
    <>
      <Detail
        icon="calendar-blank-outline"
        title={dates}
        lines={[
          timesFromNow(activity, timeZone, now),
          venueSpanOf(activity, timeZone),
        ]}
      >
        {!hasEnded(activity, now) && (
          <CalendarButton activity={activity} isOnline={isOnline} />
        )}
      </Detail>
      <Detail
        icon={online ? 'video-outline' : 'map-marker-outline'}
        title={placeOf(activity)}
        lines={online ? [note && t(note)] : [address]}
      />
      {cost ? <Detail icon="cash" title={cost} lines={[]} /> : null}
      {isAhead && (
        <Detail
          icon="seat-outline"
          title={
            seatsLeft > 0
              ? t('seats.leftOf', {count: seatsLeft, capacity})
              : seatsOf(activity)
          }
          lines={[
            t(phase === 'open' ? 'detail.closes' : 'detail.closed', {
              time: dayAndTime(closesAt(activity), timeZone),
            }),
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: {flexDirection: 'row', gap: space.inset},
  words: {flex: 1, gap: space.hair},
  calendar: {marginTop: space.xs},
});
