import {StyleSheet, View} from 'react-native';
import {minutesRun} from '#domain/progress/days.js';
import {hasOffPlanRun, isFlagged, wasStopped} from '#domain/sessions/alerts.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {Card, Icon, Tappable, Text} from '../../../components';
import Figure from '../../../components/Figure';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {doseOf, fieldText, joined} from '../../../utils/planWords';
import {alertTitle, minutes, painChange} from '../../../utils/sessionWords';

const STATE_ICONS = {
  done: 'check',
  stopped: 'stop-circle-outline',
  'not-done': 'close',
  missed: 'close',
  due: 'clock-outline',
  upcoming: 'calendar-blank-outline',
  held: 'hand-back-left-outline',
  unreported: 'checkbox-blank-outline',
};

const stateOf = ({state, session}) =>
  session && wasStopped(session) ? 'stopped' : state;

// A session that was entered offline gets its id from the server.
const canOpen = ({session}) => Boolean(session) && !session.unsent;

function lookOf(bout) {
  if (bout.session && isFlagged(bout.session)) {
    return {icon: 'alert-circle', tone: 'inverse', ground: styles.flagged};
  }
  const state = stateOf(bout);
  const icon = STATE_ICONS[state];
  return state === 'done'
    ? {icon, tone: 'inverse', ground: layout.onBlue}
    : {icon, tone: 'muted', ground: styles.open};
}

function outcomeOf(t, bout) {
  const {session, extra} = bout;
  return joined([
    t(`states.${stateOf(bout)}`),
    extra && t('extra'),
    session?.enteredBy === 'therapist' && t('fromPaper'),
    session?.overCurrent && alertTitle('over-current'),
    session && hasOffPlanRun(session) && alertTitle('off-plan-run'),
    session?.deviceRuns.length && minutes(minutesRun([session])),
    session && painChange(session),
  ]);
}

function Outcome({bout}) {
  const {t} = useTranslation('progress');
  const {icon, tone, ground} = lookOf(bout);
  return (
    <View style={[styles.outcome, ground]}>
      <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      <Text variant="label" tone={tone} style={layout.shrink}>
        {outcomeOf(t, bout)}
      </Text>
    </View>
  );
}

function BoutMark({item, bout, onOpen}) {
  const {t} = useTranslation('progress');
  const {icon, tone, ground} = lookOf(bout);
  const label = t('bout', {
    name: item.name,
    bout: bout.bout,
    outcome: outcomeOf(t, bout),
  });
  const [Frame, behaviour] = canOpen(bout)
    ? [Tappable, {label, onPress: () => onOpen(bout.session)}]
    : [View, {accessible: true, role: 'img', 'aria-label': label}];
  return (
    <Frame {...behaviour} style={[styles.mark, ground]}>
      <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      <Text variant="label" tone={tone}>
        {bout.bout}
      </Text>
    </Frame>
  );
}

/** One item of a day's agenda. A bout's mark turns blue when done, and red when flagged. */
export default function ItemCard({item, bouts, onOpen}) {
  const {t} = useTranslation('progress');
  const isCramped = useIsCramped();
  const opened = bouts.filter(canOpen).map(({session}) => session);
  const commented = opened.findLast(({comment}) => comment);
  const foremost = opened.find(isFlagged) ?? commented ?? opened.at(-1);
  const isSingle = bouts.length === 1;
  const marks = !isSingle && (
    <View style={styles.marks}>
      {bouts.map((bout) => (
        <BoutMark key={bout.bout} {...{item, bout, onOpen}} />
      ))}
    </View>
  );
  return (
    <Card flush onPress={foremost && (() => onOpen(foremost))} footer={marks}>
      <View style={[layout.row, styles.body]}>
        {!isCramped && <Figure item={item} size={sizes.row} />}
        <View style={layout.fill}>
          <Text variant="strong">{item.name}</Text>
          <Text variant="caption" tone="muted">
            {joined([doseOf(item), fieldText('side', item.side)])}
          </Text>
          {commented && (
            <Text variant="caption" numberOfLines={2}>
              {t('quoted', {text: commented.comment})}
            </Text>
          )}
        </View>
        {foremost && <Icon name="chevron-right" tone="muted" />}
      </View>
      {isSingle && <Outcome bout={bouts[0]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {padding: space.sm},
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  marks: {flexDirection: 'row', flexWrap: 'wrap', gap: sizes.stroke},
  mark: {
    flexGrow: 1,
    minWidth: sizes.target,
    paddingHorizontal: space.xs,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  open: {backgroundColor: colors.surface},
  flagged: {backgroundColor: colors.redText},
});
