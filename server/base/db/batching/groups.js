// Group commit: calls that arrive during one transaction share the next.
import {setImmediate as nextTurn} from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import {isLockTimeout} from '../portable.js';

const LARGEST_GROUP = 100;
const LANES = 4;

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
      if (group.length === 1 || isLockTimeout(error)) {
        return group.forEach(({reject}) => reject(error));
      }
      // One refusal undoes the whole group, so each half tries without the other.
      for (const half of chunk(group, Math.ceil(group.length / 2)))
        await settle(half);
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length) {
      await nextTurn();
      await settle(waiting.splice(0, LARGEST_GROUP));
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
 * so they never wait for each other's locks. An account must send one call at a
 * time. If a lock is held elsewhere, the whole group fails at once.
 */
export function inGroups(transact, work) {
  const lanes = Array.from({length: LANES}, () => laneOf(transact, work));
  return (call, caseloadId) =>
    lanes[parseInt(caseloadId.slice(-2), 16) % LANES](call);
}
