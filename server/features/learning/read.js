import groupBy from 'lodash/groupBy.js';
import {recordOf, within} from '#domain/learning/record.js';
import {ENTRY_FIELDS} from '#domain/learning/schemas.js';
import {selectSignedUp, therapistView} from '../activities/read.js';

async function readEntries(ctx, condition) {
  const entries = ctx.own('learningEntries').where(condition);
  const photos = await ctx
    .own('learningPhotos')
    .selectAll()
    .where('entryId', 'in', entries.select('id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const photosOf = groupBy(photos, 'entryId');
  const rows = await entries.select(['id', ...ENTRY_FIELDS]).execute();
  return rows.map((entry) => ({
    ...entry,
    photos: (photosOf[entry.id] ?? []).map(({id, url}) => ({id, url})),
  }));
}

export const loadEntries = (ctx, ids) =>
  readEntries(ctx, (where) => where('id', 'in', ids));

const selectReflections = (ctx) =>
  ctx.own('activityReflections').select(['activityId as id', 'reflection']);

export const loadReflections = (ctx, activityIds) =>
  selectReflections(ctx).where('activityId', 'in', activityIds).execute();

export const targetView = ({year, hours}) => ({id: String(year), year, hours});

/** All of them, since they are few. */
export async function loadTargets(ctx) {
  const targets = await ctx.own('learningTargets').selectAll().execute();
  return targets.map(targetView);
}

export const selectAttended = ({db, account}) =>
  selectSignedUp(db, account.id).where('mine.attended', '=', true);

/** The caller's record for a period, latest first. */
export async function readRecord(ctx, period) {
  const record = recordOf({
    activities: (await selectAttended(ctx).execute()).map(therapistView),
    reflections: await selectReflections(ctx).execute(),
    entries: await readEntries(ctx, (where) =>
      where.between('date', period.from, period.to),
    ),
  });
  return within(record, period);
}
