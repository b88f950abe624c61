import {followUpEntry} from '#domain/follow-ups/history.js';
import {KEPT_ON_THE_PHONE} from '#domain/follow-ups/notes.js';
import {recordHistory} from '../history/record.js';
import {latestPerPatient} from '../../base/sync/latest.js';

export const IN_DATE_ORDER = ['date', 'sequence'];

export const viewOf = ({therapistId, ...followUp}) => followUp;

const columnsOf = (followUp) => ({
  ...followUp,
  measurement: followUp.measurement && JSON.stringify(followUp.measurement),
  earlierVersions: JSON.stringify(followUp.earlierVersions),
});

export const followUpsOf = (ctx, patientId) =>
  ctx.own('followUps').where('patientId', '=', patientId);

export async function nextSequence(ctx, patientId) {
  const last = await followUpsOf(ctx, patientId)
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.sequence ?? 0) + 1;
}

/** All of a patient's follow-ups, without the text that the state does not need. */
export const replayFacts = (ctx, patientId) =>
  followUpsOf(ctx, patientId)
    .select(['id', 'sequence', 'date', 'channel', 'outcome', 'nextDate'])
    .select(['createdAt', 'enteredInErrorAt'])
    .execute();

async function publish(ctx, followUp) {
  const {id: therapistId, timeZone} = ctx.account;
  const {patientId, findings, measurement} = followUp;
  await recordHistory(ctx, {
    ...followUpEntry(followUp, timeZone),
    therapistId,
    patientId,
    searchText: `${findings} ${measurement?.name ?? ''}`,
  });
  ctx.changed(therapistId, 'patientFollowUps', patientId);
}

export async function insertFollowUp(ctx, followUp) {
  await ctx.db
    .insertInto('followUps')
    .values({...columnsOf(followUp), therapistId: ctx.account.id})
    .execute();
  await publish(ctx, followUp);
}

export async function updateFollowUp(ctx, followUp) {
  await ctx.db
    .updateTable('followUps')
    .set(columnsOf(followUp))
    .where('id', '=', followUp.id)
    .execute();
  await publish(ctx, followUp);
  // One too old to be on the phone is read by its own request.
  ctx.emit(ctx.account.id, 'stale', {tags: ['FollowUp']});
}

export async function syncedFollowUps(ctx, ids) {
  const latest = await latestPerPatient(
    ctx,
    ctx.own('followUps').where('patientId', 'in', ids),
    {by: IN_DATE_ORDER, count: KEPT_ON_THE_PHONE},
  );
  return ids.map((id) => ({id, items: (latest[id] ?? []).map(viewOf)}));
}
