// One process of `run.js`. It takes the next file that no other lane has, until none is left.
import {mkdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';

const queue = process.env.TEST_QUEUE;

function claim(index) {
  try {
    mkdirSync(join(queue, String(index)));
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  }
}

const files = JSON.parse(readFileSync(join(queue, 'files.json')));
for (const [index, file] of files.entries()) {
  // As a suite, a file keeps its hooks to itself.
  if (claim(index)) await describe(file, () => import(pathToFileURL(file)));
}
