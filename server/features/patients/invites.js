import {randomInt} from 'node:crypto';
import {addMinutes} from '#domain/calendar.js';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  INVITE_HOURS,
} from '#domain/patients/invites.js';
import {requireContact} from '../accounts/contact.js';
import {refuseIfDischarged} from './action.js';

const randomCode = () =>
  Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

export const voidInvites = ({db}, patient) =>
  db
    .deleteFrom('invites')
    .where('patientId', '=', patient.id)
    .where('usedAt', 'is', null)
    .execute();

async function insertWithFreeCode(db, fields) {
  const invite = await db
    .insertInto('invites')
    .values({...fields, code: randomCode()})
    .onConflict((clash) => clash.doNothing())
    .returning(['code', 'expiresAt'])
    .executeTakeFirst();
  return invite ?? insertWithFreeCode(db, fields);
}

const inviteRoute = {
  method: 'POST',
  path: '/patients/:id/invites',
  summary: 'Invite a patient, or one who has lost their account',
  role: 'therapist',
  verified: true,
  owns: 'patients',
  async handle(ctx) {
    const {id: patientId, therapistId} = ctx.record;
    refuseIfDischarged(ctx.record);
    await requireContact(ctx, therapistId);
    await voidInvites(ctx, ctx.record);
    ctx.changed(therapistId, 'patient', patientId);
    const expiresAt = addMinutes(ctx.now, INVITE_HOURS * 60);
    return insertWithFreeCode(ctx.db, {therapistId, patientId, expiresAt});
  },
};

const withdrawRoute = {
  method: 'DELETE',
  path: '/patients/:id/invites',
  summary: 'Withdraw the open invite',
  role: 'therapist',
  owns: 'patients',
  async handle(ctx) {
    await voidInvites(ctx, ctx.record);
    ctx.changed(ctx.account.id, 'patient', ctx.record.id);
  },
};

export const inviteRoutes = [inviteRoute, withdrawRoute];
