import {z} from 'zod';
import {
  FIELDS_OF_PRACTICE,
  calendarDate,
  decimal,
  httpsAddress,
  instant,
  oneOf,
  optional,
  reference,
  requiredText,
  text,
  timeZone,
  uploadedFile,
  wholeNumber,
  yesOrNo,
} from '../fields.js';
import {LONGEST_DAYS, earliestStartUnended} from './timing.js';

export const LARGEST_CAPACITY = 10_000;

/** Text that may be left out or cleared, and is then empty. */
const blankable = (longest) =>
  text(longest)
    .nullable()
    .transform((value) => value ?? '')
    .optional();

const shape = {
  title: requiredText(),
  description: blankable(),
  objectives: blankable(2000),
  organiser: blankable(200),
  contact: blankable(200),
  cost: blankable(200),
  accreditationNo: blankable(100),
  field: oneOf(FIELDS_OF_PRACTICE).optional(),
  hostId: optional(reference),
  coverUrl: optional(uploadedFile),
  location: blankable(200),
  address: blankable(500),
  online: yesOrNo.optional(),
  joinUrl: optional(httpsAddress),
  startsAt: instant,
  endsAt: instant,
  timeZone,
  signUpClosesAt: optional(instant),
  hours: optional(decimal(0, 1000)),
  capacity: wholeNumber(1, LARGEST_CAPACITY),
};

export const newActivity = z.object(shape);

export const activityChanges = z.object(shape).partial();

export const ACTIVITY_DEFAULTS = {
  description: '',
  objectives: '',
  organiser: '',
  contact: '',
  cost: '',
  accreditationNo: '',
  field: 'other',
  hostId: null,
  coverUrl: null,
  location: '',
  address: '',
  online: false,
  joinUrl: null,
  signUpClosesAt: null,
  hours: null,
};

/** Faults between fields, by field. An edit is checked as the whole it leads to. */
export function activityFaults(activity) {
  const {startsAt, endsAt, signUpClosesAt, online, location} = activity;
  const faults = {};
  if (endsAt <= startsAt) {
    faults.endsAt = 'The end must be after the start.';
  } else if (startsAt < earliestStartUnended(endsAt)) {
    faults.endsAt = `An activity lasts at most ${LONGEST_DAYS} days.`;
  }
  if (signUpClosesAt && signUpClosesAt > startsAt) {
    faults.signUpClosesAt = 'Sign-up must close by the start.';
  }
  if (!online && !location) {
    faults.location = 'Name the place, or make the activity online.';
  }
  return faults;
}

export const cancellation = z.object({reason: optional(text(1000))});

export const signUpSchema = z.object({note: blankable(500)});

export const seenReminder = z.object({at: instant});

export const seenActivities = z.object({
  activityIds: z
    .array(reference, 'List the activities.')
    .min(1, 'List the activities.')
    .max(500, 'List at most 500 activities.'),
});

export const attendanceMarks = z.object({
  marks: z
    .array(z.object({therapistId: reference, attended: yesOrNo.nullable()}), {
      error: 'List the therapists to mark.',
    })
    .max(LARGEST_CAPACITY, `Mark at most ${LARGEST_CAPACITY} therapists.`),
});

const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

export const activityFilter = z
  .object({
    q: optional(text(200)),
    field: optional(oneOf(FIELDS_OF_PRACTICE)),
    hostId: optional(reference),
    online: optional(queryFlag),
    seatsFree: optional(queryFlag),
    from: optional(calendarDate),
    to: optional(calendarDate),
    // The zone of `from` and `to`, where it is not the account's.
    timeZone: optional(timeZone),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose a date on or after the first.',
  });
