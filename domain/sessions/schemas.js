import {z} from 'zod';
import {
  calendarDate,
  decimal,
  instant,
  optional,
  painScore,
  reference,
  requiredText,
  text,
  wholeNumber,
  yesOrNo,
} from '../fields.js';

const MOST_BOUTS = 12;
const DAYS_AT_ONCE = 7;

const bout = optional(wholeNumber(1, MOST_BOUTS)).transform(
  (value) => value ?? 1,
);

/** Posted again, a missing field keeps its value and a null clears it. */
export const sessionSchema = z.object({
  planItemId: reference,
  date: calendarDate,
  bout,
  done: yesOrNo,
  setsDone: optional(wholeNumber(0, 1000)),
  repsDone: optional(wholeNumber(0, 1000)),
  painBefore: optional(painScore),
  painAfter: optional(painScore),
  comment: optional(text()),
});

const paperDay = z.object({
  date: calendarDate,
  bouts: z.array(
    sessionSchema.pick({planItemId: true, bout: true, done: true}),
  ),
});

export const paperDaysSchema = z.object({
  paperDays: z
    .array(paperDay, 'Give a list of days.')
    .max(DAYS_AT_ONCE, `Enter at most ${DAYS_AT_ONCE} days at once.`),
});

/** `comments` are those that the therapist saw, by default all that are unread. */
export const seenCommentsSchema = z.object({
  comments: optional(z.array(z.object({id: reference, comment: text()}))),
});

// Far wider than a plan's limits, since a faulty device is what must be heard of.
export const deviceRunSchema = z.object({
  deviceSerial: requiredText(),
  startedAt: instant,
  minutes: decimal(0, 100_000),
  peakMa: decimal(0, 100_000),
  aborted: yesOrNo.default(false),
});

const feedback = z.object({
  feedback: text()
    .nullable()
    .transform((value) => value || null),
});

/** Blank feedback withdraws it. `base` is the text that the edit started from. */
export const feedbackSchema = feedback.extend({base: feedback.optional()});

/** `reading` and `occurrence` are those that the therapist saw, by default the latest. */
export const acknowledgementSchema = z.object({
  note: optional(text()),
  reading: optional(decimal(0, Number.MAX_SAFE_INTEGER)),
  occurrence: wholeNumber(1, 1_000_000).optional(),
});
