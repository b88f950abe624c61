import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {fold, hasEveryWord, searchWords} from '../search.js';

/** Names only: the dose is the therapist's to decide. */
const STARTER_EXERCISES = {
  sports: [
    'Calf raises',
    'Single-leg balance',
    'Nordic hamstring curl',
    'Side plank',
    'Split squat',
    'Lateral band walk',
    'Shoulder external rotation with band',
    'Eccentric heel drop',
  ],
  'post-surgical': [
    'Ankle pumps',
    'Heel slides',
    'Quadriceps sets',
    'Straight leg raise',
    'Short-arc knee extension',
    'Standing hip abduction',
    'Shoulder pendulum',
    'Wall slides',
    'Step-ups',
    'Mini squats',
  ],
  neuro: [
    'Sit to stand',
    'Standing weight shift',
    'Tandem stance',
    'Marching on the spot',
    'Reach and grasp',
    'Seated trunk rotation',
    'Wrist extension stretch',
  ],
  paediatric: [
    'Tummy time',
    'Bear walk',
    'Heel walking',
    'Throw and catch',
    'Half-kneel to stand',
    'Stepping over obstacles',
  ],
  postpartum: [
    'Pelvic floor contractions',
    'Diaphragmatic breathing',
    'Pelvic tilts',
    'Bridge',
    'Clamshell',
    'Bird dog',
  ],
};

/**
 * The therapist's own exercises, most used first, then the starter list with
 * their specialties first.
 */
export function exerciseList(used, specialties = []) {
  const starters = Object.entries(STARTER_EXERCISES).flatMap(([field, names]) =>
    names.map((name) => ({name, field})),
  );
  const all = [
    ...orderBy(used, ['uses', 'name'], ['desc', 'asc']),
    ...orderBy(starters, ({field}) => specialties.includes(field), 'desc'),
  ];
  return uniqBy(
    all.map((exercise) => ({...exercise, foldedName: fold(exercise.name)})),
    'foldedName',
  );
}

export function matchingExercises(list, typed) {
  const words = searchWords(typed);
  return list.filter(({foldedName}) => hasEveryWord(foldedName, words));
}
