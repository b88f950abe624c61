import keyBy from 'lodash/keyBy.js';
import {presentMessage} from './message-store.js';
import {presentConsultation} from './store.js';

const PREVIEW_LENGTH = 120;

/** Each patient's last row, found by one index probe a patient. */
const lastRows = (ctx, table, order, patientIds) =>
  ctx.db
    .selectFrom(table)
    .selectAll()
    .where('id', 'in', (outer) =>
      outer
        .selectFrom('patients')
        .where('patients.id', 'in', patientIds)
        .where('patients.therapistId', '=', ctx.account.id)
        .select((inner) =>
          inner
            .selectFrom(`${table} as last`)
            .select('last.id')
            .whereRef('last.patientId', '=', 'patients.id')
            .orderBy(`last.${order}`, 'desc')
            .limit(1)
            .as('id'),
        ),
    )
    .execute();

const unreadCounts = (db, patientIds) =>
  db
    .selectFrom('messages')
    .select((eb) => ['patientId', eb.fn.countAll().as('unread')])
    .where('patientId', 'in', patientIds)
    .where('sender', '=', 'patient')
    .where('readAt', 'is', null)
    .groupBy('patientId')
    .execute();

const preview = (row) => ({
  ...presentMessage(row),
  body: [...row.body].slice(0, PREVIEW_LENGTH).join(''),
});

/** The inbox's rows: one for each patient, under the patient's id. */
export async function loadConversations(ctx, patientIds) {
  const latest = await lastRows(ctx, 'consultations', 'position', patientIds);
  const messages = keyBy(
    await lastRows(ctx, 'messages', 'seq', patientIds),
    'patientId',
  );
  const counts = keyBy(await unreadCounts(ctx.db, patientIds), 'patientId');
  ctx.audit(patientIds);
  return latest.map((consultation) => {
    const {patientId} = consultation;
    return {
      id: patientId,
      consultation: presentConsultation(consultation, ctx.now),
      lastMessage: messages[patientId] ? preview(messages[patientId]) : null,
      unread: counts[patientId]?.unread ?? 0,
    };
  });
}
