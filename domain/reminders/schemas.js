import {z} from 'zod';
import {addMinutes} from '../calendar.js';
import {
  calendarDate,
  instant,
  optional,
  requiredText,
  timeOfDay,
  uuid,
  weekdays,
} from '../fields.js';
import {nextOccurrence} from './repeats.js';

export const LONGEST_REMINDER = 1000;
export const MOST_STOCK_TEXTS = 8;

// A time that passed while the text was being typed means "now".
const GRACE_MINUTES = 5;

export const reminderText = requiredText(LONGEST_REMINDER);

export const repeatSchema = z.object(
  {
    days: weekdays.refine(
      (days) => days.length > 0,
      'Choose at least one day.',
    ),
    time: timeOfDay,
    until: calendarDate,
  },
  'Give the repeat its days, a time and a last date.',
);

export const reminderSchema = z
  .object({
    id: uuid.optional(),
    text: reminderText,
    dueAt: optional(instant),
    repeat: optional(repeatSchema),
  })
  .refine(({dueAt, repeat}) => !(dueAt && repeat), {
    path: ['repeat'],
    message: 'Choose either one time or a repeat.',
  });

/** What is wrong with a reminder's timing at `now`, as a sentence for each field. */
export function reminderProblems({dueAt, repeat}, timeZone, now) {
  if (dueAt && dueAt < addMinutes(now, -GRACE_MINUTES)) {
    return {dueAt: 'That time has passed. Choose a later one.'};
  }
  if (repeat && !nextOccurrence(repeat, timeZone, now)) {
    return {
      'repeat.until':
        'None of the chosen days comes by then. Choose a later date.',
    };
  }
  return {};
}

/** The nudge's text, or null to switch it off. */
export const nudgeSchema = z.object({text: reminderText.nullable()});

export const stockTextsSchema = z.object({
  texts: z
    .array(reminderText, 'Give a list of texts.')
    .max(MOST_STOCK_TEXTS, `Keep at most ${MOST_STOCK_TEXTS} texts.`),
});
