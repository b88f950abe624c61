// Names, units and ranges only: no instrument's wording. It has had no clinical review.
import {fold} from '../search.js';

export const GRADE_UNIT = '/5';

const entry = (group, isSided) => (name, unit, min, max, better) => ({
  name,
  unit,
  min,
  max,
  better,
  group,
  isSided,
});

// Wide enough for any joint, so that only a slip of the finger is refused. A deficit is negative.
const joint = (name, isSided = true) =>
  entry('range', isSided)(name, '°', -180, 200, 'higher');
// Some write a lack of extension as a positive number, which would read as a gain.
const straightening = (name) => ({...joint(name), isFromStraight: true});
const muscle = (name) =>
  entry('strength', true)(name, GRADE_UNIT, 0, 5, 'higher');
const mobility = entry('mobility', false);
const score = entry('score', false);
const sidedScore = entry('score', true);

export const CATALOGUE = [
  joint('Knee flexion'),
  straightening('Knee extension'),
  joint('Hip flexion'),
  joint('Hip abduction'),
  joint('Ankle dorsiflexion'),
  joint('Shoulder flexion'),
  joint('Shoulder abduction'),
  joint('Shoulder external rotation'),
  joint('Elbow flexion'),
  straightening('Elbow extension'),
  joint('Wrist extension'),
  joint('Neck rotation'),
  muscle('Quadriceps strength'),
  muscle('Hamstring strength'),
  muscle('Hip abductor strength'),
  muscle('Ankle dorsiflexor strength'),
  muscle('Shoulder abductor strength'),
  muscle('Muscle grade'),
  entry('strength', true)('Grip strength', 'kg', 0, 200, 'higher'),
  mobility('Timed up and go', 's', 0, 1000, 'lower'),
  mobility('10 m walk', 'm/s', 0, 10, 'higher'),
  mobility('10 m walk', 's', 0, 1000, 'lower'),
  mobility('6-minute walk', 'm', 0, 2000, 'higher'),
  mobility('30 s sit to stand', 'reps', 0, 100, 'higher'),
  mobility('Berg balance', '/56', 0, 56, 'higher'),
  sidedScore('Oxford Knee Score', '/48', 0, 48, 'higher'),
  sidedScore('Oxford Hip Score', '/48', 0, 48, 'higher'),
  sidedScore('KOOS JR', '/100', 0, 100, 'higher'),
  score('LEFS', '/80', 0, 80, 'higher'),
  score('QuickDASH', '/100', 0, 100, 'lower'),
  score('ODI', '%', 0, 100, 'lower'),
  score('NDI', '%', 0, 100, 'lower'),
  score('Patient-specific function', '/10', 0, 10, 'higher'),
  score('Global rating of change', '', -7, 7, 'higher'),
];

/** One measure, however its name and unit were capitalised. */
export const measureKey = ({name, unit}) => `${fold(name)}\n${fold(unit)}`;

/** Left and right are series of their own. */
export const seriesKey = (measure) =>
  `${measureKey(measure)}\n${measure.side ?? ''}`;

const BY_KEY = new Map(CATALOGUE.map((each) => [measureKey(each), each]));

export const catalogued = (measure) => BY_KEY.get(measureKey(measure));

/** 'higher', 'lower', or undefined when nobody has said. */
export const betterOf = (measure) =>
  catalogued(measure)?.better ?? measure.better ?? undefined;

// For a therapist's own measure, by its unit. Wide enough for any use of that unit.
const RANGE_OF_UNIT = {
  '°': [-180, 360],
  '%': [-100, 200],
  cm: [-100, 1000],
  kg: [-100, 500],
  lb: [-200, 1100],
  'm/s': [0, 15],
  bpm: [0, 300],
  mmhg: [0, 400],
};
const DEGREES = /^(º|deg|degs|degrees?)$/;
const OUT_OF = /^(?:\/|out of) ?(\d+)$/;

/** `{min, max}`, which is empty where neither the catalogue nor the unit gives one. */
export function rangeOf(measure) {
  const known = catalogued(measure);
  if (known) return {min: known.min, max: known.max};
  const unit = measure.unit.trim().toLowerCase().replace(DEGREES, '°');
  const [, outOf] = unit.match(OUT_OF) ?? [];
  if (outOf) return {min: 0, max: Number(outOf)};
  const [min, max] = Object.hasOwn(RANGE_OF_UNIT, unit)
    ? RANGE_OF_UNIT[unit]
    : [];
  return {min, max};
}
