import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import {BUNDLE, BUNDLED_KINDS, isReadOnDemand} from '#domain/sync/kinds.js';
import {UNREADABLE} from '../vault';
import {createSavedDetails} from './savedDetails';
import {changesIn, shardOf} from './shards';
import {withChanges} from './slice';

const isDetail = ({kind}) => isReadOnDemand(kind);

/** The synced records on disk. What the disk has not taken yet is kept in memory, and reads find it. */
export function createSavedCopy(vaults) {
  const shards = {};
  const unwrittenShards = new Set();
  const details = createSavedDetails(vaults.details);

  /** Gives the records in these shards, and whether every one could be read. */
  async function readShards(keys) {
    const stored = await vaults.records.read(keys);
    keys.forEach((key, index) => {
      if (stored[index] !== UNREADABLE) shards[key] = stored[index];
    });
    return {
      changes: changesIn(keys.map((key) => shards[key])),
      isWhole: !stored.includes(UNREADABLE),
    };
  }

  const inShard = ({kind, id}) =>
    shards[shardOf({kind, id})]?.[kind]?.[id] ?? null;

  /** For each `{kind, id}`: its record, null, or UNREADABLE. */
  async function read(names) {
    const found = await details.read(names.filter(isDetail));
    return names.map((name) =>
      isDetail(name) ? found.shift() : inShard(name),
    );
  }

  function put(changes) {
    const [ofDetails, others] = partition(
      changes,
      (each) => isDetail(each) || each.kind === BUNDLE,
    );
    for (const [key, group] of Object.entries(groupBy(others, shardOf))) {
      shards[key] = withChanges(shards[key] ?? {}, group);
      unwrittenShards.add(key);
    }
    ofDetails.forEach(details.put);
    for (const {kind, id, record} of others) {
      if (kind === 'patient' && !record) details.forget(id);
    }
  }

  /** `facts` are written with the shards and after the details, so that a kill only repeats pages. */
  async function writeAll(facts) {
    await details.write();
    await vaults.records.write({
      ...pick(shards, [...unwrittenShards]),
      ...facts,
    });
    unwrittenShards.clear();
  }

  /** Every `{kind, id}` that the copy may hold. */
  function allNames() {
    const loaded = changesIn(Object.values(shards));
    const patients = loaded.filter(({kind}) => kind === 'patient');
    const ofPatients = BUNDLED_KINDS.flatMap((kind) =>
      patients.map(({id}) => ({kind, id})),
    );
    return [...loaded.map(({kind, id}) => ({kind, id})), ...ofPatients];
  }

  /** Has these shards written again even if no record of theirs changes, as a damaged one needs. */
  function rewrite(keys) {
    for (const key of keys) {
      shards[key] ??= null;
      unwrittenShards.add(key);
    }
  }

  return {
    readShards,
    read,
    put,
    allNames,
    rewrite,
    writeDetails: details.write,
    writeAll,
  };
}
