import {readdirSync, readFileSync} from 'node:fs';
import {parse} from 'node:path';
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

/** What SQL cannot say is a module with `up(db, engine)`. */
const migration = (file, engine) => ({
  async up(db) {
    if (file.endsWith('.js')) {
      const {up} = await import(new URL(file, FOLDER));
      return up(db, engine);
    }
    for (const statement of statementsOf(file, engine)) {
      await sql.raw(statement).execute(db);
    }
  },
});

const nameOf = (file) => parse(file).name;

export const migrationNames = () => readdirSync(FOLDER).map(nameOf).sort();

/** Applies what is missing, all or nothing, up to `last` or to the newest. */
export async function migrate(db, engine, last = migrationNames().at(-1)) {
  const getMigrations = async () =>
    Object.fromEntries(
      readdirSync(FOLDER).map((file) => [
        nameOf(file),
        migration(file, engine),
      ]),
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
