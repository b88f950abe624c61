// Readers already hide these rows by the clock. This only keeps them from piling up on phones.
import {transact} from '../../base/requests/context.js';
import {dropNews} from './news.js';
import {dropNotices} from './notices.js';

async function forget(ctx) {
  const ended = ctx.db
    .selectFrom('activities')
    .select('id')
    .where('endsAt', '<=', ctx.now);
  const isOver = (where) => where('activityId', 'in', ended);
  await dropNotices(ctx, isOver);
  await dropNews(ctx, isOver);
}

export const forgetOutdated = {
  name: 'notices of ended activities',
  seconds: 3600,
  // The stand-in's clock can go back to before the end.
  run: async (services) =>
    services.settings.standIn || transact(services, {}, forget),
};
