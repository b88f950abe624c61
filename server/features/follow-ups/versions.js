// The versions of a note that its own row does not carry.
import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';
import {amendmentCount} from '#domain/follow-ups/notes.js';

export async function withEveryVersion(db, followUp) {
  const {id, earlierVersions} = followUp;
  if (amendmentCount(followUp) === earlierVersions.length) return followUp;
  const between = await db
    .selectFrom('followUpVersions')
    .select('version')
    .where('followUpId', '=', id)
    .execute();
  const versions = [...earlierVersions, ...between.map(({version}) => version)];
  return {...followUp, earlierVersions: sortBy(versions, 'number')};
}

/** Keeps the version that `before` carried and `after` no longer does. */
export async function setVersionAside(ctx, before, after) {
  const [version] = differenceBy(
    before.earlierVersions,
    after.earlierVersions,
    'number',
  );
  if (!version) return;
  await ctx.db
    .insertInto('followUpVersions')
    .values({
      followUpId: after.id,
      number: version.number,
      therapistId: ctx.account.id,
      patientId: after.patientId,
      version: JSON.stringify(version),
    })
    .execute();
}
