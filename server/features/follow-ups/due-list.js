// The due list, and moving, cancelling and snoozing what is on it.
import {sql} from 'kysely';
import {dateIn} from '#domain/calendar.js';
import {dueStateOf} from '#domain/follow-ups/due.js';
import {bookingSchema, snoozeSchema} from '#domain/follow-ups/schemas.js';
import {afterBooking, afterSnooze} from '#domain/follow-ups/state.js';
import {recordHistory} from '../history/record.js';
import {conflict} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {changeState} from './states.js';

async function listDue(ctx) {
  const listed = ctx
    .own('patients')
    .leftJoin('followUpStates', 'followUpStates.patientId', 'patients.id')
    .select(['patients.id', 'name', 'nextFollowUp', 'dischargedAt', 'state'])
    .select(sql`coalesce("nextFollowUp", 'none')`.as('position'))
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
  return {
    items: items.map(({id, name, nextFollowUp, dischargedAt, state}) => ({
      patientId: id,
      name,
      nextDate: nextFollowUp,
      state: dueStateOf(nextFollowUp, today),
      checkIn: Boolean(dischargedAt),
      lastContact: state?.lastContact ?? null,
      snoozedUntil: state?.snoozedUntil ?? null,
    })),
    next,
  };
}

function bookingEvent(previousDate, nextDate) {
  if (!nextDate) return 'follow-up-cancelled';
  return previousDate ? 'follow-up-moved' : 'follow-up-booked';
}

export async function book(ctx, patient, nextDate) {
  const {id: patientId, therapistId, nextFollowUp: previousDate} = patient;
  if (nextDate !== previousDate) {
    await recordHistory(ctx, {
      therapistId,
      patientId,
      kind: 'reminder',
      data: {
        event: bookingEvent(previousDate, nextDate),
        nextDate,
        previousDate,
      },
    });
  }
  return changeState(ctx, patient, (state) => afterBooking(state, nextDate));
}

function bookUnlessChanged(ctx) {
  const {nextDate, base} = ctx.body;
  const current = ctx.record.nextFollowUp;
  if (base !== undefined && current !== base && current !== nextDate) {
    throw conflict(
      'rebooked',
      current
        ? `This follow-up has since been set for ${current}.`
        : 'This follow-up has since been done or cancelled.',
    );
  }
  return book(ctx, ctx.record, nextDate);
}

export const dueListRoutes = [
  {
    method: 'GET',
    path: '/follow-ups/due',
    summary: 'List patients by their next follow-up, soonest first',
    role: 'therapist',
    query: pageQuery,
    handle: listDue,
  },
  {
    method: 'PUT',
    path: '/patients/:id/next-follow-up',
    summary: 'Book or move the next follow-up, or with null cancel it',
    role: 'therapist',
    owns: 'patients',
    body: bookingSchema,
    handle: bookUnlessChanged,
  },
  {
    method: 'POST',
    path: '/patients/:id/next-follow-up/snooze',
    summary: 'Put off the reminder without moving the follow-up',
    role: 'therapist',
    owns: 'patients',
    body: snoozeSchema,
    handle: (ctx) =>
      changeState(ctx, ctx.record, (state) =>
        afterSnooze(state, ctx.body.until),
      ),
  },
];
