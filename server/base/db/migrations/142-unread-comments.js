// Comments of the last week start out unread, and reach the therapists' phones.
import {sql} from 'kysely';
import {readInstallation} from '../installation.js';

const WEEK_MS = 7 * 86_400_000;

export async function up(db) {
  const {heldAt} = await readInstallation(db);
  const now = heldAt ? Date.parse(heldAt) : Date.now();
  await db
    .updateTable('sessions')
    .set({unreadAt: sql.ref('recordedAt')})
    .where('comment', '!=', '')
    .where('recordedAt', '>=', new Date(now - WEEK_MS).toISOString())
    .execute();
  await sql`update feeds set sequence = sequence + 1`.execute(db);
  await sql`insert into changes ("therapistId", kind, id, sequence)
    select sessions."therapistId", 'comment', id, sequence
    from sessions join feeds on feeds."therapistId" = sessions."therapistId"
    where "unreadAt" is not null`.execute(db);
}
