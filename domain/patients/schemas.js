import {z} from 'zod';
import {
  calendarDate,
  oneOf,
  optional,
  requiredText,
  text,
  uploadedFile,
  uuid,
} from '../fields.js';

export const SEXES = ['female', 'male', 'other'];

const plainDigits = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s.\p{Pd}\p{Cf}/]/gu, '')
    .replace(/^00/, '+')
    .replace(/^(\+\d+)\(0\)/, '$1')
    .replace(/[()]/g, '')
    .replace(/^00/, '+');

// The number is only ever dialled, so a local one without a country code will do.
const contactNumber = text(40)
  .transform(plainDigits)
  .pipe(z.string().regex(/^\+?\d{4,15}$/, 'Enter a phone number in digits.'));

const textOrNothing = z.preprocess((value) => value ?? '', text()).optional();

const profile = z.object({
  name: requiredText(),
  sex: optional(oneOf(SEXES)),
  birthDate: optional(calendarDate),
  phone: optional(contactNumber),
  site: optional(text(200)),
  diagnosis: textOrNothing,
  surgeryDate: optional(calendarDate),
  dischargeDate: optional(calendarDate),
  contraindications: textOrNothing,
  notes: textOrNothing,
});

export const PROFILE_FIELDS = Object.keys(profile.shape);

export const BLANK_PROFILE = Object.freeze({
  name: '',
  sex: null,
  birthDate: null,
  phone: null,
  site: null,
  diagnosis: '',
  surgeryDate: null,
  dischargeDate: null,
  contraindications: '',
  notes: '',
});

export const profileSchema = profile;

const onPaper = z.boolean('Use true or false.').optional();

export const newPatientSchema = profile.extend({id: uuid.optional(), onPaper});

/** `base` holds the values that the editor started from. */
export const patientEditSchema = profile
  .partial()
  .extend({onPaper, base: profile.partial().optional()});

/** A surgery or a hospital discharge may be planned; a birth may not. */
export const profileDateErrors = ({birthDate}, today) =>
  birthDate > today
    ? {birthDate: 'A date of birth cannot be in the future.'}
    : null;

export const pauseSchema = z
  .object({
    from: calendarDate,
    until: optional(calendarDate),
    replaces: optional(calendarDate),
  })
  .refine(({from, until}) => !until || until >= from, {
    path: ['until'],
    message: 'The last day cannot be before the first.',
  });

export const dischargeSchema = z.object({
  reason: optional(text()),
  keepFollowUp: z.boolean('Use true or false.').optional(),
});

export const reviewSchema = z.object({reviewedContraindications: text()});

export const MOST_PHOTOS = 200;

export const attachmentSchema = z.object({
  id: uuid.optional(),
  url: uploadedFile,
});
