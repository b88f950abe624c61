import {sql} from 'kysely';
import {dateIn} from '#domain/calendar.js';
import {NO_FOLLOW_UPS} from '#domain/follow-ups/blank-state.js';
import {detailsOf} from '#domain/follow-ups/booking.js';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {page, pageQuery} from '../../base/http/paging.js';

function dueRow({id, name, dischargedAt, state: stored}, today) {
  const state = stored ?? NO_FOLLOW_UPS;
  return {
    patientId: id,
    name,
    nextDate: state.nextDate,
    ...detailsOf(state),
    state: dueStateOf(state.nextDate, today),
    checkIn: Boolean(dischargedAt),
    lastContact: state.lastContact,
    snoozedUntil: state.snoozedUntil,
  };
}

async function list(ctx) {
  const listed = ctx
    .own('patients')
    .leftJoin('followUpStates', 'followUpStates.patientId', 'patients.id')
    .select(['patients.id', 'name', 'dischargedAt', 'state'])
    // 'none' sorts after every date, which puts patients with nothing booked last.
    .select(sql`coalesce("followUpStates"."position", 'none')`.as('position'))
    .where((where) =>
      where.or([
        where('dischargedAt', 'is', null),
        where('nextFollowUp', 'is not', null),
      ]),
    );
  const {items, next} = await page(
    ctx.db.selectFrom(listed.as('listed')).selectAll(),
    ctx.query,
    {by: ['position', 'id']},
  );
  const today = dateIn(ctx.account.timeZone, ctx.now);
  ctx.audit(items.map(({id}) => id));
  return {items: items.map((row) => dueRow(row, today)), next};
}

export const listDue = {
  method: 'GET',
  path: '/follow-ups/due',
  summary: 'List patients by their next follow-up, soonest first',
  role: 'therapist',
  query: pageQuery,
  handle: list,
};
