import {reminderDays} from '#domain/reminders/triggers.js';
import {translatorFor} from '../translator';

/** Counts only: a lock screen must not name a patient. */
export function followUpTriggers(states, account, now) {
  const t = translatorFor('reminders');
  return reminderDays(states, account, now).map(({date, at, due, overdue}) => ({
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
  }));
}
