import {z} from 'zod';
import {withPlainDigits} from '../digits.js';
import {decimal, oneOf, optional, requiredText, text} from '../fields.js';
import {catalogued, GRADE_UNIT, rangeOf, seriesKey} from './catalogue.js';

export const MOST_MEASUREMENTS = 20;
export const SIDES = ['left', 'right'];

const LARGEST = 100_000;
const SIGNED_GRADE = /^([0-4]\+|[1-5]-)$/;

const measureFields = {
  name: requiredText(60),
  unit: text(20),
  /** For a measure that is not in the catalogue. */
  better: optional(oneOf(['higher', 'lower'])),
};

const side = optional(oneOf([...SIDES, 'both']));
const NO_MEASURE = 'Give the measure a name and a unit.';

export const ownMeasureSchema = z.object(
  {...measureFields, isSided: z.boolean().optional()},
  NO_MEASURE,
);

export const measureSchema = z.object({...measureFields, side}, NO_MEASURE);

/** What was typed as a measure's value: `{value}`, or `{problem}` with the reason. */
export function readValue(typed, measure) {
  const known = catalogued(measure);
  const isGrade = measure.unit === GRADE_UNIT;
  const grade =
    typeof typed === 'string' &&
    withPlainDigits(typed).replace(/[−–]/, '-').replace(/\s/g, '');
  if ((isGrade || !known) && SIGNED_GRADE.test(grade)) return {value: grade};

  const {min, max} = rangeOf(measure);
  const {data, error} = decimal(min ?? -LARGEST, max ?? LARGEST).safeParse(
    typeof typed === 'string' ? typed.replace(/^\s*[−–]/, '-') : typed,
  );
  if (!error) return {value: data};
  const {message} = error.issues[0];
  if (isGrade) return {problem: 'Enter a grade from 0 to 5, such as 4 or 4+.'};
  return {
    problem: message.includes(LARGEST)
      ? 'Enter a number of at most five digits.'
      : message,
  };
}

export const typedValue = z.union([z.number(), text(20)], 'Enter a number.');

const measurement = z
  .object(
    {...measureFields, side, value: typedValue},
    'Give the measurement a name, a value and a unit.',
  )
  .transform(({name, unit, value: typed, ...rest}, context) => {
    const {value, problem} = readValue(typed, {name, unit});
    if (problem) {
      context.addIssue({code: 'custom', path: ['value'], message: problem});
    }
    return {
      name,
      value,
      unit,
      ...(rest.side && {side: rest.side}),
      ...(rest.better && {better: rest.better}),
    };
  });

function refuseRepeats(measurements, context) {
  const keys = measurements.map(seriesKey);
  keys.forEach((key, index) => {
    if (keys.indexOf(key) === index) return;
    context.addIssue({
      code: 'custom',
      path: [index, 'name'],
      message: 'This measure is in the note already.',
    });
  });
}

// The length is checked first, so that a huge list is refused without being read.
export const measurementsSchema = z
  .array(z.unknown(), 'Give a list of measurements.')
  .max(
    MOST_MEASUREMENTS,
    `A note holds at most ${MOST_MEASUREMENTS} measurements.`,
  )
  .pipe(
    z.array(measurement).superRefine(refuseRepeats, {
      when: ({issues}) => issues.length === 0,
    }),
  );
