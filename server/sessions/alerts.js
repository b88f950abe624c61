import {acknowledgementEntry} from '#domain/history/timeline.js';
import {newId} from '../core/ids.js';
import {recordHistory} from '../history/record.js';
import {page} from '../http/paging.js';

const SEVERITY = {'over-current': 'peakMa', pain: 'painAfter'};

export const alertView = ({therapistId, facts, ...alert}) => ({
  ...alert,
  ...facts,
});

const openAlerts = (ctx) =>
  ctx.own('alerts').selectAll().where('acknowledgedAt', 'is', null);

/** A session has one alert of each kind, which keeps the worst that was reported. */
export async function raiseAlert(ctx, session, item, kind, reported) {
  const {therapistId, patientId, id: sessionId, date} = session;
  const earlier = await ctx.db
    .selectFrom('alerts')
    .select(['id', 'raisedAt', 'facts'])
    .where('sessionId', '=', sessionId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  const measure = SEVERITY[kind];
  if (earlier && earlier.facts[measure] >= reported[measure]) return;

  const {id, raisedAt} = earlier ?? {id: newId(), raisedAt: ctx.now};
  const facts = {date, itemName: item.name, ...reported};
  const stored = {facts: JSON.stringify(facts)};
  await ctx.db
    .insertInto('alerts')
    .values({id, therapistId, patientId, sessionId, kind, raisedAt, ...stored})
    .onConflict((clash) => clash.column('id').doUpdateSet(stored))
    .execute();
  await recordHistory(ctx, {
    id,
    therapistId,
    patientId,
    kind: 'alert',
    at: raisedAt,
    data: {event: 'raised', alertKind: kind, sessionId, ...facts},
    searchText: [item.name, reported.deviceSerial].join(' '),
  });
  ctx.changed(therapistId, 'alert', id);
  if (!earlier) await ctx.announce('notify', {therapistId, topic: 'alerts'});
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

/** Two phones may both acknowledge an alert offline, and both notes are kept. */
export async function acknowledgeAlert(ctx) {
  const {record, body} = ctx;
  const added = record.note?.includes(body.note) ? null : body.note;
  if (record.acknowledgedAt && !added) return alertView(record);

  const changes = {
    acknowledgedAt: record.acknowledgedAt ?? ctx.now,
    note: [record.note, added].filter(Boolean).join('\n\n') || null,
  };
  await ctx.db
    .updateTable('alerts')
    .set(changes)
    .where('id', '=', record.id)
    .execute();
  const alert = alertView({...record, ...changes});
  const {therapistId, patientId} = record;
  await recordHistory(ctx, {
    ...acknowledgementEntry({
      alert,
      note: alert.note,
      at: alert.acknowledgedAt,
    }),
    therapistId,
    patientId,
    searchText: [alert.itemName, alert.note].join(' '),
  });
  ctx.changed(therapistId, 'alert', alert.id);
  return alert;
}
