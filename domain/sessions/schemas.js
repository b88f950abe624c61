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

/** Posted again, a missing field keeps its value and a null clears it. */
export const sessionSchema = z.object({
  planItemId: reference,
  date: calendarDate,
  done: yesOrNo,
  setsDone: optional(wholeNumber(0, 1000)),
  repsDone: optional(wholeNumber(0, 1000)),
  painBefore: optional(painScore),
  painAfter: optional(painScore),
  comment: optional(text()),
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

/** `reading` is the peak or score that the therapist saw, by default the latest. */
export const acknowledgementSchema = z.object({
  note: optional(text()),
  reading: optional(decimal(0, 100_000)),
});
