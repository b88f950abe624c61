import {hasSessions} from '#domain/care/index.js';
import {conflict} from '../../base/core/errors.js';
import {eraseAnswersNaming} from '../../base/requests/idempotency.js';
import {discardPhotosOf} from './attachments.js';

/** Why a record must be kept, as the refusal of its deletion, or null. */
export function reasonToKeep({linkedAt, care}) {
  if (linkedAt) {
    return conflict(
      'was-linked',
      'A patient who has been linked cannot be deleted. Discharge them instead.',
    );
  }
  if (!hasSessions(care)) return null;
  return conflict(
    'has-sessions',
    'A patient with sessions cannot be deleted. Discharge them instead.',
  );
}

export async function removeRecord(ctx, patient) {
  const {id, therapistId} = patient;
  await ctx.announce('patient-deleting', {patient});
  await discardPhotosOf(ctx, patient);
  await eraseAnswersNaming(ctx.db, patient);
  await ctx.db.deleteFrom('patients').where('id', '=', id).execute();
  ctx.changed(therapistId, 'patient', id);
}
