import {StyleSheet, View} from 'react-native';
import {whatMoved} from '#domain/activities/moves.js';
import {colors, layout, radius, space} from '../../../assets/styles';
import {Button, Card, Icon, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {placeOf, spanOf, timesOf} from '../../../utils/activityWords';
import {formatAs} from '../../../utils/format';
import {translatorFor} from '../../../utils/translator';
import OfferButton from './OfferButton';
import {StandingBadge} from './Standing';
import useClashes from './useClashes';

const LOOKS = {
  promoted: {tone: 'success', icon: 'check-circle-outline'},
  moved: {tone: 'warning', icon: 'calendar-edit'},
  cancelled: {tone: 'muted', icon: 'cancel'},
  reminder: {tone: 'info', icon: 'bell-ring-outline'},
};

const movedIn = ({before, activity}) => before && whatMoved(before, activity);

export function headingOf(notice) {
  const t = translatorFor('activities');
  const moved = movedIn(notice);
  if (!moved) return t(`notice.${notice.kind}`);
  if (moved.time && moved.place) return t('notice.both');
  return t(moved.time ? 'notice.time' : 'notice.place');
}

function timeLines(activity, zone) {
  const day = formatAs('ddd D MMM YYYY', activity.startsAt, zone);
  return `${day}\n${timesOf(activity, zone)}`;
}

const placeLines = (activity) =>
  [placeOf(activity), !activity.online && activity.address]
    .filter(Boolean)
    .join('\n');

function OldBesideNew({before, after, moved, zone}) {
  const {t} = useTranslation('activities');
  const isCramped = useIsCramped();
  const sides = [
    {label: t('notice.was'), of: before, variant: 'caption', tone: 'muted'},
    {label: t('notice.now'), of: after, variant: 'label'},
  ];
  return (
    <View style={[layout.tight, !isCramped && styles.sideBySide]}>
      {sides.map(({label, of, ...look}) => (
        <View
          accessible
          key={label}
          style={[styles.side, !isCramped && layout.fill]}
        >
          <Text variant="tiny" tone="muted">
            {label}
          </Text>
          {moved.time && <Text {...look}>{timeLines(of, zone)}</Text>}
          {moved.place && <Text {...look}>{placeLines(of)}</Text>}
        </View>
      ))}
    </View>
  );
}

/** In a list it names its activity and opens it, through `onOpen`. */
export default function NoticeCard({
  notice,
  situation,
  onOpen,
  onSeen,
  onTakeOffer,
}) {
  const {t} = useTranslation('activities');
  const {kind, before, activity} = notice;
  const {now, timeZone} = situation;
  const {tone, icon} = LOOKS[kind];
  const moved = movedIn(notice);
  // A move, or a seat won long after joining the line, can clash unnoticed.
  const clashesWith = useClashes();
  const clashes = clashesWith(activity, now);
  const answer = t(moved ? 'notice.keep' : 'notice.gotIt');

  return (
    <Card
      tone={tone}
      onPress={onOpen && (() => onOpen(activity.id))}
      footer={
        <View style={styles.answers}>
          {['promoted', 'moved'].includes(kind) && (
            <OfferButton
              compact
              activity={activity}
              situation={situation}
              onTake={onTakeOffer}
            />
          )}
          <Button
            compact
            variant="outline"
            title={answer}
            label={t('action.label', {action: answer, title: activity.title})}
            onPress={onSeen}
            style={styles.answer}
          />
        </View>
      }
    >
      <View style={layout.columns}>
        <Icon name={icon} tone={tone} />
        <View style={layout.fill}>
          <View style={styles.heading}>
            <Text variant="strong" tone={tone} style={layout.shrink}>
              {headingOf(notice)}
            </Text>
            {moved && !onOpen && (
              <StandingBadge activity={activity} now={now} />
            )}
          </View>
          {onOpen && <Text>{activity.title}</Text>}
          {onOpen && !moved && (
            <Text variant="caption" tone="muted">
              {spanOf(activity, timeZone)}
            </Text>
          )}
          {activity.cancelReason && (
            <Text variant="caption">{activity.cancelReason}</Text>
          )}
        </View>
      </View>
      {moved && (
        <OldBesideNew
          before={before}
          after={activity}
          moved={moved}
          zone={timeZone}
        />
      )}
      {onOpen && clashes.length > 0 && (
        <Text variant="label" tone="warning">
          {t('clash.title', {count: clashes.length})}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  sideBySide: {flexDirection: 'row'},
  side: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: -space.xs,
    paddingHorizontal: space.inset,
    paddingBottom: space.inset,
  },
  answer: {minWidth: space.lg * 3},
});
