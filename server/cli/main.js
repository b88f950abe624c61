#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';
import {OperatorError} from '../base/core/operator-error.js';
import {ApiError} from '../base/core/errors.js';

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

// The stand-in patient only calls a server, and needs none of its code.
const [command] = program.parseOptions(process.argv.slice(2)).operands;
if (command !== 'patient') {
  // `require` loads these thousand modules a quarter sooner than `import` does.
  const require = createRequire(import.meta.url);
  const {features} = require('../features/index.js');
  const {onDatabase} = require('./on-database.js');
  require('./serve.js').serverCommands(program);
  for (const feature of features) feature.commands?.(program, onDatabase);
}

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
