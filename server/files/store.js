import {invalid} from '../http/errors.js';

const PREFIX = '/api/files/';

export const fileUrl = (id) => `${PREFIX}${id}`;

export const fileIdOf = (url) => url.slice(PREFIX.length);

export const thumbnailKey = (id) => `${id}-thumbnail`;

/** The keys under which storage holds a file's bytes. */
export const storageKeys = ({id, thumbnailBytes}) =>
  thumbnailBytes ? [id, thumbnailKey(id)] : [id];

/**
 * Refuses `field` unless `url` is a file that the caller uploaded. Without this,
 * naming a stranger's file in a record would open it. Reviewers share theirs.
 */
export async function requireOwnFile(
  {db, account},
  url,
  field,
  kind = 'photo',
) {
  const file = await db
    .selectFrom('files')
    .innerJoin('accounts', 'accounts.id', 'files.ownerId')
    .selectAll('files')
    .where('files.id', '=', fileIdOf(url))
    .where('kind', '=', kind)
    .where('discardedAt', 'is', null)
    .where((where) =>
      account.role === 'reviewer'
        ? where('role', '=', 'reviewer')
        : where('ownerId', '=', account.id),
    )
    .executeTakeFirst();
  if (!file) throw invalid({[field]: `Upload the ${kind} first.`});
  return file;
}

/** Closes the files at once. A chore removes their bytes a day later. */
export async function discardFiles({db, now}, urls) {
  if (!urls.length) return;
  await db
    .updateTable('files')
    .set({discardedAt: now})
    .where('id', 'in', urls.map(fileIdOf))
    .execute();
}
