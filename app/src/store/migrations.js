// Each step may run twice, since a kill can come before the new format is noted.
import {CONVERSATION_SHARDS, FIRST_SHARDS} from './records/shards';

async function setConversationsApart({records}) {
  const changes = {};
  (await records.read(FIRST_SHARDS)).forEach((shard, index) => {
    if (!shard?.conversation) return;
    const {conversation, ...others} = shard;
    changes[FIRST_SHARDS[index]] = others;
    changes[CONVERSATION_SHARDS[index]] = {conversation};
  });
  await records.write(changes);
}

/** For each earlier format, the step that brings an account's vaults to the next. */
export const MIGRATIONS = {1: setConversationsApart};
