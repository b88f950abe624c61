import {calendarDate} from '#domain/fields.js';
import {isLongPeriod, periodSchema} from '#domain/progress/periods.js';
import {
  acknowledgementSchema,
  deviceRunSchema,
  feedbackSchema,
  sessionSchema,
} from '#domain/sessions/schemas.js';
import {page, pageQuery} from '../../base/http/paging.js';
import {
  acknowledgeAlert,
  alertView,
  listOpenAlerts,
  syncedAlerts,
} from './alerts.js';
import {commentRoutes, syncedComments} from './comments.js';
import {recordDeviceRun} from './device-runs.js';
import {saveFeedback} from './feedback.js';
import {progressOfPatient, readJournal, syncedJournals} from './journal.js';
import {paperRoutes} from './paper.js';
import {preloadBout, recordSession} from './record-session.js';
import {sessionViews, viewOfSession} from './views.js';

const LONGEST_JOURNAL_DAYS = 31;

const sessionsQuery = pageQuery.extend({
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});

async function listSessions({db, query}, patients) {
  if (patients.length === 0) return {items: [], next: null};
  const ids = patients.map(({id}) => id);
  const select = db
    .selectFrom('sessions')
    .selectAll()
    .where('patientId', 'in', ids)
    .$if(Boolean(query.from), (rows) => rows.where('date', '>=', query.from))
    .$if(Boolean(query.to), (rows) => rows.where('date', '<=', query.to));
  const {items, next} = await page(select, query, {
    by: ['date', 'id'],
    direction: 'desc',
  });
  return {items: await sessionViews(db, items, patients), next};
}

async function readSession({db, record}) {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('sessionId', '=', record.id)
    .orderBy('kind')
    .execute();
  return {...(await viewOfSession(db, record)), alerts: alerts.map(alertView)};
}

/** Phones hold these under their own ids, so they do not go with the patient's. */
async function markAlertsAndComments(ctx, {patient}) {
  const idsIn = (table) =>
    ctx.db.selectFrom(table).select('id').where('patientId', '=', patient.id);
  const onPhones = {
    alert: idsIn('alerts').where('acknowledgedAt', 'is', null),
    comment: idsIn('sessions').where('unreadAt', 'is not', null),
  };
  for (const [kind, rows] of Object.entries(onPhones)) {
    for (const {id} of await rows.execute()) {
      ctx.changed(patient.therapistId, kind, id);
    }
  }
}

const companionRoutes = [
  {
    method: 'POST',
    path: '/companion/sessions',
    summary: 'Record one bout of an item on a date, or update it',
    body: sessionSchema,
    grouped: true,
    preload: preloadBout,
    handle: recordSession,
  },
  {
    method: 'GET',
    path: '/companion/sessions',
    summary: "The patient's sessions with their feedback, newest first",
    query: sessionsQuery,
    async handle(ctx) {
      const records = ctx.own('patients').select(['id', 'care']);
      return listSessions(ctx, await records.execute());
    },
  },
  {
    method: 'POST',
    path: '/companion/sessions/:id/device-runs',
    summary: "Report a run of the patient's device",
    owns: 'sessions',
    body: deviceRunSchema,
    handle: recordDeviceRun,
  },
];

const therapistRoutes = [
  ...paperRoutes,
  ...commentRoutes,
  {
    method: 'GET',
    path: '/patients/:id/sessions',
    summary: "A patient's sessions, newest first",
    owns: 'patients',
    query: sessionsQuery,
    handle: (ctx) => listSessions(ctx, [ctx.record]),
  },
  {
    method: 'GET',
    path: '/patients/:id/journal',
    summary: 'The sessions of up to a month, with the items that were planned',
    owns: 'patients',
    query: periodSchema(LONGEST_JOURNAL_DAYS),
    handle: readJournal,
  },
  {
    method: 'GET',
    path: '/patients/:id/progress',
    summary: 'Sessions, pain and electrotherapy by day, week and item',
    owns: 'patients',
    query: periodSchema(),
    heavy: isLongPeriod,
    handle: ({db, record, query}) => progressOfPatient(db, record, query),
  },
  {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'A session with its device runs and alerts',
    owns: 'sessions',
    handle: readSession,
  },
  {
    method: 'PUT',
    path: '/sessions/:id/feedback',
    summary: 'Write, change or withdraw the feedback on a session',
    owns: 'sessions',
    body: feedbackSchema,
    handle: saveFeedback,
  },
  {
    method: 'GET',
    path: '/alerts',
    summary: 'Alerts that are not acknowledged, newest first',
    query: pageQuery,
    handle: listOpenAlerts,
  },
  {
    method: 'POST',
    path: '/alerts/:id/acknowledge',
    summary: 'Acknowledge an alert, with a note for the history',
    owns: 'alerts',
    body: acknowledgementSchema,
    handle: acknowledgeAlert,
  },
];

export default {
  routes: [
    ...companionRoutes.map((route) => ({...route, role: 'patient'})),
    ...therapistRoutes.map((route) => ({...route, role: 'therapist'})),
  ],
  synced: {
    alert: syncedAlerts,
    comment: syncedComments,
    patientSessions: syncedJournals,
  },
  listeners: {
    'patient-deleting': markAlertsAndComments,
    'plan-published': (ctx, {patient}) =>
      ctx.changed(patient.therapistId, 'patientSessions', patient.id),
  },
};
