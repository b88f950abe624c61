// One process of `run.js`. It takes the next file that no other lane has, until none is left.
import {readFileSync} from 'node:fs';
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';
import {claim, inSharedRun} from './shared-run.js';

const files = JSON.parse(readFileSync(inSharedRun('files.json')));
for (const [index, file] of files.entries()) {
  // As a suite, a file keeps its hooks to itself.
  if (claim(index)) await describe(file, () => import(pathToFileURL(file)));
}
