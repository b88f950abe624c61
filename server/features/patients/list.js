import {PATIENT_STATUSES} from '#domain/care/index.js';
import {oneOf, optional, text} from '#domain/fields.js';
import {searchWords} from '#domain/search.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {listedColumns, pageAsJson} from './list-json.js';
import {patientsMatching} from './search.js';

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
    const order = ORDERS[sort ?? 'name'];
    let patients = ctx
      .own('patients')
      .select([...listedColumns(ctx.db), order.by[0]]);
    if (status) patients = withStatus(ctx, patients, status);
    if (site) patients = patients.where('site', '=', site);
    if (searchWords(q ?? '').length) {
      patients = patients.where(await patientsMatching(ctx, q));
    }
    const found = await page(patients, ctx.query, order);
    ctx.audit(found.items.map(({id}) => id));
    ctx.reply.type('application/json; charset=utf-8');
    return pageAsJson(found, ctx.now);
  },
};
