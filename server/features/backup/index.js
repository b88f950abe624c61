import sum from 'lodash/sum.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {readSettings} from '../../base/core/settings.js';
import {openDatabase, requireDatabase} from '../../base/db/index.js';
import {backUp} from './backup.js';
import {restore} from './restore.js';

// These open the database as it is: a backup must not migrate it first.
const moving = (move, verb) => async (folder, _options, command) => {
  const settings = readSettings(process.env, command.optsWithGlobals());
  if (move === backUp) requireDatabase(settings);
  const db = await openDatabase(settings);
  const {rows, faults} = await move(db, settings, folder).finally(() =>
    db.destroy(),
  );
  console.log(
    `${verb} ${sum(Object.values(rows))} rows and ${rows.files} files.`,
  );
  if (!faults.length) return;
  throw new OperatorError([...faults, 'Everything else is whole.'].join('\n'));
};

function commands(program) {
  program
    .command('backup')
    .description('Copy the database and the files, also while servers run')
    .argument('<folder>', 'a new folder')
    .action(moving(backUp, 'Backed up'));
  program
    .command('restore')
    .description('Fill an empty database, of either engine, from a backup')
    .argument('<folder>', 'the backup')
    .action(moving(restore, 'Restored'));
}

export default {commands};
