// A goal is the patient's own sentence, open until it is met or dropped.
import pick from 'lodash/pick.js';

export const newGoal = (values, {id, patientId, now}) => ({
  id,
  patientId,
  text: values.text,
  measure: values.measure ?? null,
  target: values.target ?? null,
  date: values.date ?? null,
  state: 'open',
  createdAt: now,
  closedAt: null,
});

export function changedGoal(goal, changes, now) {
  const changed = {...goal, ...changes};
  if (changed.state === goal.state) return changed;
  return {...changed, closedAt: changed.state === 'open' ? null : now};
}

const STATE_ORDER = {open: 0, met: 1, dropped: 2};
const positionOf = ({state, date, createdAt}) =>
  `${STATE_ORDER[state]} ${date ?? '9'} ${createdAt}`;

/** Open goals first, the nearest on top. */
export const inReadingOrder = (goals) =>
  [...goals].sort((a, b) => (positionOf(a) < positionOf(b) ? -1 : 1));

const SAID = ['text', 'measure', 'target', 'date'];

function eventOf(goal, before) {
  if (!before) return 'set';
  if (goal.state === before.state) return 'changed';
  return goal.state === 'open' ? 'reopened' : goal.state;
}

/** A timeline entry's data for a new goal, or for a change from `before`. */
export function goalEvent(goal, before) {
  const event = eventOf(goal, before);
  return {
    event,
    goalId: goal.id,
    ...pick(goal, SAID),
    ...(event === 'changed' && {was: pick(before, SAID)}),
  };
}
