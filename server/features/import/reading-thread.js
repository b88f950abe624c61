import {parentPort, workerData} from 'node:worker_threads';
import pick from 'lodash/pick.js';
import {ApiError} from '../../base/core/errors.js';
import {readList} from './read-list.js';

try {
  parentPort.postMessage({list: await readList(workerData)});
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  parentPort.postMessage({
    refusal: pick(error, 'status', 'code', 'message', 'details'),
  });
}
