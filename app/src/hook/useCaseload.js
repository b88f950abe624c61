import {weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import {useDeferredValue, useMemo} from 'react';
import {attentionReasons, byAttention} from '#domain/patients/attention.js';
import {caseOf} from '#domain/patients/caseload.js';
import {
  useAccount,
  useRecord,
  useRecords,
  useToday,
  useTodayLookup,
} from './data';

// One patient's change recomputes, and redraws, one row.
const caseFor = weakMapMemoize(caseOf);

const attentionFor = weakMapMemoize(
  ({patient, summary, today}, therapistToday, nextFollowUp, ...alerts) => ({
    id: patient.id,
    patient,
    reasons: attentionReasons({
      patient,
      summary,
      today,
      therapistToday,
      nextFollowUp,
      alerts,
    }),
  }),
);

/** Every patient, each with what follows from their record on their own "today". */
export function useCaseload() {
  const patients = useRecords('patient');
  const todayIn = useTodayLookup();
  return useMemo(
    () =>
      patients.map((patient) => caseFor(patient, todayIn(patient.timeZone))),
    [patients, todayIn],
  );
}

export function useCase(patientId) {
  const patient = useRecord('patient', patientId);
  const today = useToday(patient?.timeZone);
  return patient ? caseFor(patient, today) : null;
}

/** `[{id, patient, reasons}]`, the most urgent first. */
export function useAttention(cases) {
  const alerts = useRecords('alert');
  // Deferred, so that saving a follow-up does not wait for this ranking.
  const followUps = useDeferredValue(useRecords('followUpState'));
  const therapistToday = useToday(useAccount()?.timeZone);
  return useMemo(() => {
    const alertsOf = groupBy(alerts, 'patientId');
    const followUpOf = keyBy(followUps, 'id');
    return cases
      .map((each) => {
        const {id} = each.patient;
        return attentionFor(
          each,
          therapistToday,
          followUpOf[id]?.nextDate,
          ...(alertsOf[id] ?? []),
        );
      })
      .filter(({reasons}) => reasons.length > 0)
      .sort((a, b) => byAttention(a.reasons, b.reasons));
  }, [cases, alerts, followUps, therapistToday]);
}
