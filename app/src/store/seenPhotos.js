import sumBy from 'lodash/sumBy';
import {takingTurns} from '../utils/scheduling';

const INDEX = 'seen-photos';
// In characters of a data URI. A larger photo still shows offline, from its thumbnail.
const LARGEST_PHOTO = 1_000_000;
const MOST_KEPT = 30_000_000;

const rowOf = ({path, params}) => `seen-photo${path}/${params.size ?? 'whole'}`;

/** Gives `load(request)`, which keeps the latest photos in the vault. A file never changes. */
export function seenPhotos({vault, request, mostKept = MOST_KEPT}) {
  const inTurn = takingTurns();

  async function keep(row, photo) {
    const [stored] = await vault.read([INDEX]);
    const others = Array.isArray(stored) ? stored : [];
    const index = [
      ...others.filter((each) => each.row !== row),
      {row, length: photo.length},
    ];
    const changes = {[row]: photo, [INDEX]: index};
    while (sumBy(index, 'length') > mostKept) changes[index.shift().row] = null;
    await vault.write(changes);
  }

  // A failure of the disk costs only a fetch.
  return async (options) => {
    const row = rowOf(options);
    const [kept] = await vault.read([row]).catch(() => []);
    if (typeof kept === 'string') return kept;
    const photo = await request(options);
    if (photo.length <= LARGEST_PHOTO) {
      inTurn(() => keep(row, photo)).catch(() => {});
    }
    return photo;
  };
}
