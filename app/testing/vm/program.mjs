// A release bundle with the stand-in for the native side before it, as source and as bytecode.
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {build} from 'vite';
import {
  buildFolder,
  compileToBytecode,
  writeBundle,
} from '../../scripts/releaseBundle.mjs';

export const VM = process.env.HERMES;
export const VM_FLAGS = ['-Xmicrotask-queue', '-w'];

/** Why nothing can run, or null. */
export function missingVm() {
  if (VM && existsSync(VM)) return null;
  const cause = VM ? `there is none at ${VM}` : 'HERMES is not set';
  return `No Hermes VM: ${cause}. Set HERMES to a \`hermes\` program of React Native's version.`;
}

/** Hermes reads only ASCII quickly. */
export const asciiJson = (value) =>
  JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (each) => `\\u${each.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

async function nativeSide() {
  const entry = fileURLToPath(new URL('inside/main.js', import.meta.url));
  const [{output}] = await build({
    configFile: false,
    logLevel: 'warn',
    build: {
      write: false,
      minify: false,
      lib: {entry, formats: ['iife'], name: 'nativeSide'},
    },
  });
  return output[0].code;
}

export async function buildProgram(platform) {
  const folder = buildFolder(`vm-${platform}`);
  const bundle = await readFile(await writeBundle(platform, folder), 'utf8');
  const source = `${await nativeSide()}\nglobalThis.runBundle = function () {${bundle}\n};`;
  const file = path.join(folder, 'replay.js');
  await writeFile(file, `${source}\nphone.replay();`);
  return {platform, folder, source, bytecode: compileToBytecode(file)};
}

/**
 * Plays the messages of one run again, on the optimised bytecode that a release ships. It must ask
 * for the same things, with no error. Gives each message's `{startedAt, endedAt}`.
 */
export async function replay({folder, bytecode}, {messages, callCounts}) {
  const file = path.join(folder, 'run.hbc');
  const appended = Buffer.from(asciiJson(messages));
  await writeFile(file, [await readFile(await bytecode), appended]);
  const {stdout} = await promisify(execFile)(VM, [...VM_FLAGS, file], {
    maxBuffer: 2 ** 28,
  });
  const turns = JSON.parse(stdout.slice(stdout.indexOf('@') + 1));
  turns.forEach(({errors, calls}, index) => {
    if (errors.length) throw new Error(`In the bytecode: ${errors[0]}`);
    if (calls !== callCounts[index]) {
      throw new Error(`The bytecode parted from its source at step ${index}.`);
    }
  });
  return turns;
}
