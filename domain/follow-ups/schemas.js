import {z} from 'zod';
import {
  calendarDate,
  instant,
  oneOf,
  optional,
  painScore,
  requiredText,
  text,
  timeOfDay,
  uuid,
  weekdays,
  yesOrNo,
} from '../fields.js';
import {measurementsSchema, ownMeasureSchema} from '../measures/schemas.js';

export const CHANNELS = ['phone', 'message', 'video', 'in-clinic'];
const OUTCOMES = ['reached', 'no-answer'];

const LONGEST_REASON = 500;
export const LONGEST_PHRASE = 2000;
export const MOST_PHRASES = 20;
export const MOST_OWN_MEASURES = 50;

const noteFields = {
  date: calendarDate,
  channel: oneOf(CHANNELS),
  outcome: oneOf(OUTCOMES),
  findings: text(),
  nextDate: optional(calendarDate),
  painScore: optional(painScore),
  measurements: measurementsSchema.optional(),
};

/** What the therapist writes, as against what the server stamps on it. */
export const NOTE_FIELDS = Object.keys(noteFields);

// An unknown field is dropped, and this one must not be: it would lose a reading.
const measurement = z
  .null('Send measurements, a list, in place of measurement.')
  .optional();

/** When an edit that waited on a phone was made, so that it means on arrival what it meant then. */
const decidedAt = instant.optional();

export const bookingDetails = {
  time: optional(timeOfDay),
  channel: optional(oneOf(CHANNELS)),
  site: optional(text(200)),
  purpose: optional(text(200)),
  remindPatient: yesOrNo.optional(),
};

export const followUpSchema = z.object({
  id: uuid.optional(),
  ...noteFields,
  outcome: noteFields.outcome.default('reached'),
  findings: noteFields.findings.default(''),
  /** The details of the booking that `nextDate` makes. */
  booking: z.object(bookingDetails, 'Give the booking’s details.').optional(),
  measurement,
  decidedAt,
});

const reason = optional(text(LONGEST_REASON));

/** Only the fields that change, so that two phones' amendments merge. */
export const amendmentSchema = z
  .object(noteFields)
  .partial()
  .extend({reason, measurement, decidedAt});

export const NOTHING_AMENDED =
  'Nothing is changed yet. Correct the note, or add to its findings.';

export const enteredInErrorSchema = z.object({reason});

export const bookingSchema = z.object({
  nextDate: calendarDate.nullable(),
  ...bookingDetails,
  base: optional(calendarDate),
  decidedAt,
});

export const snoozeSchema = z.object({until: instant});

const listOf = (schema, most, what) =>
  z
    .array(z.unknown(), `Give a list of ${what}.`)
    .max(most, `Keep at most ${most} ${what}.`)
    .pipe(z.array(schema));

export const settingsFields = z.object({
  workDays: weekdays.refine(
    (days) => days.length > 0,
    'Choose at least one day.',
  ),
  phrases: listOf(requiredText(LONGEST_PHRASE), MOST_PHRASES, 'phrases'),
  measures: listOf(ownMeasureSchema, MOST_OWN_MEASURES, 'measures'),
});

export const settingsEditSchema = settingsFields
  .partial()
  .extend({base: settingsFields.partial().optional()});

/** The rules between a note's fields, as a sentence for each bad field. */
export function noteProblems(note, today) {
  const problems = {};
  if (note.date > today) {
    problems.date = 'A follow-up cannot be dated in the future.';
  }
  if (note.nextDate && note.nextDate <= note.date) {
    problems.nextDate = 'Choose a day after the date of this follow-up.';
  }
  if (note.booking && !note.nextDate) {
    problems.nextDate = 'Give the day of this booking.';
  }
  const isEmpty =
    !note.findings?.trim() &&
    note.painScore == null &&
    !note.measurements?.length;
  if (note.outcome === 'reached' && isEmpty) {
    problems.findings = 'Write what you found, or give pain or a measure.';
  }
  return problems;
}
