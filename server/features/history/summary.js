import moment from 'moment';
import {dateIn} from '#domain/calendar.js';
import {holdsOf, pausesOf, publishedPlans} from '#domain/care/index.js';
import {amountWords} from '#domain/follow-ups/measurements.js';
import {progressChart} from '#domain/progress/chart.js';
import {progressOf} from '#domain/progress/index.js';
import {keyedRoles, keyMark} from '#domain/progress/key.js';
import {doseInFigures} from '#domain/sessions/dose.js';
import {invalid} from '../../base/core/errors.js';
import {todayOf} from '../patients/store.js';
import {renderPage} from '../../base/print/index.js';
import {alertView} from '../sessions/alerts.js';
import {journalsOf} from '../sessions/journal.js';

const TEMPLATE = new URL('summary.eta', import.meta.url);
const CHART = {
  width: 660,
  fontSize: 12,
  titles: {
    sessions: 'Sessions done',
    pain: 'Pain after sessions, 0 to 10',
    electro: 'Electrotherapy minutes',
  },
  formatDate: (date) => moment.utc(date).format('D MMM'),
};

const formatDate = (date) => date && moment.utc(date).format('D MMM YYYY');

/** Every character is escaped, so that a name cannot end the string or the style. */
const cssString = (text) =>
  `"${[...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;

const overlapping = (spans, {from, to}) =>
  spans.filter((span) => span.from <= to && (span.until ?? to) >= from);

const plansIn = (care, items, period) =>
  overlapping(
    publishedPlans(care)
      .filter(({startDate, runsUntil}) => startDate <= runsUntil)
      .map((plan) => ({...plan, from: plan.startDate, until: plan.runsUntil})),
    period,
  ).map((plan) => ({
    ...plan,
    items: items.filter(({planId}) => planId === plan.id),
  }));

const followUpsIn = (db, patientId, {from, to}) =>
  db
    .selectFrom('followUps')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('enteredInErrorAt', 'is', null)
    .orderBy('date')
    .orderBy('sequence')
    .execute();

const alertsIn = (db, patientId, {from, to}) =>
  db
    .selectFrom('alerts')
    .innerJoin('sessions', 'sessions.id', 'alerts.sessionId')
    .selectAll('alerts')
    .where('alerts.patientId', '=', patientId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('alerts.id')
    .execute();

/** The period up to today, so that days to come do not read as missed. */
function elapsedPart({from, to}, today) {
  if (from > today) {
    throw invalid({from: `Start the period by today, ${today}.`});
  }
  return {from, to: to < today ? to : today};
}

/** The therapist's own notes on the profile and on alerts stay out of it. */
export async function printSummary(ctx) {
  const {db, account, record: patient, now} = ctx;
  const {id, care} = patient;
  const therapistToday = dateIn(account.timeZone, now);
  const patientToday = todayOf(patient, now);
  const period = elapsedPart(
    ctx.query,
    [therapistToday, patientToday].sort().at(-1),
  );
  const [journal] = await journalsOf(db, [patient], period);
  // The patient's day can be behind the therapist's.
  const progress = progressOf(care, journal, {
    from: [period.from, patientToday].sort()[0],
    to: [period.to, patientToday].sort()[0],
  });

  return renderPage(ctx, TEMPLATE, {
    title: 'Rehabilitation summary',
    patient,
    therapist: account,
    period,
    printedOn: therapistToday,
    endedOn:
      patient.dischargedAt && dateIn(patient.timeZone, patient.dischargedAt),
    progress,
    chart: progressChart({...CHART, days: progress.days}),
    plans: plansIn(care, journal.items, period),
    pauses: overlapping(pausesOf(care), period),
    holds: overlapping(holdsOf(care), period),
    alerts: (await alertsIn(db, id, period)).map(alertView),
    followUps: await followUpsIn(db, id, period),
    pageFooter: cssString(
      [patient.name, formatDate(patient.birthDate)].filter(Boolean).join(' · '),
    ),
    formatDate,
    amountWords,
    doseInFigures,
    keyMark,
    keyedRoles: keyedRoles(progress.days),
  });
}
