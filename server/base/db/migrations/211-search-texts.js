// Writes the stored search texts anew, without punctuation and in plain digits and letters.
import {searchTextOf} from '#domain/patients/search-text.js';
import {searchable} from '#domain/search.js';

const ROWS_AT_ONCE = 1000;

async function rewrite(db, table, column, sources, textOf) {
  for (let last = ''; ;) {
    const rows = await db
      .selectFrom(table)
      .select(['id', column, ...sources])
      .where('id', '>', last)
      .orderBy('id')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (rows.length === 0) return;
    for (const row of rows) {
      const text = textOf(row);
      if (text === row[column]) continue;
      await db
        .updateTable(table)
        .set({[column]: text})
        .where('id', '=', row.id)
        .execute();
    }
    last = rows.at(-1).id;
  }
}

export async function up(db) {
  await rewrite(
    db,
    'patients',
    'searchText',
    ['name', 'diagnosis', 'phone'],
    searchTextOf,
  );
  await rewrite(db, 'experts', 'foldedName', ['name'], ({name}) =>
    searchable(name),
  );
  for (const table of ['history', 'sessions', 'activities']) {
    await rewrite(db, table, 'searchText', [], ({searchText}) =>
      searchable(searchText),
    );
  }
}
