import {pageQuery} from '../../base/http/paging.js';
import {draftRoutes} from './drafts.js';
import {handoutRoute} from './handout.js';
import {isPrescribedFile, planFileUses} from './media.js';
import {publishRoute} from './publishing.js';
import {PLAN_SIZE, planView, planViews} from './read.js';
import {scheduleRoute} from './schedule.js';
import {newestFirst} from './sizes.js';
import {synced} from './synced.js';
import {templateRoutes} from './templates.js';

async function listPlans(ctx) {
  const patient = ctx.record;
  const {rows, next} = await newestFirst(
    ctx.db.selectFrom('plans').where('patientId', '=', patient.id),
    PLAN_SIZE,
    ctx.query,
  );
  return {items: await planViews(ctx, rows, {[patient.id]: patient}), next};
}

export default {
  routes: [
    {
      method: 'GET',
      path: '/patients/:id/plans',
      summary: "List a patient's plans and drafts, newest first",
      role: 'therapist',
      owns: 'patients',
      query: pageQuery,
      handle: listPlans,
    },
    {
      method: 'GET',
      path: '/plans/:id',
      summary: 'Read a plan with its items',
      role: 'therapist',
      owns: 'plans',
      handle: (ctx) => planView(ctx, ctx.record),
    },
    ...draftRoutes,
    publishRoute,
    handoutRoute,
    scheduleRoute,
    ...templateRoutes,
  ],
  synced,
  mayReadFile: isPrescribedFile,
  fileUse: planFileUses,
};
