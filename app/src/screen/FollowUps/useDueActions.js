import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {addDays, addMinutes} from '#domain/calendar.js';
import {detailsOf} from '#domain/follow-ups/booking.js';
import {remindAt} from '#domain/follow-ups/due.js';
import {useActionSheet, useToast} from '../../components';
import {useAccount, useNow, useStableCallback, useToday} from '../../hook/data';
import useFollowUpEdits from '../../hook/useFollowUpEdits';
import useMayBeReminded from '../../hook/useMayBeReminded';
import {useTranslation} from '../../hook/useTranslation';
import {remindedWords, whenWords} from '../../utils/followUpWords';
import {formatRecent} from '../../utils/format';
import BookingDialog from './_Partials/BookingDialog';

const MOVE_CHOICES = [1, 3, 7, 14, 42, 'phase'];
const SNOOZE_HOURS = [1, 3];

/**
 * `onAction(name, patient, state)` for bookings, and the dialog that the screen must
 * draw. `roundFrom(id)` gives the patients that "Save and next" goes through.
 */
export default function useDueActions({roundFrom} = {}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const toast = useToast();
  const showActions = useActionSheet();
  const edits = useFollowUpEdits();
  const account = useAccount();
  const today = useToday();
  const now = useNow();
  const mayBeReminded = useMayBeReminded();
  const [moving, setMoving] = useState(null);
  const showFailure = (error) => toast(error.message, {tone: 'danger'});

  const openForm = ({id}, channel) =>
    navigation.navigate(
      'FollowUpForm',
      {patientId: id, round: roundFrom?.(id), channel},
      {pop: true},
    );

  const move = (patient, booking) =>
    setMoving({
      patient,
      booking,
      warning: mayBeReminded(patient, booking) && remindedWords(booking),
    });

  async function moveTo(booking) {
    await edits.book(moving.patient, booking);
    toast(t('actions.booked', {date: whenWords(booking)}));
  }

  function cancel(patient, state) {
    const booking = {nextDate: state.nextDate, ...detailsOf(state)};
    const undo = {
      title: t('actions.undo'),
      onPress: () => edits.book(patient, booking).catch(showFailure),
    };
    const done = t('actions.cancelled', {
      context: mayBeReminded(patient, state) ? 'reminded' : undefined,
    });
    edits
      .book(patient, {nextDate: null})
      .then(() => toast(done, {action: undo}), showFailure);
  }

  function snooze(patient) {
    const choice = (title, until) => ({
      title,
      icon: 'alarm-snooze',
      onPress: () =>
        edits
          .snooze(patient, until)
          .then(
            () => toast(t('actions.snoozed', {time: formatRecent(until)})),
            showFailure,
          ),
    });
    showActions({
      title: t('actions.snoozeTitle', {name: patient.name}),
      actions: [
        ...SNOOZE_HOURS.map((count) =>
          choice(t('actions.inHours', {count}), addMinutes(now, count * 60)),
        ),
        choice(
          t('actions.tomorrowAt', {time: account.reminderTime}),
          remindAt({nextDate: addDays(today, 1)}, account),
        ),
      ],
    });
  }

  const changesOf = (patient, state) => [
    {
      title: t('actions.move'),
      icon: 'calendar-edit',
      onPress: () => move(patient, state),
    },
    {
      title: t('actions.cancelLong'),
      icon: 'calendar-remove-outline',
      onPress: () => cancel(patient, state),
    },
  ];

  const change = (patient, state) =>
    showActions({title: patient.name, actions: changesOf(patient, state)});

  const more = (patient, state) =>
    showActions({
      title: patient.name,
      actions: [
        ...changesOf(patient, state),
        {
          title: t('actions.profile'),
          icon: 'account-outline',
          onPress: () =>
            navigation.navigate('PatientProfile', {patientId: patient.id}),
        },
      ],
    });

  const actions = {
    record: (patient) => openForm(patient),
    call: (patient) => openForm(patient, 'phone'),
    book: move,
    change,
    snooze,
    more,
  };
  const onAction = useStableCallback((name, patient, state) =>
    actions[name](patient, state),
  );

  const dialog = moving && (
    <BookingDialog
      {...moving}
      title={t(
        moving.booking.nextDate ? 'actions.moveTitle' : 'actions.bookTitle',
      )}
      min={today}
      choices={MOVE_CHOICES}
      onChoose={moveTo}
      onClose={() => setMoving(null)}
    />
  );
  return {onAction, dialog};
}
