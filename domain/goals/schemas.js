import {z} from 'zod';
import {editRulesFor} from '../edits.js';
import {calendarDate, oneOf, optional, requiredText, uuid} from '../fields.js';
import {measureSchema, readValue, typedValue} from '../measures/schemas.js';

export const GOAL_STATES = ['open', 'met', 'dropped'];
export const MOST_GOALS = 50;

const goalFields = z.object({
  text: requiredText(500),
  measure: optional(
    measureSchema.transform(({name, unit, side, better}) => ({
      name,
      unit,
      ...(side && {side}),
      ...(better && {better}),
    })),
  ),
  target: optional(typedValue),
  date: optional(calendarDate),
});

export const GOAL_FIELDS = Object.keys(goalFields.shape);

export const newGoalSchema = goalFields.extend({id: uuid.optional()});

const editedFields = goalFields.extend({state: oneOf(GOAL_STATES)}).partial();

export const goalEdits = editRulesFor(Object.keys(editedFields.shape));

export const goalEditSchema = editedFields.extend({
  base: editedFields.optional(),
});

/** A goal's target as a value of its measure: `{target}`, or `{problems}` by field. */
export function readTarget({measure, target}) {
  if (target == null) return {target: null};
  if (!measure)
    return {problems: {measure: 'Choose what the target measures.'}};
  const {value, problem} = readValue(target, measure);
  return problem ? {problems: {target: problem}} : {target: value};
}
