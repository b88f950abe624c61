import {z} from 'zod';
import {oneOf, optional, text} from '../fields.js';
import {DATE_ORDERS} from './dates.js';
import {CODE_PAGES} from './encodings.js';
import {COLUMN_FIELDS} from './headings.js';

const flag = optional(
  oneOf(['true', 'false']).transform((value) => value === 'true'),
);

const columns = text(4000)
  .transform((list) => list.split(',').map((field) => field.trim() || null))
  .refine(
    (fields) =>
      fields.every((field) => !field || COLUMN_FIELDS.includes(field)),
    `Name each column as one of ${COLUMN_FIELDS.join(', ')}, or leave its place empty.`,
  );

export const importQuery = z.object({
  preview: flag,
  dates: optional(oneOf(DATE_ORDERS)),
  encoding: optional(oneOf(CODE_PAGES)),
  columns: optional(columns),
  headings: flag,
  sheet: optional(z.string().max(100)),
});

/** Rows pasted from a spreadsheet. A file comes as multipart instead. */
export const pastedRows = z.object({
  rows: z.string('Paste the rows as text.').optional(),
});
