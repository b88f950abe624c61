// Repeats, on a restored database, the closings that came after its backup.
import sortBy from 'lodash/sortBy.js';
import {transact} from '../../base/requests/context.js';
import {endContact} from '../accounts/contact.js';
import {deleteAccount, eraseKept} from '../accounts/deletion.js';
import {madeUpPassword, suspend} from '../accounts/operator-commands.js';
import {replacePassword} from '../accounts/passwords.js';
import {findAccount, updateAccount} from '../accounts/store.js';
import {unlink} from '../patients/unlink.js';
import {noteClosing} from './closings.js';

const onAccount = (outcome, act) => async (ctx, id) => {
  await ctx.lock(id);
  const account = await findAccount(ctx.db, 'id', id);
  if (!account || account.deletedAt) return null;
  await act(ctx, account);
  return `${account.email ?? account.phone} ${outcome}`;
};

async function reject(ctx, account) {
  await updateAccount(ctx, account, {status: 'rejected'});
  await endContact(ctx, account.id);
}

// The list holds no secret, so the owner's later password cannot be put back.
async function voidPassword(ctx, account) {
  const {passwordHash} = await madeUpPassword();
  await replacePassword(ctx, account, passwordHash);
}

async function voidSignIn(ctx, account) {
  await updateAccount(ctx, account, {emailConfirmedAt: null});
  await voidPassword(ctx, account);
}

async function eraseAgain(ctx, id) {
  await ctx.lock(id);
  const account = await findAccount(ctx.db, 'id', id);
  if (!account?.deletedAt) return null;
  await eraseKept(ctx, account);
  return `The records of account ${id} are erased.`;
}

async function unlinkAgain(ctx, id) {
  const patient = await ctx.db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!patient?.appUserId) return null;
  await ctx.lock(patient.therapistId);
  await unlink(ctx, patient, 'unlinked');
  return `Record ${id} is unlinked, and needs a new invite.`;
}

const REPEATS = {
  suspension: onAccount('is suspended.', suspend),
  rejection: onAccount('is rejected.', reject),
  deletion: onAccount('is deleted.', deleteAccount),
  erasure: eraseAgain,
  password: onAccount(
    'had changed its password, and needs a reset.',
    voidPassword,
  ),
  address: onAccount(
    'had changed its address or number, and needs "account change-sign-in" and "reset-password".',
    voidSignIn,
  ),
  link: unlinkAgain,
};

/** Gives a sentence for each of `closings` that the database lacked, and that applies to it. */
export const closeAgain = (services, closings) =>
  transact(services, {}, async (ctx) => {
    const held = await ctx.db.selectFrom('closings').selectAll().execute();
    const latest = new Map(
      held.map((each) => [each.kind + each.subjectId, each]),
    );
    const sentences = [];
    for (const {kind, subjectId, at} of sortBy(closings, 'at')) {
      if (latest.get(kind + subjectId)?.at >= at) continue;
      sentences.push(await REPEATS[kind](ctx, subjectId));
      // Even if it applies to nobody here, it may to another backup.
      await noteClosing(ctx, kind, subjectId, at);
    }
    return sentences.filter(Boolean);
  });
