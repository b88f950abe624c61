import {z} from 'zod';
import {isScheduled, planIdOn} from '#domain/care/index.js';
import {calendarDate} from '#domain/fields.js';
import {noteScheduleRead} from '../patients/hold.js';
import {todayOf} from '../patients/store.js';
import {itemView, itemsOfPlans} from './read.js';

async function scheduledItems(ctx) {
  const {patient} = ctx;
  // A former account must not see what is prescribed after a readmission.
  if (!patient?.linkedAppUserId && !patient?.dischargedAt) return [];
  const date = ctx.query.date ?? todayOf(patient, ctx.now);
  const planId = planIdOn(patient.care, date);
  const items = await itemsOfPlans(ctx, planId ? [planId] : []);
  await noteScheduleRead(ctx, patient, date);
  const planTitle = patient.care.plans.find(({id}) => id === planId)?.title;
  return items
    .filter((item) => isScheduled(patient.care, item, date))
    .map((item) => ({...itemView(item), planId, planTitle, date}));
}

export const scheduleRoute = {
  method: 'GET',
  path: '/companion/schedule',
  summary: 'List the plan items that are scheduled on a date',
  role: 'patient',
  query: z.object({date: calendarDate.optional()}),
  handle: async (ctx) => ({items: await scheduledItems(ctx), next: null}),
};
