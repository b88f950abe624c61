// What the form holds, and how it becomes a follow-up.
// `next` is null to leave the booking alone, `{choice}` for a quick date, which follows
// the note's date, or `{nextDate, …details}`. `measurements` holds only rows typed in.
import {toNestErrors} from '@hookform/resolvers';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {fieldErrors} from '#domain/fields.js';
import {quickDate} from '#domain/follow-ups/quick-dates.js';
import {
  amendmentSchema,
  followUpSchema,
  noteProblems,
} from '#domain/follow-ups/schemas.js';

export const NO_NEXT = {nextDate: null};

export const blankNote = ({today, channel}) => ({
  date: today,
  channel,
  outcome: 'reached',
  findings: '',
  painScore: null,
  measurements: [],
  next: null,
});

/** `refused` is the body of an edit that the server did not take. */
export const noteToCorrect = (followUp, refused) => ({
  ...pick(followUp, [
    'date',
    'channel',
    'outcome',
    'findings',
    'painScore',
    'measurements',
  ]),
  next:
    followUp.nextDate || refused?.nextDate === null
      ? {nextDate: followUp.nextDate, ...refused?.booking}
      : null,
  reason: refused?.reason ?? '',
});

/** The `nextDate` and `booking` of a note dated `date`. */
export function nextOf(next, date, quickDates) {
  if (!next) return {};
  const {choice, nextDate, ...details} = next;
  if (choice) {
    return {
      nextDate: quickDate(choice, {from: date, ...quickDates}) ?? undefined,
    };
  }
  return {nextDate, ...(Object.keys(details).length > 0 && {booking: details})};
}

const isFilled = ({value}) => String(value ?? '').trim() !== '';

export function noteOf({next, measurements, ...values}, {today, quickDates}) {
  const isReached = values.outcome === 'reached';
  return {
    ...values,
    ...nextOf(next, values.date || today, quickDates),
    painScore: isReached ? values.painScore : null,
    measurements: isReached ? measurements.filter(isFilled) : [],
  };
}

const schema = followUpSchema.extend({reason: amendmentSchema.shape.reason});

/** A note's field as the form names it. Rows left empty shift the numbering. */
function formPath(path, values) {
  const [field, index] = path.split('.');
  if (field === 'nextDate' || field === 'booking') return 'next';
  if (field !== 'measurements' || !index) return path;
  const row = values.measurements.filter(isFilled)[index];
  return `measurements.${values.measurements.indexOf(row)}.value`;
}

/** The form's resolver. It names every bad field at once, as the server's rules have them. */
export function noteResolver(values, context, options) {
  const note = noteOf(values, context);
  const {data, error} = schema.safeParse(note);
  const problems = mapKeys(
    {...noteProblems(note, context.today), ...(error && fieldErrors(error))},
    (_message, path) => formPath(path, values),
  );
  const errors = mapValues(problems, (message) => ({type: 'invalid', message}));
  return {values: data ?? {}, errors: toNestErrors(errors, options)};
}
