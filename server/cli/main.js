#!/usr/bin/env node
import {Command} from 'commander';
import {OperatorError} from '../base/core/operator-error.js';
import {features} from '../features/index.js';
import {ApiError} from '../base/core/errors.js';
import {onDatabase} from './on-database.js';
import {serverCommands} from './serve.js';

// Whatever the commands write holds patient data, and is for this user alone.
process.umask(0o077);

function explain(error) {
  const refusal = error instanceof ApiError ? error.toJSON() : error.refusal;
  const fields = Object.entries(refusal?.fields ?? {});
  if (fields.length) {
    return fields.map((pair) => pair.filter(Boolean).join(': ')).join('\n');
  }
  if (refusal) return refusal.message;
  const isForOperator =
    error instanceof OperatorError || error.syscall || error.severity;
  return isForOperator ? error.message : error.stack;
}

const program = new Command('remote-rehab')
  .description('The Remote Rehab server, and the commands that manage it')
  .option('--data <folder>', 'the data folder (default: data/server)')
  .configureHelp({showGlobalOptions: true});

serverCommands(program);
for (const feature of features) feature.commands?.(program, onDatabase);

if (process.argv.includes('patient')) {
  const {patientCommands} = await import('../stand-in/patient/index.js');
  patientCommands(program);
} else {
  program.command('patient').description("Act as a patient's companion app");
}

await program.parseAsync().catch((error) => {
  console.error(explain(error));
  process.exit(1);
});
