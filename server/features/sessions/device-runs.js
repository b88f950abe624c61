import {dateIn} from '#domain/calendar.js';
import {isStray, withDeviceRun} from '#domain/care/index.js';
import {minutesRun} from '#domain/progress/days.js';
import {isOverCurrent} from '#domain/sessions/alerts.js';
import {offPlanReason} from '#domain/sessions/off-plan.js';
import {newId} from '../../base/core/ids.js';
import {careAt} from '../patients/care.js';
import {signalSchedule} from '../patients/events.js';
import {changePatient, rereadPatient, todayOf} from '../patients/store.js';
import {raiseAlert} from './alerts.js';
import {ITEM_COLUMNS, runsOf, sessionItem} from './views.js';

const isSameRun = (a, b) =>
  a.startedAt === b.startedAt && a.deviceSerial === b.deviceSerial;

// A report that comes again can finish a run, but cannot lower its peak.
const runAfter = (earlier, report, session) => ({
  id: newId(),
  sessionId: session.id,
  offPlan: null,
  ...earlier,
  ...report,
  peakMa: Math.max(report.peakMa, earlier?.peakMa ?? 0),
});

async function storeRun({db}, {therapistId, patientId}, run) {
  const {minutes, peakMa, aborted, offPlan} = run;
  await db
    .insertInto('deviceRuns')
    .values({...run, therapistId, patientId})
    .onConflict((clash) =>
      clash.column('id').doUpdateSet({minutes, peakMa, aborted, offPlan}),
    )
    .execute();
}

async function checkCurrent(ctx, {session, item, run, earlier}) {
  if (!isOverCurrent(run, item) || run.peakMa === earlier?.peakMa) return;
  await ctx.db
    .updateTable('sessions')
    .set({overCurrent: true})
    .where('id', '=', session.id)
    .execute();
  const {peakMa, deviceSerial} = run;
  const reported = {peakMa, maxMa: item.maxMa, deviceSerial};
  await raiseAlert(ctx, session, item, 'over-current', reported, {
    isNewRun: !earlier || !isOverCurrent(earlier, item),
  });
}

/** Why the run is off the plan, or null. A repeat that adds no minutes changes nothing. */
async function checkPlan(ctx, patient, {session, item, run, earlier, others}) {
  if (earlier && run.minutes <= earlier.minutes) return earlier.offPlan;
  const minutes = minutesRun([{deviceRuns: [...others, run]}]);
  const reason =
    run.offPlan ??
    offPlanReason({
      care: patient.care,
      careThen: await careAt(ctx, patient, item.planId, run.startedAt),
      startedOn: dateIn(patient.timeZone, run.startedAt),
      item,
      session,
      minutes,
    });
  if (!reason) return null;
  const {deviceSerial} = run;
  const reported = {reason, minutes, prescribed: item.minutes, deviceSerial};
  await raiseAlert(ctx, session, item, 'off-plan-run', reported, {
    isNewRun: !run.offPlan,
  });
  return reason;
}

/** Stores what the device reports, whatever the limits and also after discharge. */
export async function recordDeviceRun(ctx) {
  const {db, body, record: session} = ctx;
  const patient = await rereadPatient(ctx, {id: session.patientId});
  const item = sessionItem(
    await db
      .selectFrom('planItems')
      .select(ITEM_COLUMNS)
      .where('id', '=', session.planItemId)
      .executeTakeFirstOrThrow(),
  );
  const runs = await runsOf(db, [session.id]);
  const earlier = runs.find((each) => isSameRun(each, body));
  const others = runs.filter((each) => each !== earlier);
  const reported = runAfter(earlier, body, session);
  const facts = {session, item, run: reported, earlier, others};

  await checkCurrent(ctx, facts);
  const run = {...reported, offPlan: await checkPlan(ctx, patient, facts)};
  await storeRun(ctx, session, run);
  if (!earlier) {
    const today = todayOf(patient, ctx.now);
    const care = withDeviceRun(patient.care, item, session.date, today);
    await changePatient(ctx, patient, {care});
    if (isStray(care, item, session.date)) signalSchedule(ctx, patient);
  }
  ctx.changed(patient.therapistId, 'patientSessions', patient.id);
  return {...run, patientId: patient.id, overCurrent: isOverCurrent(run, item)};
}
