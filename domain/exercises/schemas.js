import {z} from 'zod';
import {
  httpsAddress,
  oneOf,
  optional,
  requiredText,
  text,
  uploadedFile,
  weekdays,
  wholeNumber,
  yesOrNo,
} from '../fields.js';
import {DOSE} from '../plans/dose.js';
import {SIDES} from '../plans/limits.js';
import {REGIONS} from './catalogue/index.js';

export const MOST_OWN_EXERCISES = 1000;

const orNull = (schema) => optional(schema).transform((value) => value ?? null);
const amount = (field) => orNull(wholeNumber(...DOSE.exercise[field].range));

const dose = {
  sets: amount('sets'),
  reps: amount('reps'),
  holdSec: amount('holdSec'),
  minutes: amount('minutes'),
};

const video = text().refine(
  (value) =>
    [uploadedFile, httpsAddress].some((kind) => kind.safeParse(value).success),
  'Upload a video, or use an address that starts with https.',
);

/** Its dose is the usual one, which the picker offers when none is typed. */
export const ownExercise = z
  .object({
    name: requiredText(),
    region: orNull(oneOf(REGIONS)),
    isSided: yesOrNo.default(true),
    equipment: orNull(text(200)),
    instructions: orNull(text()),
    photoUrl: orNull(uploadedFile),
    videoUrl: orNull(video),
    ...dose,
  })
  .refine(({reps, minutes}) => reps === null || minutes === null, {
    path: ['minutes'],
    message: 'Give reps or a duration, not both.',
  });

/** What the picker sets once for every ticked exercise. */
export const doseForAll = z.object({
  ...dose,
  side: orNull(oneOf(SIDES)),
  timesPerDay: amount('timesPerDay'),
  days: weekdays.refine((days) => days.length > 0, 'Choose at least one day.'),
});
