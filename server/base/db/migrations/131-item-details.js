// Copies each published item's dose from its columns into `details`, and gives it a lineage.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {withLineages} from '#domain/plans/lineage.js';

const PLANS_AT_ONCE = 200;

const MOVED = [
  'days',
  'side',
  'instructions',
  'sets',
  'reps',
  'holdSec',
  'mode',
  'freqHz',
  'pulseUs',
  'maxMa',
  'minutes',
  'placement',
  'onSec',
  'offSec',
];

async function convert(db, planIds) {
  const rows = await db
    .selectFrom('planItems')
    .select(['id', 'planId', 'type', 'name', ...MOVED])
    .where('planId', 'in', planIds)
    .orderBy('position')
    .execute();
  const items = Object.values(groupBy(rows, 'planId')).flatMap(withLineages);
  for (const item of items) {
    const details = pickBy(pick(item, MOVED), (value) => value !== null);
    await db
      .updateTable('planItems')
      .set({lineage: item.lineage, details: JSON.stringify(details)})
      .where('id', '=', item.id)
      .execute();
  }
}

export async function up(db) {
  const plans = await db.selectFrom('plans').select('id').execute();
  const planIds = plans.map(({id}) => id);
  for (const some of chunk(planIds, PLANS_AT_ONCE)) await convert(db, some);
}
