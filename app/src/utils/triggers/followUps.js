import {bookingRings, reminderDays} from '#domain/reminders/triggers.js';
import {translatorFor} from '../translator';

/** Counts only: a lock screen must not name a patient. */
export function followUpTriggers(states, account, now) {
  const t = translatorFor('reminders');
  const days = reminderDays(states, account, now).map(
    ({date, at, due, overdue}) => ({
      id: `follow-ups-${date}`,
      at,
      title: t('notification.title'),
      body: [
        due > 0 && t('notification.due', {count: due}),
        overdue > 0 && t('notification.overdue', {count: overdue}),
      ]
        .filter(Boolean)
        .join(' '),
      route: {name: 'DueFollowUps'},
    }),
  );
  const rings = bookingRings(states, account, now).map(({at, time}) => ({
    id: `booking-${at}`,
    at,
    title: t('notification.title'),
    body: t('notification.soon', {time}),
    route: {name: 'DueFollowUps'},
  }));
  return [...days, ...rings];
}
