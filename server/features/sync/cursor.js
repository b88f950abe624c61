// A cursor holds a place in the feed, and says which download and which shapes of records it belongs to.
import {crc32} from 'node:zlib';
import {z} from 'zod';
import {SYNCED_KINDS} from '#domain/sync/kinds.js';
import {newId} from '../../base/core/ids.js';
import {decodeCursor, encodeCursor} from '../../base/http/paging.js';
import {firstPlace} from './marks.js';

const PARTS = z.tuple([
  z.string(),
  z.int32(),
  z.string(),
  z.string(),
  z.literal(true).optional(),
]);

const SHAPES = crc32(
  Object.entries(SYNCED_KINDS)
    .map(([kind, {version}]) => kind + version)
    .sort()
    .join(),
).toString(36);

// A narrowed call skips ahead, which must not pass for the device having been served that far.
const isWholeFeed = ({query}) => !query.kinds && !query.id;

async function downloadOf({db, account: {deviceId}}) {
  const find = db
    .selectFrom('downloads')
    .select(['id', 'sequence'])
    .where('deviceId', '=', deviceId);
  const found = await find.executeTakeFirst();
  if (found) return found;
  await db
    .insertInto('downloads')
    .values({deviceId, id: newId(), sequence: 0})
    .onConflict((clash) => clash.doNothing())
    .execute();
  return find.executeTakeFirstOrThrow();
}

// A new id keeps the old cursor unknown, however far later writes get.
const begunAnew = ({db, account}) =>
  db
    .updateTable('downloads')
    .set({id: newId(), sequence: 0})
    .where('deviceId', '=', account.deviceId)
    .returning(['id', 'sequence'])
    .executeTakeFirstOrThrow();

/**
 * Where this call starts. The database remembers how far it has served each
 * device, so one that does not know the cursor was put back to an earlier state.
 */
export async function startOf(ctx) {
  const {cursor} = ctx.query;
  const given = cursor && decodeCursor(cursor, PARTS);
  const download = await downloadOf(ctx);
  if (!given) {
    return {
      download,
      place: await firstPlace(ctx),
      reset: false,
      restored: false,
    };
  }

  const [lineage, ...place] = given;
  const [id, shapes] = lineage.split(':');
  const isOverrun =
    isWholeFeed(ctx) && id === download.id && place[0] > download.sequence;
  const isKnown = id === download.id && !isOverrun;
  const reset = !isKnown || shapes !== SHAPES;
  return {
    download: isOverrun ? await begunAnew(ctx) : download,
    place: reset ? await firstPlace(ctx) : place,
    reset,
    restored: !isKnown && shapes === SHAPES,
  };
}

/** Notes that the device has been served up to `place`, and gives its cursor. */
export async function cursorAt(ctx, download, place) {
  const {db, account} = ctx;
  const [sequence] = place;
  if (isWholeFeed(ctx) && sequence > download.sequence) {
    await db
      .updateTable('downloads')
      .set({sequence})
      .where('deviceId', '=', account.deviceId)
      .where('sequence', '<', sequence)
      .execute();
  }
  return encodeCursor([`${download.id}:${SHAPES}`, ...place]);
}
