import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {whatMoved} from '#domain/activities/moves.js';
import {clashesWith} from '#domain/activities/standing.js';
import {layout, space} from '../../../assets/styles';
import {Button, Card, Icon, Text} from '../../../components';
import {useRecords} from '../../../hook/data';
import {placeOf, spanOf} from '../../../utils/activityWords';
import OfferButton from './OfferButton';

const LOOKS = {
  promoted: {tone: 'success', icon: 'check-circle-outline'},
  moved: {tone: 'warning', icon: 'calendar-edit'},
  cancelled: {tone: 'muted', icon: 'cancel'},
};

function headingOf(kind, moved) {
  if (!moved) return kind;
  if (moved.time && moved.place) return 'both';
  return moved.time ? 'time' : 'place';
}

function Side({label, of, moved, zone, isOld}) {
  const address = !of.online && of.address;
  const lines = [
    moved.time && spanOf(of, zone),
    moved.place && placeOf(of),
    moved.place && address,
  ];
  return (
    <View style={layout.fill}>
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
      <Text
        variant={isOld ? 'caption' : 'label'}
        tone={isOld ? 'muted' : 'default'}
      >
        {lines.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

/** In a list it names its activity and opens it, through `onOpen`. */
export default function NoticeCard({
  notice,
  activity,
  situation,
  onOpen,
  onSeen,
  onTakeOffer,
}) {
  const {t} = useTranslation('activities');
  const {kind, before} = notice;
  const {now, timeZone} = situation;
  const {tone, icon} = LOOKS[kind];
  const moved = before && whatMoved(before, activity);
  // A move, or a seat won long after joining the line, can clash unnoticed.
  const clashes = clashesWith(activity, useRecords('myActivity'), now);
  const answer = t(moved ? 'notice.keep' : 'notice.gotIt');

  return (
    <Card
      tone={tone}
      onPress={onOpen && (() => onOpen(activity.id))}
      footer={
        <View style={styles.answers}>
          {kind !== 'cancelled' && (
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
          <Text variant="strong" tone={tone}>
            {t(`notice.${headingOf(kind, moved)}`)}
          </Text>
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
        <View style={layout.columns}>
          <Side
            isOld
            label={t('notice.was')}
            of={before}
            moved={moved}
            zone={timeZone}
          />
          <Side
            label={t('notice.now')}
            of={activity}
            moved={moved}
            zone={timeZone}
          />
        </View>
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
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    marginTop: -space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  answer: {minWidth: space.lg * 3},
});
