// A discarded file is closed at once, and its bytes go a day later.
import {sql} from 'kysely';
import {addMinutes} from '#domain/calendar.js';
import {fileIdOf, storageKeys} from './store.js';

const DAY = 24 * 60;
// As long as an Idempotency-Key can repeat the upload's answer.
const UNUSED_KEPT_MINUTES = 90 * DAY;
const IN_USE_CHECK_MINUTES = 30 * DAY;
const BATCH = 500;

/** A condition on `files`: some feature still needs the file. */
const isInUse =
  ({fileUses}) =>
  (builder) =>
    builder.or(
      fileUses.map((usesOf) =>
        builder.exists(usesOf(builder).select(sql`1`.as('use'))),
      ),
    );

const discardIfUnused = ({db, now, services}) =>
  db
    .updateTable('files')
    .set({discardedAt: now})
    .where((where) => where.not(isInUse(services.registry)(where)));

/** For files that were just taken off a record. One that is used elsewhere stays. */
export async function discardFiles(ctx, urls) {
  if (!urls.length) return;
  await discardIfUnused(ctx).where('id', 'in', urls.map(fileIdOf)).execute();
}

/** For a deleted account. What a kept record uses stays. */
export const discardUploadsOf = (ctx, ownerId) =>
  discardIfUnused(ctx)
    .where('ownerId', '=', ownerId)
    .where('discardedAt', 'is', null)
    .execute();

/** Discards a file that two checks, 90 days apart, found unused. */
export async function discardUnused({db, registry, clock}) {
  const now = clock.now();
  const due = await db
    .selectFrom('files')
    .select('id')
    .where('discardedAt', 'is', null)
    .where('checkAt', '<=', now)
    .orderBy('checkAt')
    .limit(BATCH)
    .execute();
  if (!due.length) return;
  // Each step moves `checkAt` on, and so leaves the rest to the next.
  const stillDue = db
    .updateTable('files')
    .where(
      'id',
      'in',
      due.map(({id}) => id),
    )
    .where('checkAt', '<=', now);
  await stillDue
    .where(isInUse(registry))
    .set({unusedSince: null, checkAt: addMinutes(now, IN_USE_CHECK_MINUTES)})
    .execute();
  await stillDue
    .where('unusedSince', 'is', null)
    .set({unusedSince: now, checkAt: addMinutes(now, UNUSED_KEPT_MINUTES)})
    .execute();
  await stillDue
    .where('unusedSince', 'is not', null)
    .set({discardedAt: now})
    .execute();
}

export async function removeDiscarded({db, storage, clock}) {
  // A backup that began before the discard still needs the bytes.
  const aDayAgo = addMinutes(clock.now(), -DAY);
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where('discardedAt', '<', aDayAgo)
    .limit(BATCH)
    .execute();
  for (const file of files) {
    await Promise.all(storageKeys(file).map(storage.remove));
    await db.deleteFrom('files').where('id', '=', file.id).execute();
  }
}
