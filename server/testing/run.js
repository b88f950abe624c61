// Runs the test files under the given folders in a few lanes. `node --test` gives each file
// a process of its own, and loading the server into it takes longer than most files' tests.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {run} from 'node:test';
import {spec} from 'node:test/reporters';
import {fileURLToPath} from 'node:url';
import partition from 'lodash/partition.js';
import {beginSharedRun, inSharedRun} from './shared-run.js';

const LANE = fileURLToPath(new URL('lane.js', import.meta.url));
// Tests also wait, for jobs and for other processes.
const LANES = Math.min(availableParallelism(), 8) + 1;
const SLOW = /runCommand|startServerProcess|sample: true|fast-check/;

const isSlow = (file) => SLOW.test(readFileSync(file, 'utf8'));

const testFilesUnder = (folder) =>
  readdirSync(folder, {recursive: true})
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

const files = process.argv.slice(2).flatMap(testFilesUnder);
if (!files.length) throw new Error('Name folders that hold test files.');

// The slow ones go first, so that the lanes end together.
const inOrder = partition(files, isSlow).flat();
beginSharedRun();
writeFileSync(inSharedRun('files.json'), JSON.stringify(inOrder));

run({files: Array(LANES).fill(LANE), concurrency: LANES})
  .on('test:fail', () => (process.exitCode = 1))
  .compose(spec)
  .pipe(process.stdout);
