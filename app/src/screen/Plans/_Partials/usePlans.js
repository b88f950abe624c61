import {useRecord, useToday} from '../../../hook/data';
import {usePlanQuery} from '../../../services/plans';

const NONE = [];

/** A patient, their today and their drafts, from the copy on the phone. */
export function usePatientPlans(patientId) {
  const patient = useRecord('patient', patientId);
  const plans = useRecord('patientPlans', patientId);
  const today = useToday(patient?.timeZone);
  return {
    patient,
    today,
    drafts: plans?.drafts ?? NONE,
    isLoading: plans === undefined,
  };
}

/** A published plan with its items. One that is too old to be on the phone is fetched. */
export function usePublishedPlan(patientId, planId) {
  const plans = useRecord('patientPlans', patientId);
  const kept = plans?.items?.find(({id}) => id === planId);
  const {currentData, error, refetch} = usePlanQuery(planId, {
    skip: !planId || plans === undefined || Boolean(kept),
  });
  const plan = kept ?? currentData;
  return {
    plan,
    isLoading: Boolean(planId) && !plan && !error,
    error: plan ? undefined : error,
    retry: refetch,
  };
}
