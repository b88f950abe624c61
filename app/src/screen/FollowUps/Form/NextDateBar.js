import {memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {couldFulfil} from '#domain/follow-ups/booking.js';
import {NEXT_GAPS, RETRY_GAPS} from '#domain/follow-ups/quick-dates.js';
import {previewOf} from '#domain/follow-ups/preview.js';
import {layout, space} from '../../../assets/styles';
import {
  asField,
  Button,
  FieldError,
  IconButton,
  Text,
} from '../../../components';
import {useAccount, useNow, useRecord} from '../../../hook/data';
import useIsCramped from '../../../hook/useIsCramped';
import useMayBeReminded from '../../../hook/useMayBeReminded';
import {useTranslation} from '../../../hook/useTranslation';
import {remindedWords, whenWords} from '../../../utils/followUpWords';
import {formatShortDate} from '../../../utils/format';
import BookingDialog from '../_Partials/BookingDialog';
import DateChoices, {DateChoice} from '../_Partials/DateChoices';
import {nextOf, NO_NEXT} from './noteForm';

const CHOICES = {reached: [...NEXT_GAPS, 'phase'], 'no-answer': RETRY_GAPS};

/** What saving will do to the booking, so that none is dropped unawares. */
function consequenceOf({effect, booking}, outcome, t) {
  const date = booking.nextDate && whenWords(booking);
  if (effect === 'booked') return t(`next.${outcome}`, {date});
  return t(`next.${effect}`, {date, context: date ? undefined : 'none'});
}

function NextDate({
  value: next,
  onChange,
  error,
  patient,
  followUps,
  date,
  outcome,
  quickDates,
  amending,
}) {
  const {t} = useTranslation('followUps');
  const isCramped = useIsCramped();
  const mayBeReminded = useMayBeReminded();
  const [isPicking, setPicking] = useState(false);
  const state = useRecord('followUpState', patient.id) ?? NO_FOLLOW_UPS;
  const clock = {now: useNow(), timeZone: useAccount().timeZone};
  const chosen = nextOf(next, date, quickDates);
  const previewWith = (fields) =>
    previewOf(state, {date, outcome, ...fields}, {amending, followUps}, clock);
  const preview = previewWith(chosen);
  const kept = !amending && previewWith({}).booking.nextDate;
  const isMoved =
    preview.booking.nextDate !== state.nextDate ||
    preview.booking.time !== state.time;
  const needsTelling =
    isMoved &&
    !couldFulfil(state, {date, outcome}) &&
    mayBeReminded(patient, state);
  // Before its time, only the therapist knows whether this is the booked contact.
  const mayBeEarly =
    kept && !next && previewWith(NO_NEXT).effect === 'fulfilled';
  const doneEarly = mayBeEarly && (
    <Button
      compact
      variant="text"
      title={t('next.early')}
      onPress={() => onChange(NO_NEXT)}
    />
  );

  return (
    <View>
      {/* On top, so that the footer's choices stay under the finger. */}
      {needsTelling && (
        <Text role="alert" variant="caption" tone="warning">
          {remindedWords(state)}
        </Text>
      )}
      <View style={[layout.row, styles.line]}>
        <Text
          variant="label"
          aria-live="polite"
          tone={
            {booked: 'info', overtaken: 'warning', ended: 'warning'}[
              preview.effect
            ] ?? 'default'
          }
          style={layout.fill}
        >
          {consequenceOf(preview, outcome, t)}
        </Text>
        {!isCramped && doneEarly}
        <IconButton
          icon="calendar-clock-outline"
          label={t(amending ? 'next.pickDay' : 'next.pick')}
          onPress={() => setPicking(true)}
        />
      </View>
      {isCramped && doneEarly}
      <DateChoices
        label={t('fields.nextDate')}
        from={date}
        choices={CHOICES[outcome]}
        quickDates={quickDates}
        isChosen={(choice) => choice === next?.choice}
        onChoose={(choice) =>
          onChange(choice === next?.choice ? null : {choice})
        }
      >
        {kept ? (
          <DateChoice
            title={t('next.keepShort')}
            label={t('next.keep', {date: formatShortDate(kept)})}
            date={kept}
            selected={!next}
            onPress={() => onChange(null)}
          />
        ) : null}
      </DateChoices>
      <FieldError message={error} />
      {isPicking && (
        <BookingDialog
          title={t('fields.nextDate')}
          patient={patient}
          booking={
            preview.effect === 'overtaken' || amending
              ? {...chosen, ...chosen.booking}
              : preview.booking
          }
          min={addDays(date, 1)}
          dayOnly={Boolean(amending)}
          onChoose={onChange}
          onClear={(chosen.nextDate || kept) && (() => onChange(NO_NEXT))}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const NextDateField = asField(NextDate);

function NextDateBar({control, today, ...props}) {
  const [date, outcome] = useWatch({control, name: ['date', 'outcome']});
  return (
    <NextDateField
      {...props}
      {...{control, outcome}}
      name="next"
      date={date || today}
    />
  );
}

export default memo(NextDateBar);

const styles = StyleSheet.create({
  // The button's own target pads the line.
  line: {marginTop: -space.sm, marginRight: -space.sm},
});
