import {PATIENT_STATUSES} from '#domain/care/index.js';
import {oneOf, optional, text} from '#domain/fields.js';
import {matchesSearch} from '../../base/db/portable.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {patientView} from './view.js';

const ORDERS = {
  name: {by: ['sortName', 'id'], direction: 'asc'},
  activity: {by: ['lastSessionOn', 'id'], direction: 'desc'},
};

const pausedNow = (ctx) =>
  ctx
    .own('pauses')
    .select('patientId')
    .where('startsAt', '<=', ctx.now)
    .where((eb) =>
      eb.or([eb('endsAt', 'is', null), eb('endsAt', '>', ctx.now)]),
    );

function withStatus(ctx, patients, status) {
  if (status === 'discharged')
    return patients.where('dischargedAt', 'is not', null);
  return patients
    .where('dischargedAt', 'is', null)
    .where('id', status === 'paused' ? 'in' : 'not in', pausedNow(ctx));
}

export const listPatients = {
  method: 'GET',
  path: '/patients',
  summary: 'List and search patients',
  role: 'therapist',
  query: pageQuery.extend({
    status: optional(oneOf(PATIENT_STATUSES)),
    q: optional(text(200)),
    site: optional(text(200)),
    sort: optional(oneOf(Object.keys(ORDERS))),
  }),
  async handle(ctx) {
    const {status, q, site, sort} = ctx.query;
    let patients = ctx.own('patients').selectAll();
    if (status) patients = withStatus(ctx, patients, status);
    if (site) patients = patients.where('site', '=', site);
    if (q) patients = patients.where(matchesSearch('searchText', q));
    const {items, next} = await page(
      patients,
      ctx.query,
      ORDERS[sort ?? 'name'],
    );
    ctx.audit(items.map(({id}) => id));
    return {items: items.map((row) => patientView(row, ctx.now)), next};
  },
};
