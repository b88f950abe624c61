// Reads and writes for the most frequent calls. Each is written for one call,
// and those that meet in a transaction travel as one statement.
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import {batched} from './batching/batched.js';
import {insertAll, updateAll} from './lists.js';

/**
 * Makes a function `(db, values)` that resolves with the rows of the select
 * `build(db, values)`. It is built once, with placeholders for the values,
 * which must be texts, whole numbers or booleans, and never null.
 */
export function lookup(build, options) {
  const readerFor = memoize((adapter) => adapter.lookupOf(build, options));
  readerFor.cache = new WeakMap();
  return (db, values) => readerFor(db.getExecutor().adapter)(db, values);
}

const inserter = memoize((table) =>
  batched(async (db, rows) => {
    for (const alike of Object.values(groupBy(rows, Object.keys))) {
      await insertAll(db, table, alike);
    }
  }),
);

const updater = memoize((table) =>
  batched((db, rows) => updateAll(db, table, rows)),
);

/** In a transaction, a failure surfaces at the next read or at the commit. */
export const insertRow = (db, table, row) => inserter(table)(db, row);

/** Gives the row with this `id` the values that are not undefined. Fails as `insertRow` does. */
export const updateRow = (db, table, row) => updater(table)(db, row);
