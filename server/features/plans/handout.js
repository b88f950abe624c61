import moment from 'moment';
import {publishedPlans} from '#domain/care/index.js';
import {isPlanHeld} from '#domain/plans/changeover.js';
import {EVERY_DAY} from '#domain/plans/limits.js';
import {conflict} from '../../base/core/errors.js';
import {todayOf} from '../patients/store.js';
import {renderPage} from '../../base/print/index.js';
import {patientOf, planView} from './read.js';

const TEMPLATE = new URL('handout.eta', import.meta.url);

const longDate = (date) => moment.utc(date).format('D MMMM YYYY');

async function printHandout(ctx) {
  if (!ctx.record.publishedAt) {
    throw conflict('draft', 'Publish this plan before you print it.');
  }
  const patient = await patientOf(ctx, ctx.record);
  const plan = await planView(ctx, ctx.record, patient);
  const today = todayOf(patient, ctx.now);
  const {runsUntil} = publishedPlans(patient.care).find(
    ({id}) => id === plan.id,
  );
  const hasEnded = runsUntil < today || runsUntil < plan.startDate;
  return renderPage(ctx, TEMPLATE, {
    title: plan.title,
    items: plan.items,
    patientName: patient.name,
    therapistName: ctx.account.name,
    from: longDate(plan.startDate),
    until: runsUntil < plan.startDate ? null : longDate(runsUntil),
    hasEnded,
    isHeld: isPlanHeld(patient.care, {...plan, runsUntil}, today),
    weekdays: EVERY_DAY.map((day) => ({
      day,
      name: moment.weekdaysShort(day % 7),
    })),
  });
}

export const handoutRoute = {
  method: 'GET',
  path: '/plans/:id/handout',
  summary: 'A published plan as a page to print for the patient',
  role: 'therapist',
  owns: 'plans',
  linkable: true,
  handle: printHandout,
};
