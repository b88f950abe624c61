import {View} from 'react-native';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {Button, DateCard, Text} from '../../../components';
import {useToday} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {bookingWords, dotted} from '../../../utils/followUpWords';
import DueFlags from './DueFlags';
import {contactWords, dueWords} from './words';

const TONES = {overdue: 'warning', none: 'muted'};

/** A patient's next follow-up, in their profile. */
export default function BookingCard({patient, state, onAction}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const {nextDate, time} = state;
  const due = dueStateOf(nextDate, today);
  const about = bookingWords(state);
  const button = (name) => (
    <Button
      compact
      variant="text"
      title={t(`actions.${name}`)}
      label={t(`actions.${name}Label`, {name: patient.name})}
      onPress={() => onAction(name, patient, state)}
    />
  );
  return (
    <DateCard
      date={nextDate}
      tone={TONES[due]}
      onPress={() => onAction('record', patient)}
      actions={
        <>
          {button(nextDate ? 'move' : 'book')}
          {nextDate && button('cancel')}
        </>
      }
    >
      <View>
        <Text variant="strong" tone={due === 'overdue' ? 'warning' : 'default'}>
          {nextDate
            ? dotted([dueWords(nextDate, today, t), time])
            : t('due.notBooked')}
        </Text>
        {about ? <Text variant="caption">{about}</Text> : null}
        <Text variant="caption" tone="muted">
          {contactWords(state, today, t)}
        </Text>
      </View>
      <DueFlags patient={patient} state={state} />
    </DateCard>
  );
}
