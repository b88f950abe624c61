import {acknowledgementEntry} from '#domain/history/timeline.js';
import {
  acknowledgementsOf,
  readingOf,
  versionOf,
} from '#domain/sessions/alerts.js';
import {newId} from '../../base/core/ids.js';
import {recordHistory} from '../history/record.js';
import {page} from '../../base/http/paging.js';

export const alertView = ({therapistId, facts, ...alert}) => ({
  ...alert,
  ...facts,
});

const openAlerts = (ctx) =>
  ctx.own('alerts').selectAll().where('acknowledgedAt', 'is', null);

/**
 * A session has one alert of each kind. A worse reading opens it again, and so does
 * a new run of the device. While it is open, it shows the worst reading.
 */
export async function raiseAlert(
  ctx,
  session,
  item,
  kind,
  reported,
  {isNewRun} = {},
) {
  const {therapistId, patientId, id: sessionId, date, bout} = session;
  const row = await ctx.db
    .selectFrom('alerts')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  const earlier = row && alertView(row);
  const isWorse =
    !earlier || readingOf({kind, ...reported}) > readingOf(earlier);
  if (!isWorse && !isNewRun) return;

  const id = earlier?.id ?? newId();
  const wasOpen = earlier && !earlier.acknowledgedAt;
  const acknowledgements = earlier ? acknowledgementsOf(earlier) : [];
  const facts =
    wasOpen && !isWorse
      ? row.facts
      : {date, bout, planItemId: item.id, itemName: item.name, ...reported};
  const occurrence = earlier ? earlier.occurrence + (isNewRun ? 1 : 0) : 1;
  const stored = {
    facts: JSON.stringify(facts),
    occurrence,
    raisedAt: wasOpen ? earlier.raisedAt : ctx.now,
    acknowledgedAt: null,
    note: null,
    earlierAcknowledgements: JSON.stringify(acknowledgements),
  };
  await ctx.db
    .insertInto('alerts')
    .values({id, therapistId, patientId, sessionId, kind, ...stored})
    .onConflict((clash) => clash.column('id').doUpdateSet(stored))
    .execute();
  // An entry that has been answered is not rewritten.
  const entry = acknowledgements.length
    ? {
        id: `${id}-reopened-${versionOf({reading: readingOf({kind, ...facts}), occurrence})}`,
        at: ctx.now,
        event: 'reopened',
      }
    : {id, at: stored.raisedAt, event: 'raised'};
  await recordHistory(ctx, {
    id: entry.id,
    therapistId,
    patientId,
    kind: 'alert',
    at: entry.at,
    data: {event: entry.event, alertKind: kind, sessionId, ...facts},
    searchText: [item.name, reported.deviceSerial].join(' '),
  });
  ctx.changed(therapistId, 'alert', id);
  if (!wasOpen) await ctx.announce('notify', {therapistId, topic: 'alerts'});
}

export async function listOpenAlerts(ctx) {
  const {items, next} = await page(openAlerts(ctx), ctx.query, {
    by: ['raisedAt', 'id'],
    direction: 'desc',
  });
  ctx.audit(items.map(({patientId}) => patientId));
  return {items: items.map(alertView), next};
}

/** The phone holds open alerts only, so acknowledging one deletes it there. */
export async function syncedAlerts(ctx, ids) {
  const alerts = await openAlerts(ctx).where('id', 'in', ids).execute();
  return alerts.map(alertView);
}

function seenOf(alert, {reading, occurrence = alert.occurrence}) {
  const latest = readingOf(alert);
  return occurrence < alert.occurrence
    ? {reading: reading ?? latest, occurrence}
    : {
        reading: Math.min(reading ?? latest, latest),
        occurrence: alert.occurrence,
      };
}

function columnsWith(alert, seen, answer) {
  const latest = {reading: readingOf(alert), occurrence: alert.occurrence};
  if (versionOf(seen) === versionOf(latest)) return answer;
  const others = alert.earlierAcknowledgements.filter(
    (each) => versionOf(each) !== versionOf(seen),
  );
  return {
    earlierAcknowledgements: JSON.stringify([...others, {...seen, ...answer}]),
  };
}

/**
 * Two phones may both acknowledge an alert offline, and both notes are kept. One
 * that saw a lower reading, or fewer runs, than the latest leaves the alert open.
 */
export async function acknowledgeAlert(ctx) {
  const {record, body} = ctx;
  const alert = alertView(record);
  const seen = seenOf(alert, body);
  const before = acknowledgementsOf(alert).find(
    (each) => versionOf(each) === versionOf(seen),
  );
  const added = before?.note?.includes(body.note) ? null : body.note;
  if (before && !added) return alert;

  const acknowledgedAt = before?.acknowledgedAt ?? ctx.now;
  const note = [before?.note, added].filter(Boolean).join('\n\n') || null;
  const row = await ctx.db
    .updateTable('alerts')
    .set(columnsWith(alert, seen, {acknowledgedAt, note}))
    .where('id', '=', alert.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const {therapistId, patientId} = record;
  await recordHistory(ctx, {
    ...acknowledgementEntry({alert, ...seen, note, at: acknowledgedAt}),
    therapistId,
    patientId,
    searchText: [alert.itemName, note].join(' '),
  });
  ctx.changed(therapistId, 'alert', alert.id);
  return alertView(row);
}
