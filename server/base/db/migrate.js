import {readdirSync, readFileSync} from 'node:fs';
import {Migrator, sql} from 'kysely';
import {OperatorError} from '../core/operator-error.js';

const FOLDER = new URL('migrations/', import.meta.url);

function statementsOf(file, engine) {
  const source = readFileSync(new URL(file, FOLDER), 'utf8').replace(
    /--.*/g,
    '',
  );
  // Byte order, as in SQLite, so that both engines sort and page alike.
  const portable =
    engine === 'postgres'
      ? source.replace(/(?<=[\w"] +)text\b(?!")/g, 'text collate "C"')
      : source;
  return portable.split(/;\s*$/m).filter((statement) => statement.trim());
}

function migration(file, engine) {
  return {
    async up(db) {
      for (const statement of statementsOf(file, engine)) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}

export const migrationNames = () =>
  readdirSync(FOLDER)
    .map((file) => file.replace(/\.sql$/, ''))
    .sort();

/** Applies what is missing, all or nothing, up to `last` or to the newest. */
export async function migrate(db, engine, last = migrationNames().at(-1)) {
  const getMigrations = async () =>
    Object.fromEntries(
      migrationNames().map((name) => [name, migration(`${name}.sql`, engine)]),
    );
  const migrator = new Migrator({db, provider: {getMigrations}});
  const {error} = await migrator.migrateTo(last);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Upgrade remote-rehab to open it.',
    );
  }
  if (error) throw error;
}
