import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {colors, layout, radius, sizes, space, tints} from '../../assets/styles';
import {
  CallButton,
  Icon,
  IconButton,
  NamesakeNote,
  Tappable,
  Text,
} from '../../components';
import {useToday} from '../../hook/data';
import useIsCramped from '../../hook/useIsCramped';
import {useTranslation} from '../../hook/useTranslation';
import {bookingWords, dotted, whenWords} from '../../utils/followUpWords';
import {formatAs} from '../../utils/format';
import DueFlags from './_Partials/DueFlags';
import {contactWords, dueWords} from './_Partials/words';

const TONES = {
  overdue: 'warning',
  today: 'info',
  upcoming: 'info',
  none: 'muted',
};

/** A pale date block, so that the name beside it is read first. */
function When({state: {nextDate, time}, due}) {
  const tone = TONES[due];
  let lines = <Icon name="calendar-question" tone={tone} />;
  if (due === 'today' && time) {
    lines = (
      <Text variant="label" tone={tone}>
        {time}
      </Text>
    );
  } else if (nextDate) {
    lines = (
      <>
        <Text variant="tiny" tone={tone}>
          {formatAs('MMM', nextDate)}
        </Text>
        <Text variant="subheading" tone={tone}>
          {formatAs('D', nextDate)}
        </Text>
      </>
    );
  }
  return (
    <View style={[layout.centered, styles.when, tints[tone]]}>{lines}</View>
  );
}

/** A line of the agenda. With `canSnooze` it is a reminder. */
function DueRow({patient, state, clashes, canSnooze, onAction}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const isCramped = useIsCramped();
  const {name} = patient;
  const due = dueStateOf(state.nextDate, today);
  const about = dotted([state.purpose, patient.diagnosis]);
  const where = bookingWords({...state, purpose: null});
  const lines = isCramped ? undefined : 1;
  const when = {
    overdue: () => dueWords(state.nextDate, today, t),
    today: () => isCramped && state.time,
    upcoming: () => whenWords(state),
  }[due]?.();
  const button = (action, icon) => (
    <IconButton
      icon={icon}
      label={t(`actions.${action}Label`, {name})}
      onPress={() => onAction(action, patient, state)}
    />
  );
  return (
    <View style={styles.row}>
      <Tappable
        onPress={() => onAction('record', patient)}
        style={[layout.row, styles.main]}
      >
        {!isCramped && <When state={state} due={due} />}
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={isCramped ? undefined : 2}>
            {name}
          </Text>
          <NamesakeNote patient={patient} />
          {about ? (
            <Text
              variant="caption"
              numberOfLines={state.purpose && lines ? 2 : lines}
            >
              {about}
            </Text>
          ) : null}
          <Text variant="caption" tone="muted" numberOfLines={lines}>
            {when ? (
              <Text variant="label" tone={TONES[due]}>
                {when}
              </Text>
            ) : null}
            {when ? ' · ' : ''}
            {dotted([
              where,
              contactWords(state, today, t, {brief: Boolean(when || where)}),
            ])}
          </Text>
          <DueFlags {...{patient, state, clashes}} />
        </View>
      </Tappable>
      <View style={!isCramped && styles.buttons}>
        {canSnooze ? (
          button('snooze', 'alarm-snooze')
        ) : (
          <CallButton
            iconOnly
            patient={patient}
            onCall={() => onAction('call', patient)}
          />
        )}
        {state.nextDate
          ? button('more', 'dots-vertical')
          : button('book', 'calendar-plus')}
      </View>
    </View>
  );
}

export default memo(DueRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  main: {
    flex: 1,
    paddingVertical: space.xs + space.hair,
    paddingLeft: space.md,
  },
  when: {
    width: sizes.control,
    minHeight: sizes.control,
    borderRadius: radius.button,
  },
  buttons: {flexDirection: 'row'},
});
