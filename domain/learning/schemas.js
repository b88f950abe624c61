import {z} from 'zod';
import {
  calendarDate,
  decimal,
  oneOf,
  optional,
  requiredText,
  text,
  uploadedFile,
  uuid,
  wholeNumber,
} from '../fields.js';

export const MOST_ENTRIES = 2000;
export const MOST_PHOTOS = 4;
const LONGEST_REFLECTION = 5000;

export const LEARNING_TYPES = [
  'course',
  'reading',
  'supervision',
  'teaching',
  'work',
  'other',
];

const reflection = text(LONGEST_REFLECTION);

export const entrySchema = z.object({
  title: requiredText(),
  date: calendarDate,
  hours: decimal(0.1, 1000),
  type: oneOf(LEARNING_TYPES),
  provider: text(200),
  reflection,
});

export const ENTRY_DEFAULTS = {type: 'course', provider: '', reflection: ''};

export const ENTRY_FIELDS = Object.keys(entrySchema.shape);

export const newEntrySchema = entrySchema
  .partial({type: true, provider: true, reflection: true})
  .extend({id: uuid.optional()});

/** `base` holds the values that the editor started from. */
const asEdit = (schema) =>
  schema.partial().extend({base: schema.partial().optional()});

export const entryEditSchema = asEdit(entrySchema);

export const entryDateErrors = ({date}, today) =>
  date > today ? {date: 'Record learning once it has taken place.'} : null;

export const reflectionSchema = z.object({reflection});

export const reflectionEditSchema = asEdit(reflectionSchema);

export const photoSchema = z.object({id: uuid.optional(), url: uploadedFile});

const year = wholeNumber(1900, 2199);

export const targetSchema = z.object({year, hours: optional(decimal(1, 1000))});

const inOrder = [
  ({from, to}) => !from || !to || from <= to,
  {path: ['to'], error: 'Choose a date on or after the first.'},
];

const choice = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

export const printSchema = z
  .object({
    from: calendarDate,
    to: calendarDate,
    reflections: choice,
    photos: choice,
  })
  .refine(...inOrder);

/** A year, or dates. With neither it is the therapist's present year. */
export const periodQuery = z
  .object({
    year: optional(year),
    from: optional(calendarDate),
    to: optional(calendarDate),
  })
  .refine(...inOrder)
  .refine((period) => !period.year || !(period.from || period.to), {
    path: ['year'],
    error: 'Give a year or dates, not both.',
  });

// Reflections are private, so a page for someone else holds them only when asked.
export const exportQuery = periodQuery.safeExtend({
  reflections: choice.default(false),
  photos: choice.default(true),
});
