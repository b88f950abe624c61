import {sql} from 'kysely';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import {planStatus} from '#domain/care/index.js';
import {wholeItem} from '#domain/plans/item-schemas.js';
import {DRAFT_FIELDS} from '#domain/plans/schemas.js';
import {rereadPatient, todayOf} from '../patients/store.js';
import {itemView} from './items.js';
import {sizeOf} from './sizes.js';

export const PLAN_SIZE = sql`${sizeOf('draftItems', 'phases')} + coalesce((
  select cast(sum(${sizeOf('details')}) as integer) from "planItems" where "planId" = plans.id), 0)`;

/** What a therapist wrote in a draft's row. */
export const contentOf = (row) =>
  pick({...row, items: row.draftItems.map(wholeItem)}, DRAFT_FIELDS);

export const patientOf = (ctx, plan) =>
  rereadPatient(ctx, {id: plan.patientId});

export const itemsOfPlans = async (ctx, planIds) =>
  planIds.length === 0
    ? []
    : ctx.db
        .selectFrom('planItems')
        .selectAll()
        .where('planId', 'in', planIds)
        .orderBy('planId')
        .orderBy('position')
        .execute();

/** Plans with their items and today's status, in one query. */
export async function planViews(ctx, rows, patientsById) {
  const published = rows.filter((row) => row.publishedAt).map(({id}) => id);
  const items = groupBy(await itemsOfPlans(ctx, published), 'planId');
  return rows.map(({draftItems, therapistId, ...plan}) => {
    const patient = patientsById[plan.patientId];
    return {
      ...plan,
      status: planStatus(patient.care, plan.id, todayOf(patient, ctx.now)),
      items: draftItems?.map(wholeItem) ?? items[plan.id].map(itemView),
    };
  });
}

export async function planView(ctx, row, patient) {
  const owner = patient ?? (await patientOf(ctx, row));
  const [view] = await planViews(ctx, [row], {[owner.id]: owner});
  return view;
}
