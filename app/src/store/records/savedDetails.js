/*
 * The on-demand records on disk. A first download leaves one row for each patient, their bundle,
 * unopened as it came. A record that changes later gets a row of its own, which wins.
 */
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import {BUNDLE, BUNDLED_KINDS} from '#domain/sync/kinds.js';
import {UNREADABLE} from '../vault';
import {openBundle} from './bundles';

// The row of a record that is no more, and that the bundle may still hold.
const NONE = false;

export const keyOf = ({kind, id}) => `${kind}/${id}`;

const bundleKeyOf = ({id}) => keyOf({kind: BUNDLE, id});

export function createSavedDetails(vault) {
  let unwritten = {};

  async function readRows(keys) {
    const pending = pick(unwritten, keys);
    const stored = await vault
      .read(keys)
      .catch(() => keys.map(() => UNREADABLE));
    return {
      ...Object.fromEntries(keys.map((key, index) => [key, stored[index]])),
      ...pending,
    };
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
      unwritten[keyOf({kind, id})] = null;
    }
  }

  function put({kind, id, record}) {
    if (kind === BUNDLE) forget(id);
    unwritten[keyOf({kind, id})] = kind === BUNDLE ? record : (record ?? NONE);
  }

  async function write() {
    const written = {...unwritten};
    // Removing a row costs as much as writing one, and most of these were never there.
    const isRemoving = Object.values(written).includes(null);
    const there = new Set(isRemoving ? await vault.keys() : []);
    await vault.write(
      pickBy(written, (row, key) => row !== null || there.has(key)),
    );
    unwritten = pickBy(unwritten, (row, key) => row !== written[key]);
  }

  return {read, put, forget, write};
}
