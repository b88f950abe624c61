import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import {isReadOnDemand, kindsWith} from '#domain/sync/kinds.js';
import {unpacked} from '#domain/sync/packing.js';
import {UNREADABLE} from '../vault';
import {changesIn, shardOf} from './shards';
import {withChanges} from './slice';

export const keyOf = ({kind, id}) => `${kind}/${id}`;

/** The synced records on disk. What the disk has not taken yet is kept in memory, and reads find it. */
export function createSavedCopy(vaults) {
  const shards = {};
  const unwrittenShards = new Set();
  let unwrittenDetails = {};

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

  /** For each `{kind, id}`: its record, null, or UNREADABLE. */
  async function read(names) {
    const keys = names.filter(({kind}) => isReadOnDemand(kind)).map(keyOf);
    const pending = pick(unwrittenDetails, keys);
    const stored = await vaults.details
      .read(keys)
      .catch(() => keys.map(() => UNREADABLE));
    const details = {
      ...Object.fromEntries(keys.map((key, index) => [key, stored[index]])),
      ...pending,
    };
    return names.map((name) =>
      isReadOnDemand(name.kind)
        ? unpacked(details[keyOf(name)])
        : (shards[shardOf(name)]?.[name.kind]?.[name.id] ?? null),
    );
  }

  function put(changes) {
    const [details, others] = partition(changes, ({kind}) =>
      isReadOnDemand(kind),
    );
    for (const each of details) unwrittenDetails[keyOf(each)] = each.record;
    for (const [key, group] of Object.entries(groupBy(others, shardOf))) {
      shards[key] = withChanges(shards[key] ?? {}, group);
      unwrittenShards.add(key);
    }
  }

  async function writeDetails() {
    const written = {...unwrittenDetails};
    await vaults.details.write(written);
    unwrittenDetails = pickBy(
      unwrittenDetails,
      (record, key) => record !== written[key],
    );
  }

  /** `facts` are written with the shards and after the details, so that a kill only repeats pages. */
  async function writeAll(facts) {
    await writeDetails();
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
    const details = kindsWith({read: 'on-demand'}).flatMap((kind) =>
      patients.map(({id}) => ({kind, id})),
    );
    return [...loaded.map(({kind, id}) => ({kind, id})), ...details];
  }

  /** Has these shards written again even if no record of theirs changes, as a damaged one needs. */
  function rewrite(keys) {
    for (const key of keys) {
      shards[key] ??= null;
      unwrittenShards.add(key);
    }
  }

  return {readShards, read, put, allNames, rewrite, writeDetails, writeAll};
}
