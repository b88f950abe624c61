import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import zipObject from 'lodash/zipObject';
import {coalesced} from '../../utils/scheduling';
import {statusChanged} from '../status';
import {UNREADABLE} from '../vault';
import {changesIn, CONVERSATION_SHARDS, FIRST_SHARDS, shardOf} from './shards';
import {
  isPerPatient,
  recordsCleared,
  recordsReceived,
  withChanges,
} from './slice';

// Few enough that a tap is answered in between.
const SHARDS_AT_A_TIME = 8;
const PAGE_TIMEOUT_MS = 60_000;
// Every page of a long download touches most shards, so they are not written for each.
const PAGES_PER_CHECKPOINT = 15;
const LIST_KINDS = 'me,patient,alert,followUpState';
const LARGEST_PAGE = 500;
const FROM_THE_START = {cursor: null, updatedAt: null};

const detailKey = ({kind, id}) => `${kind}/${id}`;

/** The device's copy of the synced records, kept equal on disk and in the store. */
export function createReplica({store, vaults, request}) {
  const askedFor = new Set();
  const unwritten = new Set();
  let shards = {};
  let position = FROM_THE_START;
  let damaged = false;

  async function startOver() {
    await vaults.records.write({position: null});
    position = FROM_THE_START;
    await Promise.all([vaults.records.clear(), vaults.details.clear()]);
    shards = {};
    unwritten.clear();
    askedFor.clear();
    damaged = false;
    store.dispatch(recordsCleared());
  }

  async function restore() {
    const [saved, ...stored] = await vaults.records.read([
      'position',
      ...FIRST_SHARDS,
    ]);
    if (!saved || [saved, ...stored].includes(UNREADABLE)) return startOver();
    position = saved;
    shards = zipObject(FIRST_SHARDS, stored);
    const changes = changesIn(stored);
    store.dispatch(recordsReceived({changes, updatedAt: saved.updatedAt}));
  }

  const restoreConversations = coalesced(async () => {
    if (store.getState().status.hasConversations) return;
    const stored = [];
    for (const keys of chunk(CONVERSATION_SHARDS, SHARDS_AT_A_TIME)) {
      stored.push(...(await vaults.records.read(keys)));
    }
    if (stored.includes(UNREADABLE)) {
      await startOver();
    } else {
      Object.assign(shards, zipObject(CONVERSATION_SHARDS, stored));
      store.dispatch(recordsReceived({changes: changesIn(stored)}));
    }
    store.dispatch(statusChanged({hasConversations: true}));
  });

  async function accept({changes, cursor, more}) {
    const [details, eager] = partition(changes, ({kind}) => isPerPatient(kind));
    const updatedAt = more ? position.updatedAt : new Date().toISOString();
    await vaults.details.write(
      Object.fromEntries(details.map((each) => [detailKey(each), each.record])),
    );
    for (const [key, group] of Object.entries(groupBy(eager, shardOf))) {
      shards[key] = withChanges(shards[key] ?? {}, group);
      unwritten.add(key);
    }
    position = {cursor, updatedAt};

    const inMemory = details.filter((each) => askedFor.has(detailKey(each)));
    store.dispatch(
      recordsReceived({changes: [...eager, ...inMemory], updatedAt}),
    );
  }

  // The cursor is written with the shards and after the details, so a kill only repeats pages.
  async function checkpoint() {
    await vaults.records.write({...pick(shards, [...unwritten]), position});
    unwritten.clear();
  }

  const fetchPage = (params) =>
    request({path: '/sync', params, timeout: PAGE_TIMEOUT_MS});

  /** Fills the patient list ahead of a long first download, which brings these records again, for the disk. */
  async function preview() {
    const changes = [];
    let page = {};
    do {
      const {cursor} = page;
      page = await fetchPage({kinds: LIST_KINDS, limit: LARGEST_PAGE, cursor});
      changes.push(...page.changes);
    } while (page.more);
    store.dispatch(recordsReceived({changes}));
  }

  async function pullAll() {
    // A shard is written whole, so none may change before it has been read.
    await restoreConversations();
    if (damaged) await startOver();
    let page;
    let pages = 0;
    let coming;
    do {
      page = await (coming ?? fetchPage({cursor: position.cursor}));
      // The next page travels while this one is stored, but never ahead of the preview, which would be newer.
      coming = page.more && pages > 0 ? fetchPage({cursor: page.cursor}) : null;
      coming?.catch(() => {});
      if (page.reset) await startOver();
      await accept(page);
      if (page.more && pages === 0 && !position.updatedAt) await preview();
      if (!page.more || ++pages % PAGES_PER_CHECKPOINT === 0)
        await checkpoint();
    } while (page.more);
  }

  /** Until the first download ends, a record that is not on disk may only be late. */
  async function readDetail(kind, id) {
    const isComplete = Boolean(position.updatedAt);
    const [stored] = await vaults.details
      .read([detailKey({kind, id})])
      .catch(() => [UNREADABLE]);
    if (stored || isComplete) return stored;
    const page = await request({
      path: '/sync',
      params: {kinds: kind, id},
    }).catch(() => null);
    return page?.changes[0]?.record ?? null;
  }

  async function loadDetail(kind, id) {
    const key = detailKey({kind, id});
    if (askedFor.has(key)) return;
    askedFor.add(key);
    const stored = await readDetail(kind, id);
    damaged ||= stored === UNREADABLE;
    // A pull that landed meanwhile is newer.
    if (store.getState().records.byKind[kind]?.[id] !== undefined) return;
    const record = stored === UNREADABLE ? null : stored;
    store.dispatch(recordsReceived({changes: [{kind, id, record}]}));
  }

  return {restore, restoreConversations, loadDetail, pull: coalesced(pullAll)};
}
