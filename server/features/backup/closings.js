// A backup cannot know what was closed after it. So each closing is also listed
// beside the files, where it outlives the database.
import {json} from 'node:stream/consumers';
import {newId} from '../../base/core/ids.js';
import {isMissing} from '../../base/storage/storage.js';

const KEY = 'closings.json';

/** The list that the servers on this storage kept, or null. */
export async function readClosings(storage) {
  try {
    return await json(await storage.get(KEY));
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
}

/** Another writer may finish first with a newer list, so each writes until the table has stood still. */
async function writeClosings({db, storage}, written) {
  const list = JSON.stringify(
    await db.selectFrom('closings').selectAll().orderBy('id').execute(),
  );
  if (list === written) return;
  await storage.replace(KEY, new Blob([list]));
  await writeClosings({db, storage}, list);
}

async function withdraw(ctx, kind, subjectId) {
  await ctx.db
    .deleteFrom('closings')
    .where((where) => where.and({kind, subjectId}))
    .execute();
  ctx.afterCommit(() => writeClosings(ctx.services));
}

export async function noteClosing(ctx, kind, subjectId, at = ctx.now) {
  await withdraw(ctx, kind, subjectId);
  await ctx.db
    .insertInto('closings')
    .values({id: newId(), kind, subjectId, at})
    .execute();
}

const STATES = {
  suspension: 'suspendedAt',
  rejection: 'contactEndedAt',
  deletion: 'deletedAt',
};

async function noteAccountChange(ctx, {account, before}) {
  const hasChanged = (column) => account[column] !== before[column];
  for (const [kind, column] of Object.entries(STATES)) {
    if (!hasChanged(column)) continue;
    await (account[column] ? noteClosing : withdraw)(ctx, kind, account.id);
  }
  if (account.deletedAt) return;
  if (hasChanged('passwordHash'))
    await noteClosing(ctx, 'password', account.id);
  if (['email', 'phone'].some((way) => before[way] && hasChanged(way))) {
    await noteClosing(ctx, 'address', account.id);
  }
}

export const closingListeners = {
  'account-changed': noteAccountChange,
  'account-erasing': (ctx, {account}) =>
    noteClosing(ctx, 'erasure', account.id),
  'patient-unlinked': (ctx, {patient}) => noteClosing(ctx, 'link', patient.id),
  async 'patient-linked'(ctx, {patient, before}) {
    const isTakenOver = ![null, patient.appUserId].includes(before.appUserId);
    if (isTakenOver) await noteClosing(ctx, 'link', patient.id);
  },
};
