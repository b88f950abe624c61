import {sql} from 'kysely';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import {planIdOn} from '#domain/care/index.js';
import {todayOf} from '../patients/store.js';
import {planViews} from './read.js';
import {firstWithin, sizeOf} from './sizes.js';
import {templateView} from './templates.js';

const RECENT_PLANS = 4;
const DRAFT_CHARACTERS = 400_000;

const ownRows = (ctx, table, ids) =>
  ctx.own(table).selectAll().where('id', 'in', ids).execute();

/** The latest plans, and today's in case that several later ones wait to start. */
const idsKeptOnPhone = (patient, now) =>
  [
    ...patient.care.plans.slice(-RECENT_PLANS).map(({id}) => id),
    planIdOn(patient.care, todayOf(patient, now)),
  ].filter(Boolean);

/** Of each patient's drafts, the last edited that fit one record. The others go by name only. */
async function draftsOf(ctx, patientIds) {
  const all = await ctx.db
    .selectFrom('plans')
    .select(['id', 'patientId', 'title'])
    .select(sql`${sizeOf('draftItems', 'phases')}`.as('size'))
    .where('patientId', 'in', patientIds)
    .where('publishedAt', 'is', null)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const whole = Object.values(groupBy(all, 'patientId')).flatMap((drafts) =>
    firstWithin(drafts, DRAFT_CHARACTERS),
  );
  return {whole, byName: groupBy(difference(all, whole), 'patientId')};
}

async function patientPlans(ctx, patientIds) {
  const patients = await ownRows(ctx, 'patients', patientIds);
  if (patients.length === 0) return [];
  const patientsById = keyBy(patients, 'id');
  const {whole, byName} = await draftsOf(ctx, Object.keys(patientsById));
  const ids = [
    ...patients.flatMap((patient) => idsKeptOnPhone(patient, ctx.now)),
    ...whole.map(({id}) => id),
  ];
  const rows = orderBy(
    ids.length > 0 ? await ownRows(ctx, 'plans', ids) : [],
    ['createdAt', 'id'],
    ['desc', 'desc'],
  );
  const plans = await planViews(ctx, rows, patientsById);
  const byPatient = groupBy(plans, 'patientId');
  // Apart, so that an unsent edit of a draft never shows on a published plan.
  return patients.map(({id}) => {
    const [items, drafts] = partition(byPatient[id], 'publishedAt');
    const otherDrafts = (byName[id] ?? []).map((draft) =>
      pick(draft, ['id', 'title']),
    );
    return {id, items, drafts, otherDrafts};
  });
}

export const synced = {
  patientPlans,
  planTemplate: async (ctx, ids) =>
    (await ownRows(ctx, 'planTemplates', ids)).map(templateView),
};
