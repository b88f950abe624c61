// Applies the changes of `domain/care` to a patient's record.
import groupBy from 'lodash/groupBy.js';
import {applyChange, planIdsInReach} from '#domain/care/changes.js';
import {newId} from '../../base/core/ids.js';
import {itemView} from '../plans/items.js';
import {itemsOfPlans} from '../plans/read.js';
import {signalSchedule} from './events.js';
import {todayOf, updatePatient} from './store.js';

/** The plans that a change can touch, and any `otherIds`, each with its items. */
export async function plansInReach(ctx, patient, otherIds = []) {
  const planIds = planIdsInReach(patient.care, todayOf(patient, ctx.now));
  const rows = await itemsOfPlans(ctx, [...planIds, ...otherIds]);
  return Object.entries(groupBy(rows, 'planId')).map(([id, items]) => ({
    id,
    items: items.map(itemView),
  }));
}

/** Stores a new schedule with any other `columns`, and tells the patient's app. */
export async function storeCare(ctx, before, care, columns) {
  await ctx.db
    .insertInto('earlierSchedules')
    .values({
      id: newId(),
      therapistId: before.therapistId,
      patientId: before.id,
      replacedAt: ctx.now,
      care: JSON.stringify(before.care),
    })
    .execute();
  signalSchedule(ctx, before);
  return updatePatient(ctx, before, {...columns, care});
}

export function changeCare(ctx, before, change, {plans, columns} = {}) {
  const care = applyChange(before, change, todayOf(before, ctx.now), plans);
  return storeCare(ctx, before, care, columns);
}

/**
 * The digest as it was at `instant`, or the first after it that knew the plan.
 * A change that lies ahead of a corrected clock is in force already.
 */
export async function careAt({db, now}, patient, planId, instant) {
  const earlier = await db
    .selectFrom('earlierSchedules')
    .select('care')
    .where('patientId', '=', patient.id)
    .where('replacedAt', '>', instant)
    .where('replacedAt', '<=', now)
    .orderBy('replacedAt')
    .orderBy('id')
    .execute();
  const knowsPlan = ({care}) => care.plans.some(({id}) => id === planId);
  return (earlier.find(knowsPlan) ?? patient).care;
}
