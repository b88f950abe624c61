import differenceBy from 'lodash/differenceBy';
import memoize from 'lodash/memoize';
import {useMemo} from 'react';
import {wholePlan} from '#domain/plans/schemas.js';
import {useRecord, useToday} from '../../../hook/data';
import {usePlanQuery} from '../../../services/plans';

// Several screens read the same stored plan, and get the same object.
const whole = memoize(wholePlan);
whole.cache = new WeakMap();

/** A patient, their today and their drafts, from the copy on the phone. */
export function usePatientPlans(patientId) {
  const patient = useRecord('patient', patientId);
  const plans = useRecord('patientPlans', patientId);
  const today = useToday(patient?.timeZone);
  const stored = plans?.drafts;
  const drafts = useMemo(() => stored?.map(whole) ?? [], [stored]);
  /** Known by name only, when a patient's drafts are too long to keep them all. */
  const otherDrafts = differenceBy(plans?.otherDrafts, drafts, 'id');
  return {patient, today, drafts, otherDrafts, isLoading: plans === undefined};
}

function useKeptOrFetched(planId, kept, mayFetch) {
  const {currentData, error, refetch} = usePlanQuery(planId, {
    skip: !mayFetch || Boolean(kept),
  });
  const stored = kept ?? (mayFetch ? currentData : undefined);
  const plan = stored && whole(stored);
  return {plan, error: plan ? undefined : error, retry: refetch};
}

/** A draft with its items. `isGone` once it has been published or deleted. */
export function useDraft(patientId, planId) {
  const plans = useRecord('patientPlans', patientId);
  const [kept, named] = [plans?.drafts, plans?.otherDrafts].map((list) =>
    list?.find(({id}) => id === planId),
  );
  return {
    ...useKeptOrFetched(planId, kept, Boolean(named)),
    isOnPhone: Boolean(kept),
    isGone: plans !== undefined && !kept && !named,
  };
}

/** A published plan with its items. One that is too old to be on the phone is fetched. */
export function usePublishedPlan(patientId, planId) {
  const plans = useRecord('patientPlans', patientId);
  const kept = plans?.items?.find(({id}) => id === planId);
  const mayFetch = Boolean(planId) && plans !== undefined;
  const found = useKeptOrFetched(planId, kept, mayFetch);
  return {...found, isLoading: Boolean(planId) && !found.plan && !found.error};
}
