// What the form holds, and how it becomes a follow-up.
import pick from 'lodash/pick';
import {z} from 'zod';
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

export const noteToCorrect = (followUp) => ({
  ...pick(followUp, NOTE_FIELDS),
  measurement: followUp.measurement ?? NO_MEASUREMENT,
  reason: '',
});

function withoutBlanks(values, usual) {
  if (values.outcome !== 'reached')
    return {...values, painScore: null, measurement: null};
  const {name, value} = values.measurement;
  const isUnmeasured =
    !String(value).trim() && (!name.trim() || name === usual?.name);
  return isUnmeasured ? {...values, measurement: null} : values;
}

export const noteFormSchema = ({today, usual}) =>
  z.preprocess(
    (values) => withoutBlanks(values, usual),
    followUpSchema
      .extend({reason: amendmentSchema.shape.reason})
      .superRefine((note, context) => {
        for (const [field, message] of Object.entries(
          noteProblems(note, today),
        )) {
          context.addIssue({code: 'custom', path: [field], message});
        }
      }),
  );
