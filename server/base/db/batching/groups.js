// Group commit: calls that arrive during one transaction share the next.
import {setImmediate as nextTurn} from 'node:timers/promises';
import chunk from 'lodash/chunk.js';

const LARGEST_GROUP = 100;
const LANES = 4;

/** Takes the next group. An account's later calls wait, which keeps their order. */
function takeGroup(waiting) {
  const group = new Map();
  const rest = [];
  for (const entry of waiting.splice(0)) {
    const {id} = entry.call.account;
    if (group.has(id) || group.size === LARGEST_GROUP) rest.push(entry);
    else group.set(id, entry);
  }
  waiting.push(...rest);
  return [...group.values()];
}

const runShared = (transact, group, work) =>
  transact(async (ctx) => {
    const outcomes = await Promise.allSettled(
      group.map(({call}) => work(ctx.sharedWith(call))),
    );
    const failure = outcomes.find(({status}) => status === 'rejected');
    if (failure) throw failure.reason;
    return outcomes.map(({value}) => value);
  });

function laneOf(transact, work) {
  const waiting = [];
  let isDraining = false;

  async function settle(group) {
    try {
      const answers = await runShared(transact, group, work);
      group.forEach(({resolve}, index) => resolve(answers[index]));
    } catch (error) {
      if (group.length === 1) return group[0].reject(error);
      // One refusal undoes the whole group, so each half tries without the other.
      for (const half of chunk(group, Math.ceil(group.length / 2)))
        await settle(half);
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length) {
      await nextTurn();
      await settle(takeGroup(waiting));
    }
    isDraining = false;
  }

  return (call) =>
    new Promise((resolve, reject) => {
      waiting.push({call, resolve, reject});
      if (!isDraining) drain();
    });
}

/**
 * Returns a function that runs `work` for a call, and resolves after the commit.
 * Lanes work while others wait for the database. A caseload keeps to one lane,
 * so they never wait for each other's locks.
 */
export function inGroups(transact, work) {
  const lanes = Array.from({length: LANES}, () => laneOf(transact, work));
  return (call) => {
    const {id, therapistId} = call.account;
    return lanes[parseInt((therapistId ?? id).slice(-2), 16) % LANES](call);
  };
}
