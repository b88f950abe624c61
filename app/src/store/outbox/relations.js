// How edits bear on one another, read from their requests.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqWith from 'lodash/uniqWith';

const createdId = ({method, body}) => (method === 'POST' ? body?.id : null);

const fieldsOf = ({body}) => Object.keys(omit(body, 'base'));

/** Whether the request names the record that `edit` creates. */
export function needs({path, body}, edit) {
  const id = createdId(edit);
  return Boolean(id) && JSON.stringify([path, body]).includes(id);
}

/** Whether an online request would act on a record that `edit` has yet to write. */
export const overtakes = (request, edit) =>
  needs(request, edit) ||
  (edit.method !== 'POST' && `${request.path}/`.startsWith(`${edit.path}/`));

/** Whether `later` writes again what `earlier` writes. */
export function amends(later, earlier) {
  if (later.replaces) return later.replaces === earlier.id;
  const id = createdId(earlier);
  if (later.method === 'POST') return Boolean(id) && createdId(later) === id;
  if (id) return later.path.endsWith(`/${id}`);
  if (later.path !== earlier.path || earlier.method === 'POST') return false;
  if (later.method !== 'PATCH' || earlier.method !== 'PATCH') return true;
  return fieldsOf(later).some((field) => fieldsOf(earlier).includes(field));
}

function requestOfBoth(earlier, later) {
  if (later.method === 'DELETE') return later;
  const isPartial = later.method === 'PATCH';
  if (createdId(earlier)) {
    // The new record keeps its place, ahead of the edits that need it.
    const kept = isPartial ? earlier.body : pick(earlier.body, 'id');
    return {...earlier, body: {...kept, ...omit(later.body, 'base')}};
  }
  if (!isPartial) {
    // The server has never seen the earlier edit, which the later one took as its base.
    // A later edit with no base means to overwrite.
    const base = earlier.body?.base;
    const isCompared = base !== undefined && later.body?.base !== undefined;
    return isCompared ? {...later, body: {...later.body, base}} : later;
  }
  const body = {...earlier.body, ...later.body};
  if (body.base) body.base = {...later.body.base, ...earlier.body?.base};
  return {...later, body};
}

// Keeps a draft that is saved a hundred times offline from showing a hundred times.
const shapeOf = ({kind, id, list, set, create, put, update}) => [
  [kind, id, list, put?.id, update?.id],
  [set, create, put, update].map((fields) => fields && Object.keys(fields)),
];
const hides = (one, other) =>
  !one.create &&
  (one.set || one.put || one.update) &&
  isEqual(shapeOf(one), shapeOf(other));

/** One edit that does the work of an edit that was never applied, and of its amendment. */
export const folded = (earlier, amendment) => ({
  ...requestOfBoth(earlier, amendment),
  shows: uniqWith(
    [...earlier.shows, ...amendment.shows].reverse(),
    hides,
  ).reverse(),
});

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

/** The edits after `root` that cannot be sent without it. */
export function dependentsOf(root, edits) {
  const chain = [root];
  for (const edit of edits) {
    const isLater = edit.order > root.order;
    if (isLater && chain.some((each) => needs(edit, each))) chain.push(edit);
  }
  return chain.slice(1);
}

/** The first waiting edit that nothing holds back. An urgent one passes all that it does not depend on. */
export function nextToSend(edits) {
  const unsent = edits.filter(({state}) => state !== 'sent');
  const isHeld = (edit, index) =>
    unsent
      .slice(0, index)
      .some((earlier) => needs(edit, earlier) || amends(edit, earlier));
  const isFree = (edit, index) =>
    edit.state === 'waiting' && !isHeld(edit, index);
  return (
    unsent.find((edit, index) => edit.isUrgent && isFree(edit, index)) ??
    unsent.find(isFree)
  );
}
