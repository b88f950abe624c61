import {memo} from 'react';
import {dateIn} from '#domain/calendar.js';
import {
  Badge,
  Button,
  DateCard,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useCancelReminderMutation} from '../../../services/reminders';
import {formatAs, formatDate, formatTime} from '../../../utils/format';
import {daysOf} from '../../../utils/planWords';

const LOOKS = {
  scheduled: {tone: 'info', icon: 'clock-outline'},
  sent: {tone: 'muted', icon: 'check'},
  received: {tone: 'success', icon: 'check-all'},
  cancelled: {tone: 'muted', icon: 'close'},
  ended: {tone: 'muted', icon: 'flag-checkered'},
};

function CancelButton({reminder}) {
  const {t} = useTranslation('reminders');
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [cancel, {isLoading}] = useCancelReminderMutation();
  const title = t(reminder.repeat ? 'card.stop' : 'card.cancel');

  async function confirmAndCancel() {
    const isSure = await confirm({
      title: t('card.cancelTitle'),
      message: reminder.text,
      confirmTitle: title,
      cancelTitle: t('card.keep'),
      destructive: true,
    });
    if (!isSure) return;
    const {error} = await cancel(reminder.id);
    if (error) toast(error.message, {tone: 'danger'});
  }

  return (
    <Button
      compact
      variant="text"
      title={title}
      loading={isLoading}
      disabledReason={!isOnline && t('needsConnection')}
      onPress={confirmAndCancel}
    />
  );
}

function timingOf({repeat, origin, sentAt, dueAt}, timeZone, t) {
  if (repeat) {
    return t('card.repeat', {
      days: daysOf(repeat.days),
      time: repeat.time,
      until: formatDate(repeat.until),
    });
  }
  return t(`card.origins.${origin}`, {
    time: formatTime(sentAt ?? dueAt, timeZone),
  });
}

/** Its times are those of the patient's zone. */
function ReminderCard({reminder, timeZone}) {
  const {t} = useTranslation('reminders');
  const {status, text, sentAt, dueAt, receivedAt} = reminder;
  const isScheduled = status === 'scheduled';
  return (
    <DateCard
      date={dateIn(timeZone, sentAt ?? dueAt)}
      tone={isScheduled || sentAt ? undefined : 'muted'}
      actions={
        isScheduled &&
        reminder.origin !== 'booking' && <CancelButton reminder={reminder} />
      }
    >
      <Text>{text}</Text>
      <Text variant="caption" tone="muted">
        {timingOf(reminder, timeZone, t)}
      </Text>
      <Badge
        {...LOOKS[status]}
        label={t(`card.statuses.${status}`, {
          time: receivedAt && formatAs('D MMM, HH:mm', receivedAt, timeZone),
        })}
      />
    </DateCard>
  );
}

export default memo(ReminderCard);
