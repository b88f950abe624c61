/*
 * The on-demand records on disk. A first download leaves one row for each patient, their bundle,
 * unopened as it came. A record that changes later gets a row of its own, which wins.
 */
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import {BUNDLE, BUNDLED_KINDS} from '#domain/sync/kinds.js';
import {UNREADABLE} from '../vault';
import {openBundle} from './bundles';

// The row of a record that is no more, and that the bundle may still hold.
const NONE = false;

export const keyOf = ({kind, id}) => `${kind}/${id}`;

const bundleKeyOf = ({id}) => keyOf({kind: BUNDLE, id});

export function createSavedDetails(vault) {
  const unwritten = new Map();
  // Every row that may be on disk, once a removal has needed to know.
  let there = null;

  async function readRows(keys) {
    const pending = keys.map((key) => unwritten.get(key));
    const stored = await vault
      .read(keys)
      .catch(() => keys.map(() => UNREADABLE));
    return Object.fromEntries(
      keys.map((key, index) => [
        key,
        pending[index] === undefined ? stored[index] : pending[index],
      ]),
    );
  }

  /** For each `{kind, id}`: its record, null, or UNREADABLE. */
  async function read(names) {
    const rows = await readRows(
      uniq([...names.map(keyOf), ...names.map(bundleKeyOf)]),
    );
    const opened = memoize(openBundle);
    return names.map((name) => {
      const own = rows[keyOf(name)];
      if (own !== null) return own === NONE ? null : own;
      const bundle = rows[bundleKeyOf(name)];
      if (bundle === null || bundle === UNREADABLE) return bundle;
      return opened(bundle)[name.kind] ?? null;
    });
  }

  function forget(id) {
    for (const kind of [BUNDLE, ...BUNDLED_KINDS]) {
      unwritten.set(keyOf({kind, id}), null);
    }
  }

  function put({kind, id, record}) {
    if (kind === BUNDLE) forget(id);
    unwritten.set(
      keyOf({kind, id}),
      kind === BUNDLE ? record : (record ?? NONE),
    );
  }

  async function write() {
    const written = [...unwritten];
    // Removing a row costs as much as writing one, and most of these were never there.
    if (written.some(([, row]) => row === null))
      there ??= new Set(await vault.keys());
    const needed = written.filter(
      ([key, row]) => row !== null || there.has(key),
    );
    for (const [key] of needed) there?.add(key);
    await vault.write(Object.fromEntries(needed));
    for (const [key, row] of written) {
      if (unwritten.get(key) === row) unwritten.delete(key);
    }
  }

  return {read, put, forget, write};
}
