import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import {isReadOnDemand, namesIn, SYNCED_KINDS} from '#domain/sync/kinds.js';
import {lossesOf} from '#domain/sync/losses.js';
import {failure} from '../../services/failure';
import {coalesced, gathered} from '../../utils/scheduling';
import {statusChanged} from '../status';
import {UNREADABLE} from '../vault';
import {recordsIn} from './bundles';
import {createPages} from './pages';
import {createSavedCopy} from './savedCopy';
import {keyOf} from './savedDetails';
import {CONVERSATION_SHARDS, FIRST_SHARDS} from './shards';
import {recordsReceived} from './slice';

// Few enough that a tap is answered in between.
const SHARDS_AT_A_TIME = 8;
const RECORDS_AT_A_TIME = 500;
// After a long time away every page touches most shards, so they are not written for each.
const PAGES_PER_CHECKPOINT = 20;

const isListed = ({kind}) => SYNCED_KINDS[kind]?.read === 'start';
const readable = (stored) => (stored === UNREADABLE ? null : stored);

/** The device's copy of the synced records, kept equal on disk and in the store. */
export function createReplica({store, vaults, request, clock}) {
  const copy = createSavedCopy(vaults);
  const pages = createPages({request, clock, copy});
  const askedFor = new Set();
  const unread = new Map();
  const undrawn = [];
  let position = {cursor: null, updatedAt: null};
  let isDamaged = false;
  let pullsAskedFor = 0;
  // A download from the start, over the old copy: `{seen, isRestored}`.
  let renewal = null;

  const receive = (facts) => store.dispatch(recordsReceived(facts));
  const report = (facts) => store.dispatch(statusChanged(facts));
  const reportDamage = () =>
    report({isCopyWhole: !isDamaged && unread.size === 0});

  async function restoreShards(keys) {
    const {changes, isWhole} = await copy.readShards(keys);
    isDamaged ||= !isWhole;
    return changes;
  }

  async function restore() {
    const [[saved, losses], changes] = await Promise.all([
      vaults.records.read(['position', 'losses']),
      restoreShards(FIRST_SHARDS),
    ]);
    isDamaged ||= saved === UNREADABLE;
    position = readable(saved) ?? position;
    clock.offsetMs = position.clockOffsetMs ?? 0;
    const {updatedAt} = position;
    receive({changes, updatedAt, losses: readable(losses) ?? []});
    reportDamage();
  }

  const restoreConversations = coalesced(async () => {
    if (store.getState().status.hasConversations) return;
    const changes = [];
    // Before the first download they are empty, and it waits for them.
    const atATime = position.cursor
      ? SHARDS_AT_A_TIME
      : CONVERSATION_SHARDS.length;
    for (const keys of chunk(CONVERSATION_SHARDS, atATime)) {
      changes.push(...(await restoreShards(keys)));
    }
    receive({changes});
    report({hasConversations: true});
    reportDamage();
  });

  /** Resolves to whether the disk took it. What it did not take is written with the next. */
  const stored = (writing) =>
    writing.then(
      () => true,
      () => false,
    );

  async function noteLosses(changes) {
    const held = await copy.read(changes);
    const nameOf = (id) => store.getState().records.byKind.patient?.[id]?.name;
    const found = changes.flatMap(({kind, id, record}, index) =>
      lossesOf(kind, readable(held[index]), record).map((loss) => ({
        ...loss,
        patientName: nameOf(id),
      })),
    );
    if (!found.length) return;
    const losses = unionBy(store.getState().records.losses, found, 'id');
    receive({losses});
    // Before the records that they were read from are overwritten.
    await stored(vaults.records.write({losses}));
  }

  const shownOf = ({kind, id}) => store.getState().records.byKind[kind]?.[id];

  /** A record that comes again unchanged must not redraw its row. */
  function asShown(change) {
    const shown = shownOf(change);
    return isEqual(shown, change.record) ? {...change, record: shown} : change;
  }

  const isWanted = (name) =>
    !isReadOnDemand(name.kind) || askedFor.has(keyOf(name));

  function draw() {
    const changes = undrawn.splice(0);
    if (changes.length) receive({changes});
  }

  /** Takes the changes into the copy. They show at the next `draw`. */
  async function accept(received) {
    if (renewal?.isRestored) await noteLosses(received.flatMap(recordsIn));
    const changes = received.map(asShown);
    copy.put(changes);
    for (const key of changes.flatMap(namesIn).map(keyOf)) {
      renewal?.seen.add(key);
      unread.delete(key);
    }
    const wanted = changes.filter((each) => namesIn(each).some(isWanted));
    undrawn.push(...wanted.flatMap(recordsIn).filter(isWanted));
  }

  /** Only now that the new copy is whole does the old one lose what the server no longer has. */
  async function finishRenewal() {
    const gone = copy
      .allNames()
      .filter((name) => !renewal.seen.has(keyOf(name)));
    // Details first, while their patients still have names.
    for (const some of chunk(gone.reverse(), RECORDS_AT_A_TIME)) {
      await accept(some.map((name) => ({...name, record: null})));
      draw();
    }
    copy.rewrite([...FIRST_SHARDS, ...CONVERSATION_SHARDS]);
    renewal = null;
    isDamaged = false;
  }

  const checkpoint = () =>
    stored(
      copy.writeAll({position: {...position, clockOffsetMs: clock.offsetMs}}),
    );

  async function download() {
    if (isDamaged && !renewal) {
      renewal = {seen: new Set()};
      position = {...position, cursor: null};
    }
    let page;
    let count = 0;
    let coming;
    do {
      const isFirst = !position.updatedAt;
      const fetchPage = isFirst || renewal ? pages.whole : pages.brief;
      page = await (coming ?? fetchPage(position.cursor));
      if (page.reset) renewal = {seen: new Set(), isRestored: page.restored};
      // The next page travels while this one is stored.
      coming =
        page.more && (isFirst || renewal) ? pages.whole(page.cursor) : null;
      coming?.catch(() => {});
      await accept(page.changes);
      position = {...position, cursor: page.cursor};
      // A snapshot begins with the list, which is drawn once it is whole.
      const isMidList = coming && page.changes.every(isListed);
      if (!isMidList) draw();
      if (!page.more) break;

      // A renewal that is cut short by a kill begins again, so its cursor is not saved.
      const isDue = isFirst ? !isMidList : ++count % PAGES_PER_CHECKPOINT === 0;
      await (isDue && !renewal ? checkpoint() : stored(copy.writeDetails()));
    } while (page.more);
    if (renewal) await finishRenewal();
    position = {...position, updatedAt: page.now};
  }

  async function pullAll() {
    const askedBefore = pullsAskedFor;
    try {
      // A shard is written whole, so none may change before it has been read.
      await restoreConversations();
      await readDetails([...unread.values()]);
      await download();
    } catch (error) {
      draw();
      report({isFresh: false});
      throw error;
    }
    receive({updatedAt: position.updatedAt});
    // An answer that was held up while the app slept says nothing of the present.
    if (pullsAskedFor === askedBefore) report({isFresh: true});
    reportDamage();
    const isCopyStored = await checkpoint();
    report({isCopyStored});
    if (!isCopyStored) throw failure('storage');
  }

  function showDetails(reads) {
    // A pull that landed meanwhile is newer.
    const current = reads.filter(({name, before}) => shownOf(name) === before);
    if (!current.length) return;
    for (const {name, record} of current) {
      if (record === UNREADABLE) unread.set(keyOf(name), name);
      else unread.delete(keyOf(name));
    }
    receive({
      changes: current.map(({name, record}) => ({
        ...name,
        record: readable(record),
      })),
    });
    reportDamage();
  }

  async function fetchDetail({name, before, record: held}) {
    const record = await pages.one(name).catch(() => held);
    const isMended = held === UNREADABLE && record !== UNREADABLE;
    if (isMended && shownOf(name) === before) copy.put([{...name, record}]);
    showDetails([{name, before, record}]);
  }

  /** Until the first download ends, a record that is not on disk may only be late. */
  async function readDetails(names) {
    const shown = names.map(shownOf);
    const isComplete = Boolean(position.updatedAt);
    const reads = (await copy.read(names)).map((record, index) => ({
      name: names[index],
      before: shown[index],
      record,
    }));
    const [missing, found] = partition(
      reads,
      ({record}) => record === UNREADABLE || !(record || isComplete),
    );
    showDetails(found);
    await Promise.all(missing.map(fetchDetail));
  }

  // What one screen asks for is one read of the disk, and one redraw.
  const readTogether = gathered(readDetails);

  async function loadDetail(kind, id) {
    const name = {kind, id};
    if (askedFor.has(keyOf(name))) return;
    askedFor.add(keyOf(name));
    await readTogether(name);
  }

  async function dismissLosses() {
    await vaults.records.write({losses: null});
    receive({losses: []});
  }

  const pullInTurn = coalesced(pullAll);

  return {
    restore,
    restoreConversations,
    loadDetail,
    dismissLosses,
    pull() {
      pullsAskedFor += 1;
      return pullInTurn();
    },
  };
}
