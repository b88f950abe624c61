import groupBy from 'lodash/groupBy';
import {useDeferredValue, useMemo} from 'react';
import {
  attentionReasons,
  byAttention,
  hasSteppedBack,
} from '#domain/patients/attention.js';
import {caseOf} from '#domain/patients/caseload.js';
import {
  useAccount,
  useRecord,
  useRecords,
  useToday,
  useTodayLookup,
} from './data';

const isSame = (a, b) =>
  a.length === b.length && a.every((each, index) => each === b[index]);

/** Remembers one answer for each first argument. The general memoizers cost more than the work here. */
function onceForEach(compute) {
  const answers = new WeakMap();
  return (...inputs) => {
    const last = answers.get(inputs[0]);
    if (last && isSame(last.inputs, inputs)) return last.answer;
    const answer = compute(...inputs);
    answers.set(inputs[0], {inputs, answer});
    return answer;
  };
}

// One patient's change recomputes, and redraws, one row.
const caseFor = onceForEach(caseOf);

const attentionFor = onceForEach(
  ({patient, summary, today}, therapistToday, followUp, ...news) => ({
    id: patient.id,
    patient,
    reasons: attentionReasons({
      patient,
      summary,
      today,
      therapistToday,
      followUp,
      nextFollowUp: followUp?.nextDate,
      alerts: news.filter(({raisedAt}) => raisedAt),
      comments: news.filter(({unreadAt}) => unreadAt),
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

/** `[{id, patient, reasons}]` of everyone who has a reason, the most urgent first. */
export function useReasons(cases) {
  const alerts = useRecords('alert');
  const comments = useRecords('comment');
  // Deferred, so that saving a follow-up does not wait for this ranking.
  const followUps = useDeferredValue(useRecords('followUpState'));
  const therapistToday = useToday(useAccount()?.timeZone);
  return useMemo(() => {
    const newsOf = groupBy([...alerts, ...comments], 'patientId');
    const followUpOf = new Map();
    followUps.forEach((state) => followUpOf.set(state.id, state));
    return cases
      .map((each) => {
        const {id} = each.patient;
        return attentionFor(
          each,
          therapistToday,
          followUpOf.get(id),
          ...(newsOf[id] ?? []),
        );
      })
      .filter(({reasons}) => reasons.length > 0)
      .sort((a, b) => byAttention(a.reasons, b.reasons));
  }, [cases, alerts, comments, followUps, therapistToday]);
}

/** Whether all of a row's reasons wait for the patient's answer. */
export const isWaiting = ({reasons}) => hasSteppedBack(reasons[0]);

/** The rows that need the therapist now. */
export function useAttention(cases) {
  const rows = useReasons(cases);
  return useMemo(() => rows.filter((row) => !isWaiting(row)), [rows]);
}
