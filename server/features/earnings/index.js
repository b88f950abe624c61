import sumBy from 'lodash/sumBy.js';
import {z} from 'zod';
import {calendarMonth, monthIn, monthsUpTo} from '#domain/earnings/months.js';
import {wholeNumber} from '#domain/fields.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {earningListeners} from './record.js';

const thisMonth = ({account, now}) => monthIn(account.timeZone, now);

async function totalsOf(ctx, months) {
  const sums = await ctx
    .own('earnings')
    .select(({fn}) => [
      'month',
      'source',
      fn.sum('amount').as('total'),
      fn.countAll().as('count'),
    ])
    .where('month', 'in', months)
    .groupBy(['month', 'source'])
    .execute();
  return months.map((month) => {
    const ofMonth = sums.filter((sum) => sum.month === month);
    const share = (source) => {
      const sum = ofMonth.find((each) => each.source === source);
      return {total: sum?.total ?? 0, count: sum?.count ?? 0};
    };
    return {
      month,
      total: sumBy(ofMonth, 'total'),
      bySource: {consultation: share('consultation'), plan: share('plan')},
    };
  });
}

async function listMonth(ctx) {
  const month = ctx.query.month ?? thisMonth(ctx);
  const [totals] = await totalsOf(ctx, [month]);
  const earnings = await page(
    ctx
      .own('earnings')
      .selectAll()
      .where('month', '=', month)
      .$if(Boolean(ctx.query.paid), (rows) => rows.where('amount', '>', 0)),
    ctx.query,
    {by: ['earnedAt', 'id'], direction: 'desc'},
  );
  return {...earnings, ...totals, currency: ctx.settings.currency};
}

async function listTotals(ctx) {
  const {until = thisMonth(ctx), count} = ctx.query;
  return {items: await totalsOf(ctx, monthsUpTo(until, count)), next: null};
}

export default {
  routes: [
    {
      method: 'GET',
      path: '/earnings',
      summary: 'A month’s earnings, newest first, with its total',
      role: 'therapist',
      query: pageQuery.extend({
        month: calendarMonth.optional(),
        paid: z.stringbool('Use true or false.').optional(),
      }),
      handle: listMonth,
    },
    {
      method: 'GET',
      path: '/earnings/months',
      summary: 'The totals of the months up to one, oldest first',
      role: 'therapist',
      query: z.object({
        until: calendarMonth.optional(),
        count: wholeNumber(1, 24).default(6),
      }),
      handle: listTotals,
    },
  ],
  listeners: earningListeners,
};
