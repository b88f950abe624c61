import {followUpEntry, followUpTexts} from '#domain/follow-ups/history.js';
import {recordHistory} from '../history/record.js';
import {setVersionAside} from './versions.js';

export const IN_DATE_ORDER = ['date', 'sequence'];

export const viewOf = ({therapistId, ...followUp}) => followUp;

const columnsOf = (followUp) => ({
  ...followUp,
  measurements: JSON.stringify(followUp.measurements),
  earlierVersions: JSON.stringify(followUp.earlierVersions),
  replacedBooking:
    followUp.replacedBooking && JSON.stringify(followUp.replacedBooking),
});

export const followUpsOf = (ctx, patientId) =>
  ctx.own('followUps').where('patientId', '=', patientId);

/** All of a patient's follow-ups, without their text. */
export const factsOf = (ctx, patientId) =>
  followUpsOf(ctx, patientId)
    .select(['id', 'sequence', 'date', 'channel', 'outcome', 'nextDate'])
    .select(['measurements', 'replacedBooking'])
    .select(['createdAt', 'enteredInErrorAt'])
    .execute();

export async function nextSequence(ctx, patientId) {
  const last = await followUpsOf(ctx, patientId)
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.sequence ?? 0) + 1;
}

/** `before` is the entry's earlier search text. Each of its words is kept once, so that every version stays findable. */
async function publish(ctx, followUp, before = '') {
  const {id: therapistId, timeZone} = ctx.account;
  const {patientId} = followUp;
  const texts = followUpTexts(followUp)
    .filter(({source}) => source !== 'earlier')
    .map(({text}) => text);
  await recordHistory(ctx, {
    ...followUpEntry(followUp, timeZone),
    therapistId,
    patientId,
    searchText: [...texts, ...new Set(before.split(' '))].join(' '),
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

export async function updateFollowUp(ctx, before, followUp) {
  const {id} = followUp;
  await setVersionAside(ctx, before, followUp);
  await ctx.db
    .updateTable('followUps')
    .set(columnsOf(followUp))
    .where('id', '=', id)
    .execute();
  const entry = await ctx
    .own('history')
    .select('searchText')
    .where('id', '=', id)
    .executeTakeFirst();
  await publish(ctx, followUp, entry?.searchText);
  // One too old to be on the phone is read by its own request, or from the history's pages.
  ctx.emit(ctx.account.id, 'stale', {tags: ['FollowUp']});
}
