import {dateIn} from '#domain/calendar.js';
import {asOf} from '#domain/care/index.js';
import {changePatient} from './store.js';

/** The changes that make `timeZone` decide this patient's "today". */
export const moveToZone = (patient, timeZone, now) => ({
  timeZone,
  care: asOf(patient.care, dateIn(timeZone, now)),
});

const recordsFollowing = (db, {id, role}) => {
  const patients = db.selectFrom('patients').selectAll();
  return role === 'patient'
    ? patients.where('linkedAppUserId', '=', id)
    : patients
        .where('therapistId', '=', id)
        .where('linkedAppUserId', 'is', null)
        .where('dischargedAt', 'is', null);
};

/** A linked record follows its patient's zone, and an unlinked one its therapist's. */
export async function followAccountZone(ctx, {account, before}) {
  if (account.timeZone === before.timeZone) return;
  const patients = await recordsFollowing(ctx.db, account).execute();
  await Promise.all(
    patients.map((patient) =>
      changePatient(
        ctx,
        patient,
        moveToZone(patient, account.timeZone, ctx.now),
      ),
    ),
  );
}
