import {page, pageQuery} from '../../base/http/paging.js';
import {draftRoutes} from './drafts.js';
import {handoutRoute} from './handout.js';
import {isPrescribedFile, planFileUses} from './media.js';
import {publishRoute} from './publishing.js';
import {planView, planViews} from './read.js';
import {scheduleRoute} from './schedule.js';
import {synced} from './synced.js';
import {templateRoutes} from './templates.js';

async function listPlans(ctx) {
  const patient = ctx.record;
  const {items, next} = await page(
    ctx.db.selectFrom('plans').selectAll().where('patientId', '=', patient.id),
    ctx.query,
    {by: ['createdAt', 'id'], direction: 'desc'},
  );
  return {items: await planViews(ctx, items, {[patient.id]: patient}), next};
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
