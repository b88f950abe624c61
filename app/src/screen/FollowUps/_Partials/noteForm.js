// What the form holds, and how it becomes a follow-up.
import {toNestErrors} from '@hookform/resolvers';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {fieldErrors} from '#domain/fields.js';
import {
  amendmentSchema,
  followUpSchema,
  NOTE_FIELDS,
  noteProblems,
} from '#domain/follow-ups/schemas.js';

const NO_MEASUREMENT = {name: '', value: '', unit: ''};

/** `usual` is what was last measured for this patient, so only its value needs typing. */
export const blankNote = ({today, channel, usual}) => ({
  date: today,
  channel,
  outcome: 'reached',
  findings: '',
  nextDate: null,
  painScore: null,
  measurement: {...NO_MEASUREMENT, ...pick(usual, ['name', 'unit'])},
});

export const noteToCorrect = (followUp, reason) => ({
  ...pick(followUp, NOTE_FIELDS),
  measurement: followUp.measurement ?? NO_MEASUREMENT,
  reason: reason ?? '',
});

export function withoutBlanks(values, usual) {
  if (values.outcome !== 'reached')
    return {...values, painScore: null, measurement: null};
  const {name, value} = values.measurement;
  const isUnmeasured =
    !String(value).trim() && (!name.trim() || name === usual?.name);
  return isUnmeasured ? {...values, measurement: null} : values;
}

const schema = followUpSchema.extend({reason: amendmentSchema.shape.reason});

/** The form's resolver. It names every bad field at once, as the server's rules have them. */
export function noteResolver(values, {today, usual}, options) {
  const {data, error} = schema.safeParse(withoutBlanks(values, usual));
  const problems = {
    ...noteProblems(values, today),
    ...(error && fieldErrors(error)),
  };
  const errors = mapValues(problems, (message) => ({type: 'invalid', message}));
  return {values: data ?? {}, errors: toNestErrors(errors, options)};
}
