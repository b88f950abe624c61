// Due work is rows in the database. These timers only look for it.
import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {transact} from './context.js';

const JOB_PAUSE_MS = 1000;

async function runJob(services, job, {signal, giveUpAt} = {}) {
  const therapistIds = await job.due(services.db, services.clock.now());
  const failures = [];
  for (const therapistId of new Set(therapistIds)) {
    if (signal?.aborted) break;
    const work = async (ctx) => {
      if (job.lock !== false) await ctx.lock(therapistId);
      await job.run(ctx, therapistId);
    };
    await transact(services, {}, work, {giveUpAt}).catch((error) =>
      failures.push(error),
    );
    // SQLite answers without yielding, and requests must get their turn.
    await new Promise(setImmediate);
  }
  // One caseload's failure holds up no other.
  if (failures.length) throw failures[0];
}

/** Runs each job once, for all that is due now. */
export async function runDueJobs(services) {
  for (const job of services.registry.jobs) await runJob(services, job);
}

function repeatAll(services, signal) {
  const repeat = async (name, pauseMs, run) => {
    while (!signal.aborted) {
      await run().catch((error) => services.logError(error, name));
      await sleep(pauseMs, null, {signal}).catch(() => {});
    }
  };
  const {jobs, chores} = services.registry;
  // A locked caseload is left for the next round.
  const options = {signal, giveUpAt: 0};
  return Promise.all([
    ...jobs.map((job) =>
      repeat(job.name, JOB_PAUSE_MS, () => runJob(services, job, options)),
    ),
    ...chores.map((chore) =>
      repeat(chore.name, chore.seconds * 1000, () => chore.run(services)).then(
        () => chore.stop?.(services),
      ),
    ),
  ]);
}

/** Keeps jobs and chores running. `stop` waits for those under way. */
export function createDueWork(services) {
  let stopping;
  let running;
  return {
    start() {
      stopping = new AbortController();
      setMaxListeners(0, stopping.signal);
      running = repeatAll(services, stopping.signal);
    },
    async stop() {
      stopping?.abort();
      await running;
    },
  };
}
