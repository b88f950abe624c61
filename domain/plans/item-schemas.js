// A draft takes any number and any gap, so that work is never refused halfway.
// Publishing checks the same fields against the limits.
import mapValues from 'lodash/mapValues.js';
import {z} from 'zod';
import {
  decimal,
  httpsAddress,
  oneOf,
  optional,
  reference,
  requiredText,
  text,
  uploadedFile,
  uuid,
  wholeNumber,
} from '../fields.js';
import {DOSE, DOSE_RULES, isGiven} from './dose.js';
import {
  EVERY_DAY,
  LONGEST_NAME,
  MOST_ELECTRODES,
  MOST_PHASES,
  SIDES,
  TEMPLATE_SIDES,
} from './limits.js';

const LARGEST_DRAFT_NUMBER = 1_000_000_000;

/** Empty, missing and null all become one value, so that equal drafts compare equal. */
export const orElse = (schema, empty) =>
  optional(schema).transform((value) => value ?? empty);
export const orNull = (schema) => orElse(schema, null);

export const anyNumber = decimal(-LARGEST_DRAFT_NUMBER, LARGEST_DRAFT_NUMBER);
export const draftName = orElse(text(LONGEST_NAME), '');

const setOfNumbers = (most, message) =>
  z
    .array(anyNumber, message)
    .max(most, 'Choose each one once.')
    .transform((numbers) => [...new Set(numbers)].sort((a, b) => a - b));

const draftDays = orElse(
  setOfNumbers(EVERY_DAY.length, 'Choose days of the week.'),
  [],
);

const electrode = z.object(
  {view: oneOf(['front', 'back']), x: decimal(0, 1), y: decimal(0, 1)},
  'Send an electrode as {view, x, y}.',
);

const video = text().refine(
  (value) =>
    [uploadedFile, httpsAddress].some((kind) => kind.safeParse(value).success),
  'Upload a video, or use an address that starts with https.',
);

function valueOf({range, isDecimal, choices}, isChecked) {
  if (choices) return oneOf(choices);
  if (!range) return text(LONGEST_NAME);
  if (!isChecked) return anyNumber;
  return (isDecimal ? decimal : wholeNumber)(...range);
}

/** The fields of one type's dose, as publishing checks them or as a draft holds them. */
const doseFields = (type, {isChecked}) =>
  mapValues(DOSE[type], (field) =>
    isChecked && field.isRequired
      ? valueOf(field, isChecked)
      : orElse(valueOf(field, isChecked), field.unlessGiven ?? null),
  );

const draftItem = (type, ownFields) =>
  z.object({
    id: uuid.optional(),
    type: z.literal(type),
    lineage: orNull(uuid),
    name: draftName,
    phases: orNull(setOfNumbers(MOST_PHASES, 'Send a list of phase indexes.')),
    ...doseFields(type, {isChecked: false}),
    days: draftDays,
    side: orNull(oneOf([...SIDES, ...TEMPLATE_SIDES])),
    instructions: orNull(text()),
    ...ownFields,
  });

const DRAFT_ITEMS = {
  exercise: draftItem('exercise', {
    exerciseId: orNull(reference),
    photoUrl: orNull(uploadedFile),
    videoUrl: orNull(text()),
  }),
  electro: draftItem('electro', {
    placement: orNull(text()),
    electrodes: orElse(
      z
        .array(electrode, 'Send a list of electrodes.')
        .max(MOST_ELECTRODES, `Place at most ${MOST_ELECTRODES} electrodes.`),
      [],
    ),
  }),
};

function checkedItem(type, ownFields) {
  const fields = DRAFT_ITEMS[type].extend({
    name: requiredText(LONGEST_NAME),
    ...doseFields(type, {isChecked: true}),
    days: draftDays
      .refine((days) => days.length > 0, 'Choose at least one day.')
      .refine(
        (days) => days.every((day) => EVERY_DAY.includes(day)),
        'Use days from 1 (Monday) to 7 (Sunday).',
      ),
    side: orNull(z.enum(SIDES, 'Choose left, right or both.')),
    ...ownFields,
  });
  // `when` runs a rule even if another field is wrong, so all are named at once.
  return DOSE_RULES[type].reduce(
    (schema, {field, message, isBroken}) =>
      schema.refine((item) => !isBroken(item), {
        path: [field],
        message,
        when: () => true,
      }),
    fields,
  );
}

const TYPED_RANGE = /^\s*(\d+)\s*[-–—]\s*(\d+)\s*$/;

/** Reps may be typed as a range, such as 8–12. */
function withRangeSplit(item) {
  const range = typeof item.reps === 'string' && TYPED_RANGE.exec(item.reps);
  return range && !isGiven(item.repsMax)
    ? {...item, reps: range[1], repsMax: range[2]}
    : {...item};
}

/** A value left over from another choice, such as NMES's cycle on TENS, is dropped. */
function withoutLeftovers(item) {
  if (!Object.keys(DOSE).includes(item?.type)) return item;
  const kept = withRangeSplit(item);
  for (const [field, {appliesTo}] of Object.entries(DOSE[item.type])) {
    if (appliesTo && !appliesTo(item)) kept[field] = null;
  }
  return kept;
}

const eitherType = (types) =>
  z.preprocess(
    withoutLeftovers,
    z.discriminatedUnion('type', types, 'Choose one of: exercise, electro.'),
  );

export const itemDraft = eitherType(Object.values(DRAFT_ITEMS));

export const publishableItem = eitherType([
  checkedItem('exercise', {videoUrl: orNull(video)}),
  checkedItem('electro'),
]);

export const ITEM_FIELDS = mapValues(DRAFT_ITEMS, ({shape}) =>
  Object.keys(shape),
);

const BLANK_ITEMS = mapValues(DRAFT_ITEMS, (schema, type) =>
  schema.parse({type}),
);

/** An item with every field of today, whichever release stored it. */
export const wholeItem = (stored) => ({...BLANK_ITEMS[stored.type], ...stored});
