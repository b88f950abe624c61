import {fold} from '../search.js';
import {CATALOGUE} from './catalogue/index.js';

const BY_ID = new Map(CATALOGUE.map((exercise) => [exercise.id, exercise]));
const BY_NAME = new Map(
  CATALOGUE.map((exercise) => [fold(exercise.name), exercise]),
);

export const exerciseById = (id) => BY_ID.get(id) ?? null;

export const exerciseNamed = (name) => BY_NAME.get(fold(name ?? '')) ?? null;

/** A wrong picture is a wrong prescription, so without an id only the whole name will do. */
export function exerciseOf({type, exerciseId, name}) {
  if (type === 'electro') return null;
  return exerciseId ? exerciseById(exerciseId) : exerciseNamed(name);
}

/** The part of a plan item that the library fills in. */
export function itemOf(id) {
  const {name, instructions} = BY_ID.get(id);
  return {type: 'exercise', name, exerciseId: id, instructions};
}

/** What shows an item: {photoUrl}, {electrodes}, {exerciseId, side}, or null. */
export function pictureOf(item) {
  if (item.photoUrl) return {photoUrl: item.photoUrl};
  if (item.electrodes?.length) return {electrodes: item.electrodes};
  const exercise = exerciseOf(item);
  return exercise && {exerciseId: exercise.id, side: item.side || null};
}

/** Where the server has an item's picture, or null. */
export function pictureUrlOf(item) {
  const {photoUrl, electrodes, exerciseId, side} = pictureOf(item) ?? {};
  if (electrodes) {
    const at = electrodes.map(({view, x, y}) => `${view},${x},${y}`);
    return `/api/pictures/electrodes?at=${at.join(',')}`;
  }
  if (!exerciseId) return photoUrl ?? null;
  return `/api/pictures/exercises?id=${exerciseId}${side ? `&side=${side}` : ''}`;
}
