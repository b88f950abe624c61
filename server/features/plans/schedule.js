import {z} from 'zod';
import {asOf, isScheduled, phaseOn, planIdOn} from '#domain/care/index.js';
import {pictureUrlOf} from '#domain/exercises/lookup.js';
import {calendarDate, optional} from '#domain/fields.js';
import {doseSentence} from '#domain/plans/dose.js';
import {decodeCursor, encodeCursor, pageQuery} from '../../base/http/paging.js';
import {noteScheduleRead} from '../patients/hold.js';
import {todayOf} from '../patients/store.js';
import {itemView} from './items.js';
import {itemsOfPlans} from './read.js';

async function phaseView({db}, phase) {
  if (!phase) return null;
  const {phases} = await db
    .selectFrom('plans')
    .select('phases')
    .where('id', '=', phase.planId)
    .executeTakeFirstOrThrow();
  const {number, count, title, week} = phase;
  return {
    number,
    count,
    title,
    week,
    advice: phases[phase.index].advice ?? null,
  };
}

async function scheduledDay(ctx) {
  const {patient} = ctx;
  // A former account must not see what is prescribed after a readmission.
  if (!patient?.linkedAppUserId && !patient?.dischargedAt)
    return {items: [], phase: null};
  const today = todayOf(patient, ctx.now);
  const date = ctx.query.date ?? today;
  const care = asOf(patient.care, today);
  const planId = planIdOn(care, date);
  const rows = await itemsOfPlans(ctx, planId ? [planId] : []);
  await noteScheduleRead(ctx, patient, date);
  const planTitle = care.plans.find(({id}) => id === planId)?.title;
  const phase = await phaseView(ctx, phaseOn(care, date));
  const items = rows
    .map((row) => ({...itemView(row), planId, position: row.position}))
    .filter((item) => isScheduled(care, item, date))
    .map((item) => ({
      ...item,
      dose: doseSentence(item),
      pictureUrl: pictureUrlOf(item),
      planTitle,
      phase,
      date,
    }));
  return {items, phase};
}

async function listSchedule(ctx) {
  const {cursor, limit} = ctx.query;
  const [last] = cursor ? decodeCursor(cursor, z.tuple([z.int32()])) : [-1];
  const day = await scheduledDay(ctx);
  const rest = day.items.filter(({position}) => position > last);
  const items = rest.slice(0, limit);
  return {
    items,
    next: rest.length > limit ? encodeCursor([items.at(-1).position]) : null,
    // For a day with nothing to do, which has its advice all the same.
    phase: day.phase,
  };
}

export const scheduleRoute = {
  method: 'GET',
  path: '/companion/schedule',
  summary: 'List the plan items that are scheduled on a date',
  role: 'patient',
  query: pageQuery.extend({date: optional(calendarDate)}),
  handle: listSchedule,
};
