// Reminders to patients: scheduled, then sent and received, or cancelled or ended.
import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {excerpt} from '#domain/history/timeline.js';
import {newId} from '../../base/core/ids.js';
import {recordHistory} from '../history/record.js';
import {conflict} from '../../base/core/errors.js';
import {latestPerPatient} from '../../base/sync/latest.js';

const EARLIER_KEPT_ON_THE_PHONE = 30;

export const companionViewOf = (reminder) => ({
  ...pick(reminder, [
    'id',
    'patientId',
    'text',
    'dueAt',
    'sentAt',
    'receivedAt',
  ]),
  target: 'patient',
});

export const viewOf = (reminder) => ({
  ...companionViewOf(reminder),
  ...pick(reminder, ['origin', 'status', 'repeat']),
});

// A literal, so that the partial indexes apply.
export const scheduledReminders = (db) =>
  db.selectFrom('reminders').where('status', '=', sql.lit('scheduled'));

export const markChanged = (ctx, {therapistId, patientId}) =>
  ctx.changed(therapistId, 'patientReminders', patientId);

export function requireLink(patient) {
  if (patient.linkedAppUserId) return;
  throw patient.dischargedAt
    ? conflict('discharged', 'A discharged patient gets no reminders.')
    : conflict(
        'not-linked',
        'Invite this patient first: reminders go to their app.',
      );
}

export async function insertReminder(
  ctx,
  patient,
  {id = newId(), repeat, ...fields},
) {
  const reminder = await ctx.db
    .insertInto('reminders')
    .values({
      id,
      therapistId: patient.therapistId,
      patientId: patient.id,
      appUserId: patient.linkedAppUserId,
      status: 'scheduled',
      repeat: repeat ? JSON.stringify(repeat) : null,
      listedAt: ctx.now,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  markChanged(ctx, reminder);
  return reminder;
}

export async function updateReminder(ctx, reminder, changes) {
  await ctx.db
    .updateTable('reminders')
    .set(changes)
    .where('id', '=', reminder.id)
    .execute();
  markChanged(ctx, reminder);
  return {...reminder, ...changes};
}

export const stopReminder = (ctx, reminder, status) =>
  updateReminder(ctx, reminder, {status, listedAt: ctx.now});

/** One timeline entry for each sending, rewritten when it is received. */
export function recordDelivery(ctx, reminder) {
  const {id, therapistId, patientId, status, text, origin, sentAt} = reminder;
  return recordHistory(ctx, {
    id,
    therapistId,
    patientId,
    kind: 'reminder',
    at: sentAt,
    data: {event: status, reminderId: id, text: excerpt(text), origin},
    searchText: text,
  });
}

export async function syncedReminders(ctx, ids) {
  const ofPatients = (table) => ctx.own(table).where('patientId', 'in', ids);
  const scheduled = groupBy(
    await ofPatients('reminders')
      .selectAll()
      .where('status', '=', 'scheduled')
      .execute(),
    'patientId',
  );
  const earlier = await latestPerPatient(
    ctx,
    ofPatients('reminders').where('status', '!=', 'scheduled'),
    {by: ['listedAt', 'id'], count: EARLIER_KEPT_ON_THE_PHONE},
  );
  const nudges = await ofPatients('nudges')
    .select(['patientId', 'text'])
    .execute();
  const nudgeTexts = new Map(
    nudges.map(({patientId, text}) => [patientId, text]),
  );
  return ids.map((id) => ({
    id,
    scheduled: sortBy(scheduled[id], 'dueAt').map(viewOf),
    earlier: (earlier[id] ?? []).map(viewOf),
    nudgeText: nudgeTexts.get(id) ?? null,
  }));
}
