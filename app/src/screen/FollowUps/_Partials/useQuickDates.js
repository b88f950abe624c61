import {useMemo} from 'react';
import {phaseOn} from '#domain/care/index.js';
import {useToday} from '../../../hook/data';
import {useSettings} from './useSettings';

/** What `quickDate` needs to know about the therapist and this patient. */
export default function useQuickDates(patient) {
  const {workDays} = useSettings();
  const today = useToday(patient.timeZone);
  const phaseEnd = phaseOn(patient.care, today)?.lastDay;
  return useMemo(() => ({workDays, phaseEnd}), [workDays, phaseEnd]);
}
