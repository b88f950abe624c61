import moment from 'moment';
import {z} from 'zod';
import {dateIn} from '../calendar.js';

const MONTH_MESSAGE = 'Enter a month as YYYY-MM.';

export const calendarMonth = z
  .string(MONTH_MESSAGE)
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, MONTH_MESSAGE);

export const monthIn = (timeZone, instant) =>
  dateIn(timeZone, instant).slice(0, 7);

export const addMonths = (month, count) =>
  moment.utc(month, 'YYYY-MM').add(count, 'months').format('YYYY-MM');

/** The `count` months that end with `last`, oldest first. */
export const monthsUpTo = (last, count) =>
  Array.from({length: count}, (_, index) => addMonths(last, index + 1 - count));
