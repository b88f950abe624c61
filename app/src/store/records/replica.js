import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import {isReadOnDemand} from '#domain/sync/kinds.js';
import {lossesOf} from '#domain/sync/losses.js';
import {unpacked} from '#domain/sync/packing.js';
import {failure} from '../../services/failure';
import {coalesced} from '../../utils/scheduling';
import {statusChanged} from '../status';
import {UNREADABLE} from '../vault';
import {createPages} from './pages';
import {createSavedCopy, keyOf} from './savedCopy';
import {CONVERSATION_SHARDS, FIRST_SHARDS} from './shards';
import {recordsReceived} from './slice';

// Few enough that a tap is answered in between.
const SHARDS_AT_A_TIME = 8;
const RECORDS_AT_A_TIME = 500;
// Every page of a long download touches most shards, so they are not written for each.
const PAGES_PER_CHECKPOINT = 20;

const readable = (stored) => (stored === UNREADABLE ? null : stored);

/** The device's copy of the synced records, kept equal on disk and in the store. */
export function createReplica({store, vaults, request, clock}) {
  const copy = createSavedCopy(vaults);
  const pages = createPages({request, clock, copy});
  const askedFor = new Set();
  const unread = new Map();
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
    for (const keys of chunk(CONVERSATION_SHARDS, SHARDS_AT_A_TIME)) {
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
      lossesOf(kind, readable(held[index]), unpacked(record)).map((loss) => ({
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

  /** A long download brings the listed records again, which must not redraw the list for each page. */
  function asShown(change) {
    const shown = shownOf(change);
    return isEqual(shown, change.record) ? {...change, record: shown} : change;
  }

  async function accept(received) {
    if (renewal?.isRestored) await noteLosses(received);
    const changes = received.map(asShown);
    copy.put(changes);
    for (const change of changes) {
      renewal?.seen.add(keyOf(change));
      unread.delete(keyOf(change));
    }
    const news = changes
      .filter((each) => !isReadOnDemand(each.kind) || askedFor.has(keyOf(each)))
      .map((each) => ({...each, record: unpacked(each.record)}))
      .filter((each) => each.record !== shownOf(each));
    receive({changes: news});
  }

  /** Only now that the new copy is whole does the old one lose what the server no longer has. */
  async function finishRenewal() {
    const gone = copy
      .allNames()
      .filter((name) => !renewal.seen.has(keyOf(name)));
    // Details first, while their patients still have names.
    for (const some of chunk(gone.reverse(), RECORDS_AT_A_TIME)) {
      await accept(some.map((name) => ({...name, record: null})));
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
      // The next page travels while this one is stored, but never ahead of the list, which would be newer.
      const isAhead = page.more && (renewal || (isFirst && count > 0));
      coming = isAhead ? pages.whole(page.cursor) : null;
      coming?.catch(() => {});
      await accept(page.changes);
      position = {...position, cursor: page.cursor};
      if (!page.more) break;

      // A long first download brings these again, for the disk.
      if (isFirst && !count && !renewal)
        receive({changes: await pages.listed()});
      // A renewal that is cut short by a kill begins again, so its cursor is not saved.
      const isDue = ++count % PAGES_PER_CHECKPOINT === 0 && !renewal;
      await (isDue ? checkpoint() : stored(copy.writeDetails()));
    } while (page.more);
    if (renewal) await finishRenewal();
    position = {...position, updatedAt: page.now};
  }

  async function pullAll() {
    const askedBefore = pullsAskedFor;
    try {
      // A shard is written whole, so none may change before it has been read.
      await restoreConversations();
      await Promise.all([...unread.values()].map(readDetail));
      await download();
    } catch (error) {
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

  /** Until the first download ends, a record that is not on disk may only be late. */
  async function readDetail(name) {
    const key = keyOf(name);
    const before = shownOf(name);
    const isComplete = Boolean(position.updatedAt);
    let [record] = await copy.read([name]);
    const isBroken = record === UNREADABLE;
    if (isBroken || !(record || isComplete)) {
      record = await pages.one(name).catch(() => record);
    }
    // A pull that landed meanwhile is newer.
    if (shownOf(name) !== before) return;
    if (record === UNREADABLE) unread.set(key, name);
    else unread.delete(key);
    if (isBroken && record !== UNREADABLE) copy.put([{...name, record}]);
    receive({changes: [{...name, record: readable(record)}]});
    reportDamage();
  }

  async function loadDetail(kind, id) {
    const name = {kind, id};
    if (askedFor.has(keyOf(name))) return;
    askedFor.add(keyOf(name));
    await readDetail(name);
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
