import {z} from 'zod';
import {withPlainDigits} from '../digits.js';
import {
  FIELDS_OF_PRACTICE,
  money,
  oneOf,
  optional,
  requiredText,
  text,
  timeOfDay,
  timeZone,
  uploadedFile,
  yesOrNo,
} from '../fields.js';

export const MOST_SITES = 3;
export const SHORTEST_PASSWORD = 10;
export const CODE_LENGTH = 6;
export const NOTIFICATION_TOPICS = [
  'followUps',
  'alerts',
  'consultations',
  'activities',
];

export const email = requiredText(254)
  .toLowerCase()
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an e-mail address, such as name@example.org.',
    }),
  );

// Never trimmed: a space is as good a character as any.
const typedPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(1000, 'Use at most 1000 characters.');

export const newPassword = typedPassword.refine(
  (value) => [...value].length >= SHORTEST_PASSWORD,
  `Use at least ${SHORTEST_PASSWORD} characters.`,
);

const phone = requiredText(40);

const code = text(40)
  .transform((value) => withPlainDigits(value).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, `Enter the ${CODE_LENGTH} digits.`));

const deviceKey = optional(
  text(200).pipe(z.string().min(20, 'Use at least 20 random characters.')),
);

const device = {
  role: oneOf(['therapist', 'patient']).optional(),
  timeZone: timeZone.optional(),
  deviceName: optional(text(100)),
  deviceKey,
};

// Whether an account has a password is for the server to know.
const passwordIfAny = z
  .string('Enter your password.')
  .max(1000, 'Use at most 1000 characters.')
  .optional();

export const registration = z.object({email, password: newPassword, ...device});
export const signIn = z.object({email, password: typedPassword, ...device});
export const codeRequest = z.object({phone});
export const codeSignIn = z.object({
  phone,
  code,
  password: passwordIfAny,
  ...device,
});
export const resetRequest = z.object({email});
export const passwordReset = z.object({
  email,
  code,
  password: newPassword,
  deviceKey,
});

export const passwordChange = z.object({
  currentPassword: passwordIfAny,
  password: newPassword,
});

export const withPassword = z.object({password: passwordIfAny});
export const emailChange = withPassword.extend({email});
export const phoneChange = withPassword.extend({phone});
export const emailConfirmation = z.object({email, code});
export const phoneConfirmation = z.object({phone, code});
export const deletion = withPassword.extend({code: optional(code)});

export const preferences = z
  .object({
    timeZone,
    reminderTime: timeOfDay,
    consultationFee: money,
    contactLine: optional(text(200)),
    notifications: z.partialRecord(z.enum(NOTIFICATION_TOPICS), yesOrNo),
  })
  .partial();

const distinct = (values) => [...new Set(values.filter(Boolean))];

export const credentials = z.object({
  name: requiredText(),
  title: requiredText(),
  specialties: z
    .array(oneOf(FIELDS_OF_PRACTICE), 'Choose at least one specialty.')
    .min(1, 'Choose at least one specialty.')
    .transform(distinct),
  sites: z
    .array(text(200), 'List your sites of practice.')
    .transform(distinct)
    .refine(
      (sites) => sites.length <= MOST_SITES,
      `List at most ${MOST_SITES} sites.`,
    ),
  licenceNo: requiredText(),
  licencePhotoUrl: uploadedFile,
});

const REVIEWED = ['name', 'licenceNo', 'licencePhotoUrl'];

export const needsNewReview = (before, after) =>
  REVIEWED.some((field) => after[field] !== before[field]);

export const THERAPIST_STATUSES = ['pending', 'verified', 'rejected'];

export const review = z.object({
  status: oneOf(THERAPIST_STATUSES),
  reason: optional(text()),
});
