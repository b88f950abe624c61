import chunk from 'lodash/chunk';
import {takingTurns} from '../utils/scheduling';

const LONGEST_ROW = 500_000;
// Before Android 12, SQLite takes at most 999 values in one statement.
const MOST_ROWS_PER_QUERY = 900;
// Sealed text is base64 and dots, so it never holds this mark.
const PART_MARK = '#';
// Storage cannot write and delete in one transaction, so a row is blanked first.
const BLANK = '';

/** What `read` gives for a row that fails to decrypt. */
export const UNREADABLE = Symbol('unreadable');

const partsOf = (row, count) =>
  Array.from({length: count}, (_, index) => `${row}${PART_MARK}${index}`);

function rowsOf(row, sealed) {
  if (sealed.length <= LONGEST_ROW) return {[row]: sealed};
  const parts = partsOf(row, Math.ceil(sealed.length / LONGEST_ROW));
  const rows = {[row]: PART_MARK + parts.length};
  parts.forEach((part, index) => {
    rows[part] = sealed.slice(index * LONGEST_ROW, (index + 1) * LONGEST_ROW);
  });
  return rows;
}

/** One account's encrypted JSON values in a storage. A long value is split over small rows. */
export function createVault(storage, cipher, accountId) {
  const prefix = `${accountId}/`;
  const inTurn = takingTurns();
  let storedParts = null;
  let closed = false;

  const ownRows = async () =>
    (await storage.getAllKeys()).filter((row) => row.startsWith(prefix));

  async function joined(row, head) {
    if (!head.startsWith(PART_MARK)) return head;
    const parts = partsOf(row, Number(head.slice(1)));
    const found = await storage.getMany(parts);
    return parts.map((part) => found[part]).join('');
  }

  async function valueOf(row, head) {
    if (!head) return null;
    const sealed = await joined(row, head);
    return cipher
      .open(sealed, row)
      .then(JSON.parse)
      .catch(() => UNREADABLE);
  }

  async function sealAll(changes) {
    const sealed = await Promise.all(
      Object.entries(changes).map(async ([key, value]) => {
        const row = prefix + key;
        if (value === null) return {[row]: BLANK};
        return rowsOf(row, await cipher.seal(JSON.stringify(value), row));
      }),
    );
    return Object.assign({}, ...sealed);
  }

  async function commit(changes) {
    const isPart = (row) => row.includes(PART_MARK);
    storedParts ??= new Set((await ownRows()).filter(isPart));
    const rows = await sealAll(changes);
    for (const part of storedParts) {
      if (part.split(PART_MARK)[0] in rows) rows[part] ??= BLANK;
    }
    await storage.setMany(rows);

    const written = Object.keys(rows);
    for (const part of written.filter(isPart)) {
      storedParts[rows[part] === BLANK ? 'delete' : 'add'](part);
    }
    const blanks = written.filter((row) => rows[row] === BLANK);
    // The write stands even if this fails: a blank row reads as missing.
    if (blanks.length) await storage.removeMany(blanks).catch(() => {});
  }

  const whileOpen = (task) =>
    inTurn(() => {
      if (closed) throw new Error('The vault is closed.');
      return task();
    });

  async function read(wanted) {
    if (!wanted.length) return [];
    const rows = wanted.map((key) => prefix + key);
    const heads = await storage.getMany(rows);
    return Promise.all(rows.map((row) => valueOf(row, heads[row])));
  }

  const keys = async () =>
    (await ownRows())
      .filter((row) => !row.includes(PART_MARK))
      .map((row) => row.slice(prefix.length));

  return {
    keys,
    read,
    /** The `[name, value]` pairs whose keys are `folder/name`. */
    async readFolder(folder) {
      const start = `${folder}/`;
      const names = (await keys())
        .filter((key) => key.startsWith(start))
        .map((key) => key.slice(start.length));
      const values = await read(names.map((name) => `${folder}/${name}`));
      return names
        .map((name, index) => [name, values[index]])
        .filter(([, value]) => value !== null);
    },
    /** Stores all of `{key: value}` or none of it. Null deletes. */
    write: (changes) =>
      whileOpen(() => Object.keys(changes).length && commit(changes)),
    clear: () =>
      whileOpen(async () => {
        for (const rows of chunk(await ownRows(), MOST_ROWS_PER_QUERY)) {
          await storage.removeMany(rows);
        }
      }),
    /** Lets the writes already asked for finish, and refuses later ones. */
    close: () =>
      inTurn(() => {
        closed = true;
      }),
  };
}
