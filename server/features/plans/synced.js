import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import {planIdOn} from '#domain/care/index.js';
import {todayOf} from '../patients/store.js';
import {exerciseView} from './exercises.js';
import {planViews} from './read.js';
import {templateView} from './templates.js';

const RECENT_PLANS = 4;

const ownRows = (ctx, table, ids) =>
  ctx.own(table).selectAll().where('id', 'in', ids).execute();

/** The latest plans, and today's in case that several later ones wait to start. */
const idsKeptOnPhone = (patient, now) =>
  [
    ...patient.care.plans.slice(-RECENT_PLANS).map(({id}) => id),
    planIdOn(patient.care, todayOf(patient, now)),
  ].filter(Boolean);

async function patientPlans(ctx, patientIds) {
  const patients = await ownRows(ctx, 'patients', patientIds);
  const kept = patients.flatMap((patient) => idsKeptOnPhone(patient, ctx.now));
  const rows = await ctx.db
    .selectFrom('plans')
    .selectAll()
    .where(
      'patientId',
      'in',
      patients.map(({id}) => id),
    )
    .where((where) =>
      where.or([
        where('publishedAt', 'is', null),
        ...(kept.length > 0 ? [where('id', 'in', kept)] : []),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const plans = await planViews(ctx, rows, keyBy(patients, 'id'));
  const byPatient = groupBy(plans, 'patientId');
  // Apart, so that an unsent edit of a draft never shows on a published plan.
  return patients.map(({id}) => {
    const [items, drafts] = partition(byPatient[id], 'publishedAt');
    return {id, items, drafts};
  });
}

export const synced = {
  patientPlans,
  planTemplate: async (ctx, ids) =>
    (await ownRows(ctx, 'planTemplates', ids)).map(templateView),
  exercise: async (ctx, ids) =>
    (await ownRows(ctx, 'exercises', ids)).map(exerciseView),
};
