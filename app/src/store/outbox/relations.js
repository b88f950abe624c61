// How edits bear on one another, read from their requests.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';

const createdId = ({method, body}) => (method === 'POST' ? body?.id : null);

const fieldsOf = ({body}) => Object.keys(omit(body, 'base'));

/** Whether the request names the record that `edit` creates. */
export function needs({path, body}, edit) {
  const id = createdId(edit);
  return Boolean(id) && JSON.stringify([path, body]).includes(id);
}

const isInLine = (later, earlier) =>
  Boolean(later.inOrderOf) && later.inOrderOf === earlier.inOrderOf;

/** Whether an online request would act on a record that `edit` has yet to write. A refused PATCH leaves its record usable. */
export function overtakes(request, edit) {
  if (needs(request, edit) || isInLine(request, edit)) return true;
  if (edit.method === 'POST') return false;
  if (edit.method === 'PATCH' && edit.state === 'refused') return false;
  return `${request.path}/`.startsWith(`${edit.path}/`);
}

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

/** The edits after `root` that cannot be sent without it. */
export function dependentsOf(root, edits) {
  const chain = [root];
  for (const edit of edits) {
    const isLater = edit.order > root.order;
    if (isLater && chain.some((each) => needs(edit, each))) chain.push(edit);
  }
  return chain.slice(1);
}

const changeTheSame = (one, other) =>
  one.kind === other.kind &&
  one.id === other.id &&
  (one.remove ||
    other.remove ||
    (one.list && one.list === other.list) ||
    Object.keys(one.set ?? {}).some((field) => field in (other.set ?? {})));

function keepsOrderWith(later, earlier) {
  const isWithin = earlier.path.startsWith(`${later.path}/`);
  if (later.method === 'DELETE' && isWithin) return true;
  // Photos of one patient share a list, yet any of them may arrive first.
  if (earlier.photoUrl) return false;
  return (
    later.path === earlier.path ||
    later.shows.some((one) =>
      earlier.shows.some((other) => changeTheSame(one, other)),
    )
  );
}

/** Whether `later` may go only after `earlier`. One that was refused holds back only what cannot do without it. */
export const waitsFor = (later, earlier) =>
  needs(later, earlier) ||
  amends(later, earlier) ||
  isInLine(later, earlier) ||
  (earlier.state === 'waiting' && keepsOrderWith(later, earlier));

/** The waiting edits that cannot go until the therapist has dealt with a refused one. */
export function heldByRefusals(edits) {
  const stuck = [];
  for (const edit of edits) {
    const isStuck =
      edit.state === 'refused' || stuck.some((each) => waitsFor(edit, each));
    if (isStuck) stuck.push(edit);
  }
  return new Set(stuck.filter(({state}) => state === 'waiting'));
}

const rankOf = ({isUrgent, photoUrl}) => (isUrgent ? 0 : photoUrl ? 2 : 1);

/** The first waiting edit that `mayStart` and that nothing holds back: an urgent one first, and a photo last. */
export function nextToSend(edits, mayStart) {
  const unsent = edits.filter(({state}) => state !== 'sent');
  const isFree = (edit) =>
    !unsent
      .slice(0, unsent.indexOf(edit))
      .some((earlier) => waitsFor(edit, earlier));
  const ready = unsent.filter(
    (edit) => edit.state === 'waiting' && mayStart(edit),
  );
  return sortBy(ready, rankOf).find(isFree);
}
