import {withoutLink} from '#domain/care/index.js';
import {conflict} from '../../base/core/errors.js';
import {recordStatus, signalSchedule} from './events.js';
import {rereadPatient, todayOf, updatePatient} from './store.js';
import {patientView} from './view.js';
import {moveToZone} from './zones.js';

async function backToTherapistZone({db, now}, patient) {
  if (patient.dischargedAt) return {};
  const {timeZone} = await db
    .selectFrom('accounts')
    .select('timeZone')
    .where('id', '=', patient.therapistId)
    .executeTakeFirstOrThrow();
  return moveToZone(patient, timeZone, now);
}

/** The account loses all access. `linkedAt` stays, since the record was once linked. */
export async function unlink(ctx, before, event) {
  const care = withoutLink(before.care, todayOf(before, ctx.now));
  const patient = await updatePatient(ctx, before, {
    care,
    ...(await backToTherapistZone(ctx, {...before, care})),
    linkedAppUserId: null,
    appUserId: null,
    holdReceivedAt: null,
  });
  await recordStatus(ctx, patient, event);
  signalSchedule(ctx, before);
  await ctx.announce('patient-unlinked', {patient});
}

export const unlinkRoute = {
  method: 'DELETE',
  path: '/patients/:id/link',
  summary: "Take the record away from the patient's account",
  role: 'therapist',
  owns: 'patients',
  async handle(ctx) {
    if (!ctx.record.appUserId) {
      throw conflict('not-linked', 'No account is linked to this record.');
    }
    await unlink(ctx, ctx.record, 'unlinked');
    return patientView(await rereadPatient(ctx, ctx.record), ctx.now);
  },
};
