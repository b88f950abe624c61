// Which row on disk holds an always-loaded record. A row is `{kind: {id: record}}`.
import {SYNCED_KINDS} from '#domain/sync/kinds.js';

const COUNT = 64;

const rowsIn = (folder) =>
  Array.from({length: COUNT}, (_, index) => `${folder}/${index}`);

/** What the start waits for. */
export const FIRST_SHARDS = rowsIn('shard');

/** Conversations are a third of the bytes, and the patient list needs none of them. */
export const CONVERSATION_SHARDS = rowsIn('conversation-shard');

export function shardOf({kind, id}) {
  let hash = 0;
  for (const character of id) {
    hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  }
  const isLater = SYNCED_KINDS[kind]?.read === 'after';
  return (isLater ? CONVERSATION_SHARDS : FIRST_SHARDS)[hash % COUNT];
}

export function changesIn(shards) {
  const changes = [];
  for (const shard of shards) {
    for (const kind in shard) {
      for (const id in shard[kind]) {
        changes.push({kind, id, record: shard[kind][id]});
      }
    }
  }
  return changes;
}
