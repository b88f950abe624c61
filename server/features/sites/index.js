import {renamedSites} from '#domain/accounts/sites.js';

/** Records name their site in words, so they are changed with it. */
async function followRenamedSites(ctx, {account, before}) {
  for (const [from, to] of renamedSites(
    before.sites ?? [],
    account.sites ?? [],
  )) {
    const moved = await ctx.db
      .updateTable('patients')
      .set({site: to})
      .where('therapistId', '=', account.id)
      .where('site', '=', from)
      .returning('id')
      .execute();
    for (const {id} of moved) ctx.changed(account.id, 'patient', id);
    await ctx.announce('site-renamed', {therapistId: account.id, from, to});
  }
}

export default {listeners: {'account-changed': followRenamedSites}};
