import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, addMinutes} from '#domain/calendar.js';
import {remindAt} from '#domain/follow-ups/due.js';
import {useActionSheet, useToast} from '../../../components';
import {useAccount, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {formatDay, formatRecent} from '../../../utils/format';
import DateDialog from './DateDialog';

const MOVE_GAPS = [1, 3, 7, 14];
const SNOOZE_HOURS = [1, 3];

/** What a due card can do, and the dialog that the screen must draw for it. */
export default function useDueActions({onRecord} = {}) {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const toast = useToast();
  const showActions = useActionSheet();
  const edits = useFollowUpEdits();
  const {timeZone, reminderTime} = useAccount();
  const today = useToday();
  const [moving, setMoving] = useState(null);

  const actions = useMemo(() => {
    const showFailure = (error) => toast(error.message, {tone: 'danger'});
    const snoozeChoice = (patient, title, until) => ({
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
    return {
      record:
        onRecord ??
        ((patient) =>
          navigation.navigate('FollowUpForm', {patientId: patient.id})),
      move: (patient, {nextDate}) => setMoving({patient, nextDate}),
      cancel(patient, {nextDate}) {
        const undo = {
          title: t('actions.undo'),
          onPress: () => edits.book(patient, nextDate).catch(showFailure),
        };
        edits
          .book(patient, null)
          .then(
            () => toast(t('actions.cancelled'), {action: undo}),
            showFailure,
          );
      },
      snooze(patient) {
        const now = new Date().toISOString();
        const tomorrow = remindAt(
          {nextDate: addDays(today, 1)},
          {timeZone, reminderTime},
        );
        showActions({
          title: t('actions.snoozeTitle', {name: patient.name}),
          actions: [
            ...SNOOZE_HOURS.map((count) =>
              snoozeChoice(
                patient,
                t('actions.inHours', {count}),
                addMinutes(now, count * 60),
              ),
            ),
            snoozeChoice(
              patient,
              t('actions.tomorrowAt', {time: reminderTime}),
              tomorrow,
            ),
          ],
        });
      },
    };
  }, [
    onRecord,
    navigation,
    edits,
    toast,
    showActions,
    today,
    timeZone,
    reminderTime,
    t,
  ]);

  async function moveTo(date) {
    await edits.book(moving.patient, date);
    toast(t('actions.booked', {date: formatDay(date)}));
  }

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
  return {actions, dialog};
}
