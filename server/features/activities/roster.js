import {conflict, refuseFields} from '../../base/core/errors.js';
import {page} from '../../base/http/paging.js';
import {
  lockActivity,
  markChanged,
  refuseIfCancelled,
  saveSeats,
  selectSignUps,
  selectWaiting,
  therapistIdsOf,
} from './seating.js';
import {csvOf} from './spreadsheet.js';

const CSV_COLUMNS = {
  name: 'Name',
  title: 'Title',
  licenceNo: 'Licence number',
  email: 'E-mail',
  phone: 'Phone',
  state: 'State',
  position: 'Place in line',
  signedUpAt: 'Signed up (UTC)',
  attended: 'Attended',
  therapistId: 'Therapist id',
  note: 'Note',
};

const selectRoster = (db, activityId) =>
  selectSignUps(db, activityId)
    .innerJoin('accounts', 'accounts.id', 'therapistId')
    .select(['therapistId', 'name', 'title', 'licenceNo', 'email', 'phone'])
    .select(['state', 'signedUpAt', 'attended', 'note', 'arrivedIn']);

function numbered(rows, waitingAhead) {
  let position = waitingAhead;
  return rows.map(({arrivedIn, ...row}) => ({
    ...row,
    position: row.state === 'waiting' ? ++position : null,
  }));
}

/** The seats and then the line, each in order of arrival. */
export async function rosterPage({db, record, query}) {
  const {items, next} = await page(selectRoster(db, record.id), query, {
    by: ['state', 'arrivedIn'],
    integers: ['arrivedIn'],
  });
  const firstInLine = items.find(({state}) => state === 'waiting');
  const {ahead} = await selectWaiting(db, record.id)
    .select((row) => row.fn.countAll().as('ahead'))
    .where('arrivedIn', '<', firstInLine?.arrivedIn ?? 0)
    .executeTakeFirst();
  return {items: numbered(items, ahead), next};
}

export const wholeRoster = async (db, activityId) =>
  numbered(
    await selectRoster(db, activityId)
      .orderBy('state')
      .orderBy('arrivedIn')
      .execute(),
    0,
  );

export const rosterCsv = (roster) => csvOf(roster, CSV_COLUMNS);

async function refuseMarksWithoutSeat(db, activityId, marks) {
  const seated = new Set(
    await therapistIdsOf(
      selectSignUps(db, activityId).where('state', '=', 'confirmed'),
    ),
  );
  const faults = {};
  marks.forEach(({therapistId}, index) => {
    if (seated.has(therapistId)) return;
    faults[`marks.${index}.therapistId`] = 'This therapist has no seat.';
  });
  refuseFields(faults);
}

const ofTherapist = (column) => (select) =>
  select
    .selectFrom('accounts')
    .select(column)
    .whereRef('accounts.id', '=', 'therapistId');

export async function markAttendance(ctx, id) {
  const activity = await lockActivity(ctx, id);
  refuseIfCancelled(activity);
  if (ctx.now < activity.startsAt) {
    throw conflict('not-started', 'Attendance is marked from the start.');
  }
  await refuseMarksWithoutSeat(ctx.db, id, ctx.body.marks);
  const lastMark = new Map(
    ctx.body.marks.map((mark) => [mark.therapistId, mark.attended]),
  );
  const therapistIds = [...lastMark.keys()];
  for (const attended of new Set(lastMark.values())) {
    const marked = therapistIds.filter((who) => lastMark.get(who) === attended);
    await ctx.db
      .updateTable('activitySignups')
      .set({
        attended,
        certifiedName: ofTherapist('name'),
        certifiedLicenceNo: ofTherapist('licenceNo'),
      })
      .where('activityId', '=', id)
      .where('therapistId', 'in', marked)
      .execute();
  }
  await saveSeats(ctx, activity);
  markChanged(ctx, activity, therapistIds);
}
