// Edits of fields that another device has changed too.
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {joinedTexts} from '../../utils/joinedTexts';

const without = (edit, fields) => ({
  ...edit,
  body: {...omit(edit.body, fields), base: omit(edit.body.base, fields)},
  shows: edit.shows.map((effect) => ({
    ...effect,
    set: effect.set && omit(effect.set, fields),
  })),
});

/** A refused PATCH as `[the fields that clash, the others]`, or null if it cannot be parted so. */
export function partedAtClash(edit, {current}) {
  if (edit.method !== 'PATCH' || isEmpty(current)) return null;
  const clashing = Object.keys(current);
  const others = Object.keys(omit(edit.body, [...clashing, 'base']));
  return others.length
    ? [without(edit, others), without(edit, clashing)]
    : null;
}

/** The edit with the therapist's choice for each field that clashed. */
export function withChoices(edit, choices) {
  const base = {...edit.body.base, ...edit.error.current};
  const chosenIn = (fields) =>
    fields && {...fields, ...pick(choices, Object.keys(fields))};
  return {
    ...edit,
    body: {...edit.body, ...choices, base},
    shows: edit.shows.map((effect) => ({
      ...effect,
      set: chosenIn(effect.set),
      update: chosenIn(effect.update),
    })),
  };
}

/** The fields that an edit shows on `record`. It never hides contraindications that its author has not seen. */
export function fieldsShown(record, set, {state, body}) {
  const mine = set?.contraindications;
  const theirs = record.contraindications;
  const base = body?.base?.contraindications;
  const isUnseen = theirs && theirs !== base && !mine?.includes(theirs);
  if (mine === undefined || state === 'sent' || !isUnseen) return set;
  return {...set, contraindications: joinedTexts(base, theirs, mine).trim()};
}
