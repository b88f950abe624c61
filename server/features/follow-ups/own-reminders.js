// The therapist's reminders: one for each patient with a follow-up booked.
import groupBy from 'lodash/groupBy.js';
import {remindAt, ringsAt} from '#domain/follow-ups/due.js';
import {page, pageQuery} from '../../base/http/paging.js';

const reminderOf = ({patientId, state, dueAt, sentAt}) => ({
  id: patientId,
  patientId,
  target: 'therapist',
  text: 'A follow-up is due.',
  nextDate: state.nextDate,
  time: state.time,
  snoozedUntil: state.snoozedUntil,
  dueAt,
  sentAt,
});

export const listOwnReminders = {
  method: 'GET',
  path: '/reminders',
  summary: 'List the therapist’s open reminders, due or not',
  role: 'therapist',
  query: pageQuery,
  async handle(ctx) {
    const {items, next} = await page(
      ctx.own('followUpStates').selectAll().where('dueAt', 'is not', null),
      ctx.query,
      {by: ['dueAt', 'patientId']},
    );
    return {
      items: items.map((row) => ({
        ...reminderOf(row),
        ringsAt: ringsAt(row.state, ctx.account),
      })),
      next,
    };
  },
};

export const remindTherapists = {
  name: 'follow-up reminders',
  async due(db, now) {
    const rows = await db
      .selectFrom('followUpStates')
      .select('therapistId')
      .where('sentAt', 'is', null)
      .where('dueAt', '<=', now)
      .execute();
    return rows.map(({therapistId}) => therapistId);
  },
  async run(ctx, therapistId) {
    const sent = await ctx.db
      .updateTable('followUpStates')
      .set({sentAt: ctx.now})
      .where('therapistId', '=', therapistId)
      .where('sentAt', 'is', null)
      .where('dueAt', '<=', ctx.now)
      .returningAll()
      .execute();
    for (const row of sent) ctx.emit(therapistId, 'reminder', reminderOf(row));
  },
};

export async function followReminderSettings(ctx, {account, before}) {
  const isUnchanged =
    account.timeZone === before.timeZone &&
    account.reminderTime === before.reminderTime;
  if (account.role !== 'therapist' || isUnchanged) return;
  const open = await ctx.db
    .selectFrom('followUpStates')
    .select(['patientId', 'state'])
    .where('therapistId', '=', account.id)
    .where('dueAt', 'is not', null)
    .execute();
  const byTime = groupBy(open, ({state}) => remindAt(state, account));
  for (const [dueAt, rows] of Object.entries(byTime)) {
    await ctx.db
      .updateTable('followUpStates')
      .set({dueAt})
      .where(
        'patientId',
        'in',
        rows.map(({patientId}) => patientId),
      )
      .execute();
  }
}
