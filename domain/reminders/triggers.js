// Which local notifications the phone should have pending.
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {dateIn} from '../calendar.js';
import {remindAt, ringsAt} from '../follow-ups/due.js';

/** Android keeps 50 pending triggers and iOS 64. */
export const MOST_TRIGGERS = 48;

/**
 * One entry for each day that still has a reminder to come, at the earliest of
 * them, with how many follow-ups will be due and overdue by then.
 */
export function reminderDays(states, account, now) {
  const booked = states.filter(({nextDate}) => nextDate);
  const perDate = countBy(booked, 'nextDate');
  const dates = Object.keys(perDate);
  const times = uniqBy(booked, (state) =>
    state.snoozedUntil ? state : state.nextDate,
  )
    .map((state) => remindAt(state, account))
    .filter((at) => at > now)
    .sort()
    .map((at) => ({at, date: dateIn(account.timeZone, at)}));
  return uniqBy(times, 'date')
    .slice(0, MOST_TRIGGERS)
    .map(({at, date}) => ({
      at,
      date,
      due: perDate[date] ?? 0,
      overdue: sumBy(dates, (each) => (each < date ? perDate[each] : 0)),
    }));
}

/** One entry for each time at which a booking is about to start. Bookings that clash share it. */
export const bookingRings = (states, account, now) =>
  uniqBy(
    states
      .filter(({time}) => time)
      .map((state) => ({at: ringsAt(state, account), time: state.time}))
      .filter(({at}) => at > now),
    'at',
  );

/** The soonest of all the app's triggers: none past, none twice, within the cap. */
export const triggerPlan = (triggers, now) =>
  uniqBy(
    sortBy(
      triggers.filter(({at}) => at > now),
      ['at', 'id'],
    ),
    'id',
  ).slice(0, MOST_TRIGGERS);
