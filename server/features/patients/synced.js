import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import {ATTACHMENT_COLUMNS} from './attachments.js';
import {syncedPatient} from './view.js';

async function patient(ctx, ids) {
  const rows = await ctx
    .own('patients')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const invites = await ctx
    .own('invites')
    .selectAll()
    .where('patientId', 'in', ids)
    .where('usedAt', 'is', null)
    .execute();
  const inviteOf = keyBy(invites, 'patientId');
  return rows.map((row) => syncedPatient(row, inviteOf[row.id]));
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
