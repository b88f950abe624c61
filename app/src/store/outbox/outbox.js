import sortBy from 'lodash/sortBy';
import {failure} from '../../services/failure';
import {nowInstant} from '../../utils/clock';
import {newId} from '../../utils/newId';
import {takingTurns} from '../../utils/scheduling';
import {UNREADABLE} from '../vault';
import {partedAtClash, withChoices} from './clashes';
import {amends, dependentsOf, folded, nextToSend} from './relations';
import {canDiscard} from './remedies';
import {outboxChanged} from './slice';

export const UNSENT_PHOTO = 'unsent-photo/';

const rowOf = ({id}) => `outbox/${id}`;

// The id is the Idempotency-Key, so a changed request must not keep the old one.
const asNew = (edit) => ({...edit, id: newId(), state: 'waiting', error: null});

const unreadableEdit = (id) => ({
  id,
  order: 0,
  state: 'refused',
  shows: [],
  error: failure('unreadable'),
});

const showingPhoto = (shows, url) =>
  shows.map((effect) =>
    effect.put ? {...effect, put: {...effect.put, url}} : effect,
  );

function refusalOf(edit, error) {
  if (edit.isDisposable) return {remove: [edit]};
  const [refused, others] = partedAtClash(edit, error) ?? [edit];
  const put = [{...refused, state: 'refused', error}];
  return {put: others ? [...put, asNew(others)] : put};
}

/** The edits that the server has yet to confirm. Every change is on disk before it shows. */
export function createOutbox({store, vault}) {
  const inTurn = takingTurns();
  // Any other edit may have reached the server, so it is never dropped or rewritten unasked.
  const untried = new Set();
  const all = () => store.getState().outbox;
  const find = (id) => all().find((edit) => edit.id === id);
  const publish = (edits) =>
    store.dispatch(outboxChanged(sortBy(edits, 'order')));

  async function commit({remove = [], put = [], rows = {}, mayNotLast}) {
    const changes = {};
    for (const edit of remove) {
      changes[rowOf(edit)] = null;
      const isPhotoKept = put.some(({photoUrl}) => photoUrl === edit.photoUrl);
      if (edit.photoUrl && !isPhotoKept) changes[edit.photoUrl] = null;
    }
    for (const edit of put) changes[rowOf(edit)] = edit;
    await vault.write({...changes, ...rows}).catch(() => {
      if (!mayNotLast) throw failure('storage');
    });
    publish([...all().filter((edit) => !(rowOf(edit) in changes)), ...put]);
  }

  async function foldAmendments() {
    for (const refused of all().filter(({state}) => state === 'refused')) {
      const amendment = all().find(
        (edit) =>
          edit.order > refused.order &&
          edit.state === 'waiting' &&
          amends(edit, refused),
      );
      if (!amendment) continue;
      const both = asNew(folded(refused, amendment));
      await commit({remove: [refused, amendment], put: [both]});
    }
  }

  async function add({photo, shows = [], ...request}) {
    const photoUrl = photo && UNSENT_PHOTO + newId();
    const edit = asNew({
      // As it will be after a restart.
      ...JSON.parse(JSON.stringify(request)),
      shows: photo ? showingPhoto(shows, photoUrl) : shows,
      photoUrl,
      order: (all().at(-1)?.order ?? 0) + 1,
      savedAt: nowInstant(),
    });
    const earlier = all().findLast(
      ({supersedes}) => supersedes && supersedes === edit.supersedes,
    );
    const replaced = untried.has(earlier?.id) ? [earlier] : [];
    const carriesOver = replaced.length && amends(edit, earlier);
    await commit({
      remove: replaced,
      put: [carriesOver ? {...folded(earlier, edit), id: edit.id} : edit],
      rows: photo ? {[photoUrl]: photo} : {},
    });
    untried.delete(earlier?.id);
    untried.add(edit.id);
  }

  /** Does nothing if a second tap or a fold has dealt with the edit already. */
  const changeRefused = (id, changeOf) =>
    inTurn(() => find(id)?.state === 'refused' && commit(changeOf(find(id))));

  return {
    all,
    async restore() {
      const stored = await vault.readFolder('outbox');
      publish(
        stored.map(([id, edit]) =>
          edit === UNREADABLE ? unreadableEdit(id) : edit,
        ),
      );
    },
    add: (edit) => inTurn(() => add(edit)),
    takeNext: (mayStart) =>
      inTurn(async () => {
        await foldAmendments();
        const edit = nextToSend(all(), mayStart);
        untried.delete(edit?.id);
        return edit;
      }),
    update: (id, fields) =>
      inTurn(() => find(id) && commit({put: [{...find(id), ...fields}]})),
    // A full disk must not stop the sending. After a restart, the edit's key makes it a harmless repeat.
    markSent: (id) =>
      inTurn(
        () =>
          find(id) &&
          commit({put: [{...find(id), state: 'sent'}], mayNotLast: true}),
      ),
    markRefused: (id, error) =>
      inTurn(() => find(id) && commit(refusalOf(find(id), error))),
    forget: (edits) =>
      inTurn(() => edits.length && commit({remove: edits, mayNotLast: true})),
    retry: (id) =>
      changeRefused(id, (edit) => ({
        put: [{...edit, state: 'waiting', error: null}],
      })),
    resolve: (id, choices) =>
      changeRefused(id, (edit) => ({
        remove: [edit],
        put: [asNew(withChoices(edit, choices))],
      })),
    discard: (id) =>
      inTurn(() => {
        const edit = find(id);
        if (!edit || !canDiscard(edit)) return undefined;
        return commit({remove: [edit, ...dependentsOf(edit, all())]});
      }),
    async readPhoto(url) {
      const [photo] = await vault.read([url]);
      return photo === UNREADABLE ? null : photo;
    },
  };
}
