import groupBy from 'lodash/groupBy.js';
import {loadAccess} from './access.js';
import {ATTACHMENT_COLUMNS} from './attachments.js';
import {syncedPatient} from './view.js';

async function patient(ctx, ids) {
  const rows = await ctx
    .own('patients')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const accessOf = await loadAccess(ctx, ids);
  return rows.map((row) => syncedPatient(row, accessOf(row.id)));
}

async function patientPhotos(ctx, ids) {
  const photos = await ctx
    .own('attachments')
    .select(ATTACHMENT_COLUMNS)
    .where('patientId', 'in', ids)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return Object.entries(groupBy(photos, 'patientId')).map(([id, items]) => ({
    id,
    items,
  }));
}

export const synced = {patient, patientPhotos};
