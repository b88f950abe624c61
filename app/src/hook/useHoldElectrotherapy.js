import {hasElectrotherapyAhead, holdOn} from '#domain/care/index.js';
import {useToday} from './data';
import usePatientAction from './usePatientAction';

/** `hold()` asks first. It is never queued: a hold that waits on the phone protects nobody. */
export function useHoldElectrotherapy(patient) {
  const today = useToday(patient.timeZone);
  const {title, run, loading} = usePatientAction(patient, 'hold', {
    asksFirst: true,
    destructive: true,
  });
  const canHold =
    hasElectrotherapyAhead(patient.care, today) &&
    holdOn(patient.care, today)?.until !== null;
  return {canHold, hold: () => run(), title, loading};
}
