import {StyleSheet, View} from 'react-native';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {layout, space} from '../../../assets/styles';
import {DateCard, IconButton, Text} from '../../../components';
import {useToday} from '../../../hook/data';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {bookingWords, dotted} from '../../../utils/followUpWords';
import DueFlags from './DueFlags';
import {contactWords, dueWords} from './words';

const TONES = {overdue: 'warning', none: 'muted'};

/** A patient's next follow-up, in their profile. */
export default function BookingCard({patient, state, onAction}) {
  const {t} = useTranslation('followUps');
  const {t: named} = useTranslation('followUps', {keyPrefix: 'section'});
  const today = useToday();
  const isCramped = useIsCramped();
  const {nextDate, time} = state;
  const due = dueStateOf(nextDate, today);
  const about = bookingWords(state);
  const step = nextDate ? 'more' : 'book';
  return (
    <View style={styles.line}>
      <DateCard
        date={nextDate}
        tone={TONES[due]}
        onPress={() => onAction('record', patient)}
        style={layout.fill}
      >
        <View>
          <Text
            variant="strong"
            tone={due === 'overdue' ? 'warning' : 'default'}
          >
            {nextDate
              ? dotted([dueWords(nextDate, today, named), time])
              : named('due.none')}
          </Text>
          {about ? (
            <Text variant="caption" numberOfLines={isCramped ? undefined : 1}>
              {about}
            </Text>
          ) : null}
          <Text variant="caption" tone="muted">
            {contactWords(state, today, t)}
          </Text>
        </View>
        <DueFlags patient={patient} state={state} />
      </DateCard>
      <IconButton
        icon={nextDate ? 'dots-vertical' : 'calendar-plus'}
        label={t(`actions.${step}Label`, {name: patient.name})}
        onPress={() => onAction(nextDate ? 'change' : 'book', patient, state)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.hair,
  },
});
