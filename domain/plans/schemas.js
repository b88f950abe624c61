// A draft takes any number and any gap, so that work is never refused halfway.
// Publishing checks the same fields against the limits.
import {z} from 'zod';
import {
  calendarDate,
  decimal,
  httpsAddress,
  money,
  oneOf,
  optional,
  requiredText,
  text,
  uploadedFile,
  uuid,
  wholeNumber,
} from '../fields.js';
import {EVERY_DAY, MODES, MOST_ITEMS, RANGES, SIDES} from './limits.js';

const LONGEST_NAME = 200;
const LARGEST_DRAFT_NUMBER = 1_000_000_000;

/** Empty, missing and null all become null, so that equal drafts compare equal. */
export const orNull = (schema) =>
  optional(schema).transform((value) => value ?? null);
const orEmpty = (schema, empty) =>
  schema.nullish().transform((value) => value ?? empty);

const anyNumber = decimal(-LARGEST_DRAFT_NUMBER, LARGEST_DRAFT_NUMBER);
const draftNumber = orNull(anyNumber);
const draftName = orEmpty(text(LONGEST_NAME), '');
const draftDays = orEmpty(
  z
    .array(anyNumber, 'Choose days of the week.')
    .max(EVERY_DAY.length, 'Choose each day once.')
    .transform((days) => [...new Set(days)].sort()),
  [],
);

const video = text().refine(
  (value) =>
    [uploadedFile, httpsAddress].some((kind) => kind.safeParse(value).success),
  'Upload a video, or use an address that starts with https.',
);

const draftItemFields = {
  id: uuid.optional(),
  name: draftName,
  days: draftDays,
  side: orNull(oneOf(SIDES)),
  instructions: orNull(text()),
};

const draftExercise = z.object({
  ...draftItemFields,
  type: z.literal('exercise'),
  sets: draftNumber,
  reps: draftNumber,
  holdSec: draftNumber,
  videoUrl: orNull(text()),
});

const draftElectro = z.object({
  ...draftItemFields,
  type: z.literal('electro'),
  mode: orNull(oneOf(MODES)),
  freqHz: draftNumber,
  pulseUs: draftNumber,
  maxMa: draftNumber,
  minutes: draftNumber,
  placement: orNull(text()),
  onSec: draftNumber,
  offSec: draftNumber,
});

export const ITEM_FIELDS = {
  exercise: Object.keys(draftExercise.shape),
  electro: Object.keys(draftElectro.shape),
};

/** TENS has no contraction cycle, so one left over from NMES is dropped. */
const withoutIdleCycle = (item) =>
  item?.mode === 'TENS' ? {...item, onSec: null, offSec: null} : item;

const itemList = (exercise, electro) =>
  z
    .array(
      z.preprocess(
        withoutIdleCycle,
        z.discriminatedUnion(
          'type',
          [exercise, electro],
          'Choose one of: exercise, electro.',
        ),
      ),
      'Send a list of items.',
    )
    .max(MOST_ITEMS, `A plan holds at most ${MOST_ITEMS} items.`);

export const planDraft = z.object({
  title: draftName,
  startDate: orNull(calendarDate),
  weeks: draftNumber,
  fee: orNull(money),
  items: orEmpty(itemList(draftExercise, draftElectro), []),
});

export const DRAFT_FIELDS = Object.keys(planDraft.shape);

export const newPlan = planDraft.extend({id: uuid.optional()});

/** `base` is the draft that the editor started from. */
export const planEdit = planDraft.extend({
  base: planDraft
    .refine(
      ({items}) => items.every(({id}) => id),
      'Send the items of the base with their ids.',
    )
    .optional(),
});

/** `seen` is the draft as the therapist reviewed it. */
export const publishRequest = z.object({
  reviewedContraindications: optional(text()),
  seen: planDraft.optional(),
});

export const planTemplate = planDraft
  .pick({weeks: true, items: true})
  .extend({title: requiredText(LONGEST_NAME)});

const whole = (field) => wholeNumber(...RANGES[field]);

const checkedItemFields = {
  name: requiredText(LONGEST_NAME),
  days: draftDays
    .refine((days) => days.length > 0, 'Choose at least one day.')
    .refine(
      (days) => days.every((day) => EVERY_DAY.includes(day)),
      'Use days from 1 (Monday) to 7 (Sunday).',
    ),
};

const isGiven = (value) => value != null && value !== '';

// `when` runs the check even if another field is wrong, so all are named at once.
const needs = (field, partner) => [
  (item) => isGiven(item[field]) || !isGiven(item[partner]),
  {
    path: [field],
    message: 'Give both the on and the off seconds, or neither.',
    when: () => true,
  },
];

const checkedExercise = draftExercise.extend({
  ...checkedItemFields,
  sets: whole('sets'),
  reps: whole('reps'),
  holdSec: orNull(whole('holdSec')),
  videoUrl: orNull(video),
});

const checkedElectro = draftElectro
  .extend({
    ...checkedItemFields,
    mode: oneOf(MODES),
    freqHz: whole('freqHz'),
    pulseUs: whole('pulseUs'),
    maxMa: decimal(...RANGES.maxMa),
    minutes: whole('minutes'),
    onSec: orNull(whole('onSec')),
    offSec: orNull(whole('offSec')),
  })
  .refine(...needs('onSec', 'offSec'))
  .refine(...needs('offSec', 'onSec'));

export const publishablePlan = planDraft.extend({
  title: requiredText(LONGEST_NAME),
  startDate: calendarDate,
  weeks: whole('weeks'),
  items: itemList(checkedExercise, checkedElectro).min(
    1,
    'Add at least one exercise or electrotherapy item.',
  ),
});

/** Why the contraindications still need the "reviewed" tick, or null. */
export function reviewProblem(contraindications, reviewed) {
  const current = contraindications?.trim();
  if (!current || current === reviewed) return null;
  return reviewed
    ? 'The contraindications have changed. Review them again.'
    : 'Review the contraindications before publishing.';
}
