import {dateIn} from '#domain/calendar.js';
import {withLink} from '#domain/care/index.js';
import {linkSchema} from '#domain/patients/invites.js';
import {clientAddress} from '../../base/requests/client-address.js';
import {clearTries, countTries, throttle} from '../../base/requests/tries.js';
import {conflict, invalid, tooManyTries} from '../../base/core/errors.js';
import {recordStatus} from './events.js';
import {updatePatient} from './store.js';
import {moveToZone} from './zones.js';

const WRONG_CODES = {name: 'invite code', most: 10, minutes: 60};
// Anyone can register, so a limit for each account alone stops nobody.
const WRONG_FROM_ADDRESS = {
  name: 'invite codes per client',
  most: 30,
  minutes: 60,
};
const CODE_INVALID = 'code invalid';

async function claimInvite(ctx) {
  const isOpen = (where) =>
    where.and([
      where('code', '=', ctx.body.code),
      where('usedAt', 'is', null),
      where('expiresAt', '>', ctx.now),
    ]);
  const found = await ctx.db
    .selectFrom('invites')
    .select('therapistId')
    .where(isOpen)
    .executeTakeFirst();
  if (!found) return undefined;
  // The code may be used or voided during the wait, so the update checks again.
  await ctx.lock(found.therapistId);
  return ctx.db
    .updateTable('invites')
    .set({usedAt: ctx.now})
    .where(isOpen)
    .returningAll()
    .executeTakeFirst();
}

async function refuseSecondLink({db, account}) {
  const linked = await db
    .selectFrom('patients')
    .select('id')
    .where('linkedAppUserId', '=', account.id)
    .executeTakeFirst();
  if (linked)
    throw conflict(
      'already-linked',
      'This account is already linked to a therapist.',
    );
}

const rowOf = (db, table, id) =>
  db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export const linkRoute = {
  method: 'POST',
  path: '/companion/link',
  summary: "Accept a therapist's invite code",
  role: 'patient',
  lock: false,
  body: linkSchema,
  async handle(ctx) {
    const {account, db, now} = ctx;
    // Counting first also makes one account's tries wait for each other.
    const {isAllowed, resetsAt} = await countTries(
      ctx,
      WRONG_CODES,
      account.id,
    );
    if (!isAllowed) throw tooManyTries(now, resetsAt);
    const address = clientAddress(ctx.request);
    await throttle(ctx, WRONG_FROM_ADDRESS, address);
    const invite = await claimInvite(ctx);
    // Returned, not thrown, so that the wrong try stays counted.
    if (!invite) return invalid({code: CODE_INVALID}, CODE_INVALID);
    await refuseSecondLink(ctx);
    await clearTries(ctx, WRONG_CODES, account.id);
    // A right code gives its try back, so a ward on one network can link any number.
    await throttle(ctx, WRONG_FROM_ADDRESS, address, -1);

    const before = await rowOf(db, 'patients', invite.patientId);
    const {timeZone, care} = moveToZone(before, account.timeZone, now);
    const patient = await updatePatient(ctx, before, {
      timeZone,
      care: withLink(care, dateIn(timeZone, now)),
      linkedAppUserId: account.id,
      appUserId: account.id,
      linkedAt: now,
      holdReceivedAt: null,
    });
    ctx.audit([patient.id]);
    await recordStatus(
      ctx,
      patient,
      before.linkedAppUserId ? 'relinked' : 'linked',
    );
    await ctx.announce('patient-linked', {patient, before});
    const therapist = await rowOf(db, 'accounts', patient.therapistId);
    return {patientId: patient.id, therapistName: therapist.name};
  },
};
