// Facts about the database itself, such as whether it belongs to the stand-in.

export async function readInstallation(db) {
  const rows = await db.selectFrom('installation').selectAll().execute();
  return Object.fromEntries(rows.map(({name, value}) => [name, value]));
}

export const setInstallation = (db, name, value) =>
  db
    .insertInto('installation')
    .values({name, value})
    .onConflict((clash) => clash.column('name').doUpdateSet({value}))
    .execute();

/** Stores those facts that the database lacks, and returns all that it has. */
export async function initInstallation(db, facts) {
  await db
    .insertInto('installation')
    .values(Object.entries(facts).map(([name, value]) => ({name, value})))
    .onConflict((clash) => clash.doNothing())
    .execute();
  return readInstallation(db);
}
