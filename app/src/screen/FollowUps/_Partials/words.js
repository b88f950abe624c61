import {daysBetween} from '#domain/calendar.js';
import {formatDate, formatShortDate} from '../../../utils/format';

export const CHANNEL_ICONS = {
  phone: 'phone-outline',
  message: 'message-text-outline',
  video: 'video-outline',
  'in-clinic': 'hospital-building',
};

/** With its year only when that is more than half a year away. */
export const nearDate = (date, today) =>
  Math.abs(daysBetween(date, today)) > 180
    ? formatDate(date)
    : formatShortDate(date);

export function dueWords(nextDate, today, t) {
  const days = daysBetween(today, nextDate);
  if (days === 0) return t('due.today');
  return t(days < 0 ? 'due.overdue' : 'due.in', {count: Math.abs(days)});
}

export const lastContactWords = (lastContact, today, t) =>
  lastContact
    ? t(
        lastContact.date === today ? 'due.lastContactToday' : 'due.lastContact',
        {
          date: nearDate(lastContact.date, today),
          channel: t(`by.${lastContact.channel}`),
        },
      )
    : t('due.noContact');

export {amountWords} from '#domain/follow-ups/measurements.js';
