// A small file can describe a vast sheet, so each is read where its time and memory are bounded.
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import {ApiError, tooLarge} from '../../base/core/errors.js';

const THREAD = new URL('reading-thread.js', import.meta.url);
const HEAP_MB = 192;
const LONGEST_MS = 12_000;
const PAST_BOUNDS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const inTurn = pLimit(2);

async function onThread(workerData) {
  const worker = new Worker(THREAD, {
    workerData,
    resourceLimits: {maxOldGenerationSizeMb: HEAP_MB},
  });
  try {
    const [outcome] = await once(worker, 'message', {
      signal: AbortSignal.timeout(LONGEST_MS),
    });
    return outcome;
  } catch (error) {
    if (!PAST_BOUNDS.includes(error.code)) throw error;
    throw tooLarge(
      'This file is too large to open. Copy the patient list into a new one.',
    );
  } finally {
    await worker.terminate();
  }
}

/** As `readList`. */
export async function readListApart(input) {
  const {list, refusal} = await inTurn(onThread, input);
  if (list) return list;
  const {status, code, message, details} = refusal;
  throw new ApiError(status, code, message, details);
}
