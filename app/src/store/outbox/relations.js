// How edits bear on one another, read from their requests.
import omit from 'lodash/omit';
import pick from 'lodash/pick';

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
  if (!isPartial) return later;
  const base = {...later.body.base, ...earlier.body?.base};
  return {...later, body: {...earlier.body, ...later.body, base}};
}

/** One edit that does the work of a refused edit and of its amendment. */
export const folded = (refused, amendment) => ({
  ...requestOfBoth(refused, amendment),
  shows: [...refused.shows, ...amendment.shows],
});

/** The edit with the therapist's choice for each field that clashed. */
export function withChoices(edit, choices) {
  const base = {...edit.body.base, ...edit.error.current};
  const chosenIn = (set) => ({...set, ...pick(choices, Object.keys(set))});
  return {
    ...edit,
    body: {...edit.body, ...choices, base},
    shows: edit.shows.map((effect) =>
      effect.set ? {...effect, set: chosenIn(effect.set)} : effect,
    ),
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

/** The first waiting edit that nothing holds back. */
export function nextToSend(edits) {
  const stuck = [];
  for (const edit of edits) {
    if (edit.state === 'sent') continue;
    const isHeld = stuck.some(
      (each) => needs(edit, each) || amends(edit, each),
    );
    if (edit.state === 'waiting' && !isHeld) return edit;
    stuck.push(edit);
  }
  return null;
}
