import {sql} from 'kysely';
import {isOverCurrent} from '#domain/sessions/alerts.js';
import {newId} from '../../base/core/ids.js';
import {ITEM_COLUMNS, itemView} from '../plans/items.js';
import {raiseAlert} from './alerts.js';
import {RUN_COLUMNS} from './views.js';

// A report that comes again can finish a run, but cannot lower its peak.
const HIGHER_PEAK = sql`case when excluded."peakMa" > "deviceRuns"."peakMa" then excluded."peakMa" else "deviceRuns"."peakMa" end`;

/** Stores what the device reports, whatever the limits and also after discharge. */
export async function recordDeviceRun(ctx) {
  const {db, body, record: session} = ctx;
  const {therapistId, patientId} = session;
  const run = await db
    .insertInto('deviceRuns')
    .values({
      id: newId(),
      therapistId,
      patientId,
      sessionId: session.id,
      ...body,
    })
    .onConflict((clash) =>
      clash.columns(['sessionId', 'startedAt', 'deviceSerial']).doUpdateSet({
        minutes: body.minutes,
        aborted: body.aborted,
        peakMa: HIGHER_PEAK,
      }),
    )
    .returning(RUN_COLUMNS)
    .executeTakeFirstOrThrow();
  const item = itemView(
    await db
      .selectFrom('planItems')
      .select(ITEM_COLUMNS)
      .where('id', '=', session.planItemId)
      .executeTakeFirstOrThrow(),
  );

  const overCurrent = isOverCurrent(run, item);
  if (overCurrent) {
    await db
      .updateTable('sessions')
      .set({overCurrent})
      .where('id', '=', session.id)
      .execute();
    await raiseAlert(ctx, session, item, 'over-current', {
      peakMa: run.peakMa,
      maxMa: item.maxMa,
      deviceSerial: run.deviceSerial,
    });
  }
  ctx.changed(therapistId, 'patientSessions', patientId);
  return {...run, overCurrent};
}
