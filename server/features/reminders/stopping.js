// Nothing more is sent once a patient or their therapist is out of reach.
import {switchOffNudge} from './nudges.js';
import {markChanged, scheduledReminders, stopReminder} from './store.js';

export async function stopForPatient(ctx, {patient}) {
  const scheduled = await scheduledReminders(ctx.db)
    .selectAll()
    .where('patientId', '=', patient.id)
    .execute();
  for (const reminder of scheduled)
    await stopReminder(ctx, reminder, 'cancelled');
  await switchOffNudge(ctx, patient);
  markChanged(ctx, {therapistId: patient.therapistId, patientId: patient.id});
}

export async function stopForTherapist(ctx, {therapistId}) {
  const patients = await ctx.db
    .selectFrom('patients')
    .select(['id', 'therapistId'])
    .where('therapistId', '=', therapistId)
    .where('linkedAppUserId', 'is not', null)
    .execute();
  for (const patient of patients) await stopForPatient(ctx, {patient});
}
