import {notFound} from '../../base/core/errors.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {companionViewOf, recordDelivery, updateReminder} from './store.js';

export const companionRoutes = [
  {
    method: 'GET',
    path: '/companion/reminders',
    summary: 'List the reminders sent to this account, newest first',
    role: 'patient',
    query: pageQuery,
    async handle(ctx) {
      const sent = ctx
        .own('reminders')
        .selectAll()
        .where('appUserId', '=', ctx.account.id)
        .where('sentAt', 'is not', null);
      const {items, next} = await page(sent, ctx.query, {
        by: ['sentAt', 'id'],
        direction: 'desc',
      });
      return {items: items.map(companionViewOf), next};
    },
  },
  {
    method: 'POST',
    path: '/companion/reminders/:id/acknowledge',
    summary: 'Tell the therapist that a reminder was received',
    role: 'patient',
    owns: 'reminders',
    async handle(ctx) {
      const {appUserId, sentAt, receivedAt} = ctx.record;
      if (!sentAt || appUserId !== ctx.account.id) throw notFound();
      if (receivedAt) return companionViewOf(ctx.record);
      const reminder = await updateReminder(ctx, ctx.record, {
        status: 'received',
        receivedAt: ctx.now,
      });
      await recordDelivery(ctx, reminder);
      return companionViewOf(reminder);
    },
  },
];
