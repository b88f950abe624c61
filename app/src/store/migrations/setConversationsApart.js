import {CONVERSATION_SHARDS, FIRST_SHARDS} from '../records/shards';

export async function setConversationsApart({records}) {
  const changes = {};
  (await records.read(FIRST_SHARDS)).forEach((shard, index) => {
    if (!shard?.conversation) return;
    const {conversation, ...others} = shard;
    changes[FIRST_SHARDS[index]] = others;
    changes[CONVERSATION_SHARDS[index]] = {conversation};
  });
  await records.write(changes);
}
