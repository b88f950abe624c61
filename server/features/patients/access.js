// Who can open a record from the companion app: an open code, and the linked account.
import keyBy from 'lodash/keyBy.js';
import {openInvite} from '#domain/patients/invites.js';

/** Gives `accessOf(patientId)` for the caller's records with these ids. */
export async function loadAccess(ctx, ids) {
  const invites = await ctx
    .own('invites')
    .selectAll()
    .where('patientId', 'in', ids)
    .where('usedAt', 'is', null)
    .execute();
  const accounts = await ctx
    .own('patients')
    .innerJoin('accounts', 'accounts.id', 'patients.appUserId')
    .select(['patients.id', 'accounts.email', 'accounts.phone'])
    .where('patients.id', 'in', ids)
    .where('accounts.deletedAt', 'is', null)
    .execute();
  const inviteOf = keyBy(invites, 'patientId');
  const accountOf = keyBy(accounts, 'id');
  return (id) => {
    const [invite, account] = [inviteOf[id], accountOf[id]];
    return {
      invite: invite ? {code: invite.code, expiresAt: invite.expiresAt} : null,
      linkedAccount: account ? (account.email ?? account.phone) : null,
    };
  };
}

export const accessRoute = {
  method: 'GET',
  path: '/patients/:id/access',
  summary: 'The open invite, and the address or number of the linked account',
  role: 'therapist',
  owns: 'patients',
  async handle(ctx) {
    const {id} = ctx.record;
    const access = (await loadAccess(ctx, [id]))(id);
    return {...access, invite: openInvite(access, ctx.now)};
  },
};
