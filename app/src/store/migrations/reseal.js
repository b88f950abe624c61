import chunk from 'lodash/chunk';
import {UNREADABLE} from '../vault';

// A row can be a photo.
const ROWS_AT_A_TIME = 20;

/** Writes again, under today's cipher, each value that `former` opens. The others are done, or damaged. */
export async function reseal(former, vault) {
  for (const keys of chunk(await former.keys(), ROWS_AT_A_TIME)) {
    const values = await former.read(keys);
    const opened = keys
      .map((key, index) => [key, values[index]])
      .filter(([, value]) => value !== UNREADABLE);
    await vault.write(Object.fromEntries(opened));
  }
}
