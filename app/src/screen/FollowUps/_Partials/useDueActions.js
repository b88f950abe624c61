import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {addDays, addMinutes} from '#domain/calendar.js';
import {remindAt} from '#domain/follow-ups/due.js';
import {useActionSheet, useToast} from '../../../components';
import {useAccount, useStableCallback, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay, formatRecent} from '../../../utils/format';
import DateDialog from './DateDialog';

const MOVE_GAPS = [1, 3, 7, 14];
const SNOOZE_HOURS = [1, 3];

/**
 * `onAction(name, patient, nextDate)` for due cards, and the dialog that the screen
 * must draw. `roundFrom(id)` gives the patients that "Save and next" goes through.
 */
export default function useDueActions({roundFrom} = {}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const toast = useToast();
  const showActions = useActionSheet();
  const edits = useFollowUpEdits();
  const account = useAccount();
  const today = useToday();
  const [moving, setMoving] = useState(null);
  const showFailure = (error) => toast(error.message, {tone: 'danger'});

  const record = ({id}) =>
    navigation.navigate('FollowUpForm', {
      patientId: id,
      round: roundFrom?.(id),
    });

  const move = (patient, nextDate) => setMoving({patient, nextDate});

  async function moveTo(date) {
    await edits.book(moving.patient, date);
    toast(t('actions.booked', {date: formatDay(date)}));
  }

  function cancel(patient, nextDate) {
    const undo = {
      title: t('actions.undo'),
      onPress: () => edits.book(patient, nextDate).catch(showFailure),
    };
    edits
      .book(patient, null)
      .then(() => toast(t('actions.cancelled'), {action: undo}), showFailure);
  }

  function snooze(patient) {
    const now = new Date().toISOString();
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

  const actions = {record, move, book: move, cancel, snooze};
  const onAction = useStableCallback((name, patient, nextDate) =>
    actions[name](patient, nextDate),
  );

  const dialog = moving && (
    <DateDialog
      title={t(moving.nextDate ? 'actions.moveTitle' : 'actions.bookTitle')}
      message={moving.patient.name}
      value={moving.nextDate}
      min={today}
      gaps={MOVE_GAPS}
      onChoose={moveTo}
      onClose={() => setMoving(null)}
    />
  );
  return {onAction, dialog};
}
