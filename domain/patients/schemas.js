import {z} from 'zod';
import {
  calendarDate,
  oneOf,
  optional,
  requiredText,
  text,
  uploadedFile,
  uuid,
  yesOrNo,
} from '../fields.js';
import {readPhone} from './phone.js';

export const SEXES = ['female', 'male', 'other'];

const contactNumber = text(60).transform((typed, context) => {
  const {phone, problem} = readPhone(typed);
  if (problem) context.addIssue({code: 'custom', message: problem});
  return phone;
});

const textOrNothing = z.preprocess((value) => value ?? '', text()).optional();

const profile = z.object({
  name: requiredText(),
  sex: optional(oneOf(SEXES)),
  birthDate: optional(calendarDate),
  phone: optional(contactNumber),
  contactName: optional(text(200)),
  contactPhone: optional(contactNumber),
  hospitalNumber: optional(text(60)),
  referrer: optional(text(200)),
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
  contactName: null,
  contactPhone: null,
  hospitalNumber: null,
  referrer: null,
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

/**
 * What is wrong with the dates that `changes` touches. A surgery or a hospital
 * discharge may be planned, but not come before the birth.
 */
export function profileDateErrors(changes, today, stored = {}) {
  const {birthDate, ...dates} = {...stored, ...changes};
  if (changes.birthDate > today) {
    return {birthDate: 'A date of birth cannot be in the future.'};
  }
  const errors = ['surgeryDate', 'dischargeDate']
    .filter((field) => birthDate && dates[field] && dates[field] < birthDate)
    .filter((field) => field in changes || 'birthDate' in changes)
    .map((field) =>
      field in changes
        ? [field, 'This cannot be before the date of birth.']
        : [
            'birthDate',
            'This cannot be after the surgery or the hospital stay.',
          ],
    );
  return errors.length > 0 ? Object.fromEntries(errors) : null;
}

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

const SAYS_DECEASED = /^(deceased|died)\b/i;

export const dischargeSchema = z.object({
  reason: optional(text()),
  keepFollowUp: yesOrNo.optional(),
  deceased: yesOrNo.optional(),
});

export const isDeath = ({deceased, reason}) =>
  Boolean(deceased) || SAYS_DECEASED.test(reason?.trim() ?? '');

export const deceasedSchema = z.object({deceased: yesOrNo});

export const reviewSchema = z.object({reviewedContraindications: text()});

export const MOST_PHOTOS = 200;

export const attachmentSchema = z.object({
  id: uuid.optional(),
  url: uploadedFile,
});
