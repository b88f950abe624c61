import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';
import {followUpEntry, followUpTexts} from '#domain/follow-ups/history.js';
import {amendmentCount} from '#domain/follow-ups/notes.js';
import {searchWords} from '#domain/search.js';
import {recordHistory} from '../history/record.js';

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

/** The follow-up with the versions that its row does not carry. */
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

/** Each word once, and those of `before` too, so that every version stays findable. */
async function publish(ctx, followUp, before = '') {
  const {id: therapistId, timeZone} = ctx.account;
  const {patientId} = followUp;
  const texts = followUpTexts(followUp).map(({text}) => text);
  const words = [before, ...texts].join(' ').split(/\s+/);
  await recordHistory(ctx, {
    ...followUpEntry(followUp, timeZone),
    therapistId,
    patientId,
    searchText: [...new Set(searchWords([...new Set(words)].join(' ')))].join(' '),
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
  const {id, patientId} = followUp;
  const [setAside] = differenceBy(
    before.earlierVersions,
    followUp.earlierVersions,
    'number',
  );
  if (setAside) {
    await ctx.db
      .insertInto('followUpVersions')
      .values({
        followUpId: id,
        number: setAside.number,
        therapistId: ctx.account.id,
        patientId,
        version: JSON.stringify(setAside),
      })
      .execute();
  }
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
