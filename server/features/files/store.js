import {sql} from 'kysely';
import {invalid} from '../../base/core/errors.js';

const PREFIX = '/api/files/';

export const fileUrl = (id) => `${PREFIX}${id}`;

const FILE_URL = sql`${sql.lit(PREFIX)} || files.id`;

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
    .updateTable('files')
    // The row's lock settles a race with the chore that discards unused files.
    .set({unusedSince: null})
    .where('id', '=', fileIdOf(url))
    .where('kind', '=', kind)
    .where('discardedAt', 'is', null)
    .where(
      'ownerId',
      'in',
      account.role === 'reviewer'
        ? db.selectFrom('accounts').select('id').where('role', '=', 'reviewer')
        : [account.id],
    )
    .returning('id')
    .executeTakeFirst();
  if (!file) throw invalid({[field]: `Upload the ${kind} first.`});
}

/** A feature's `fileUse`, for a column that holds files' addresses. */
export const namedIn = (table, column) => (select) =>
  select.selectFrom(table).whereRef(`${table}.${column}`, '=', FILE_URL);
