// What happens to records when the account of their therapist or patient changes.
import {discardFiles} from '../files/removal.js';
import {reasonToKeep, removeRecord} from './removal.js';
import {dischargePatient} from './status.js';
import {unlink} from './unlink.js';
import {followAccountZone} from './zones.js';

const recordsWith = ({db}, column, id) =>
  db.selectFrom('patients').selectAll().where(column, '=', id).execute();

async function showNewSignIn(ctx, {account, before}) {
  const isSame =
    account.email === before.email && account.phone === before.phone;
  if (account.role !== 'patient' || isSame) return;
  for (const {id, therapistId} of await recordsWith(
    ctx,
    'appUserId',
    account.id,
  )) {
    ctx.changed(therapistId, 'patient', id);
  }
}

async function voidAllInvites(ctx, {therapistId}) {
  const voided = await ctx.db
    .deleteFrom('invites')
    .where('therapistId', '=', therapistId)
    .where('usedAt', 'is', null)
    .returning('patientId')
    .execute();
  for (const {patientId} of voided)
    ctx.changed(therapistId, 'patient', patientId);
}

async function closeRecords(ctx, {accountId}) {
  for (const patient of await recordsWith(ctx, 'therapistId', accountId)) {
    if (!reasonToKeep(patient)) await removeRecord(ctx, patient);
    else if (!patient.dischargedAt) {
      const reason = 'The therapist deleted their account.';
      await dischargePatient(ctx, patient, {reason});
    }
  }
  for (const patient of await recordsWith(ctx, 'linkedAppUserId', accountId)) {
    // The booked follow-up stays, so that the patient does not slip from view.
    const reason = 'The patient deleted their account.';
    await dischargePatient(ctx, patient, {reason, keepFollowUp: true});
  }
}

async function eraseRecords(ctx, {records}) {
  for (const patient of records) {
    const images = await ctx.db
      .selectFrom('messages')
      .select('body')
      .where('patientId', '=', patient.id)
      .where('kind', '=', 'image')
      .execute();
    await removeRecord(ctx, patient);
    await discardFiles(
      ctx,
      images.map(({body}) => body),
    );
  }
}

async function unlinkAll(ctx, {accountId}) {
  for (const patient of await recordsWith(ctx, 'appUserId', accountId)) {
    await unlink(ctx, patient, 'unlinked-by-reset');
  }
}

export const accountListeners = {
  async 'account-changed'(ctx, change) {
    await followAccountZone(ctx, change);
    await showNewSignIn(ctx, change);
  },
  'account-deleting': closeRecords,
  'account-erasing': eraseRecords,
  'account-handed-over': unlinkAll,
  'contact-ended': voidAllInvites,
};
