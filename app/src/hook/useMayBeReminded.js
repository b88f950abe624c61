import {mayBeReminded} from '#domain/reminders/booking.js';
import {useAccount, useNow} from './data';

/** `(patient, booking)`: whether their app may already have reminded them of it. */
export default function useMayBeReminded() {
  const therapistZone = useAccount().timeZone;
  const now = useNow();
  return ({timeZone: patientZone}, booking) =>
    mayBeReminded(booking, {therapistZone, patientZone, now});
}
