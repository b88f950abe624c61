import {recordHistory} from '../history/record.js';

/** Adds a change of status to the patient's history. */
export const recordStatus = (ctx, patient, event, details = {}) =>
  recordHistory(ctx, {
    therapistId: patient.therapistId,
    patientId: patient.id,
    kind: 'status',
    data: {event, ...details},
    searchText: details.reason ?? details.contraindications ?? details.itemName,
  });

/** Tells the companion app to read its schedule again. */
export function signalSchedule(ctx, {linkedAppUserId}) {
  if (linkedAppUserId) ctx.emit(linkedAppUserId, 'schedule', {});
}
