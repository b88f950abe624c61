import {readFile} from 'node:fs/promises';
import sum from 'lodash/sum.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {readSettings} from '../../base/core/settings.js';
import {openDatabase, requireDatabase} from '../../base/db/index.js';
import {openStorage} from '../../base/storage/storage.js';
import {backUp} from './backup.js';
import {closeAgain} from './close-again.js';
import {closingListeners, readClosings} from './closings.js';
import {restore} from './restore.js';

const NO_CLOSINGS =
  'The files here hold no closings.json. If the old server has one, run "close-again" on it before you start this one.';

const settingsOf = (command) =>
  readSettings(process.env, command.optsWithGlobals());

// These open the database as it is: a backup must not migrate it first.
async function moved(move, verb, settings, folder) {
  const db = await openDatabase(settings);
  const {rows, faults} = await move(db, settings, folder).finally(() =>
    db.destroy(),
  );
  console.log(
    `${verb} ${sum(Object.values(rows))} rows and ${rows.files} files.`,
  );
  return faults;
}

function refuseFaults(faults) {
  if (!faults.length) return;
  throw new OperatorError([...faults, 'Everything else is whole.'].join('\n'));
}

async function repeatClosings({services}, closings) {
  const sentences = await closeAgain(services, closings);
  console.log(sentences.join('\n') || 'Nothing was closed after the backup.');
}

const closingsIn = (file) =>
  readFile(file, 'utf8')
    .then(JSON.parse)
    .catch(() => {
      throw new OperatorError(`${file} is not a list of closings.`);
    });

function commands(program, onDatabase) {
  program
    .command('backup')
    .description('Copy the database and the files, also while servers run')
    .argument('<folder>', 'a new folder')
    .action(async (folder, _options, command) => {
      const settings = settingsOf(command);
      requireDatabase(settings);
      refuseFaults(await moved(backUp, 'Backed up', settings, folder));
    });
  program
    .command('restore')
    .description('Fill an empty database, of either engine, from a backup')
    .argument('<folder>', 'the backup')
    .action(async (folder, _options, command) => {
      const settings = settingsOf(command);
      const closings = await readClosings(await openStorage(settings));
      const faults = await moved(restore, 'Restored', settings, folder);
      if (closings) await onDatabase(repeatClosings)(closings, command);
      else console.log(NO_CLOSINGS);
      refuseFaults(faults);
    });
  program
    .command('close-again')
    .description('Repeat the suspensions and the like that a restore undid')
    .argument('<file>', "the old server's closings.json")
    .action(async (file, _options, command) =>
      onDatabase(repeatClosings)(await closingsIn(file), command),
    );
}

export default {commands, listeners: closingListeners};
