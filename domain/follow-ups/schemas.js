import {z} from 'zod';
import {
  calendarDate,
  decimal,
  instant,
  oneOf,
  optional,
  painScore,
  requiredText,
  text,
  uuid,
} from '../fields.js';

export const CHANNELS = ['phone', 'message', 'video', 'in-clinic'];
const OUTCOMES = ['reached', 'no-answer'];

const LONGEST_REASON = 500;

const measurement = z.object(
  {
    name: requiredText(60),
    value: decimal(-100_000, 100_000),
    unit: requiredText(20),
  },
  'Give the measurement a name, a value and a unit.',
);

const noteFields = {
  date: calendarDate,
  channel: oneOf(CHANNELS),
  outcome: oneOf(OUTCOMES),
  findings: text(),
  nextDate: optional(calendarDate),
  painScore: optional(painScore),
  measurement: optional(measurement),
};

/** What the therapist writes, as against what the server stamps on it. */
export const NOTE_FIELDS = Object.keys(noteFields);

export const followUpSchema = z.object({
  id: uuid.optional(),
  ...noteFields,
  outcome: noteFields.outcome.default('reached'),
  findings: noteFields.findings.default(''),
});

const reason = optional(text(LONGEST_REASON));

/** Only the fields that change, so that two phones' amendments merge. */
export const amendmentSchema = z.object(noteFields).partial().extend({reason});

export const enteredInErrorSchema = z.object({reason});

export const bookingSchema = z.object({
  nextDate: calendarDate.nullable(),
  base: optional(calendarDate),
});

export const snoozeSchema = z.object({until: instant});

/** The rules between a note's fields, as a sentence for each bad field. */
export function noteProblems(note, today) {
  const problems = {};
  if (note.date > today) {
    problems.date = 'A follow-up cannot be dated in the future.';
  }
  if (note.nextDate && note.nextDate <= note.date) {
    problems.nextDate = 'Choose a day after the date of this follow-up.';
  }
  if (note.outcome === 'reached' && !note.findings?.trim()) {
    problems.findings = 'Write what you found.';
  }
  return problems;
}
