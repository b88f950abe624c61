import {useState} from 'react';
import {progressionOf} from '#domain/plans/copies.js';
import {Screen} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import Missing from '../_Partials/Missing';
import {usePatientPlans, usePublishedPlan} from '../_Partials/usePlans';
import PlanForm from './PlanForm';
import {emptyPlan, formValues} from './values';

function titleKeyOf({planId, copyOf}) {
  if (copyOf) return 'progressPlan';
  return planId ? 'editor.draftTitle' : 'newPlan';
}

/** Opens on a draft (`planId`), a copy of a published plan (`copyOf`), or nothing. */
export default function PlanEditor({route: {params}}) {
  const {t} = useTranslation('plans');
  const {patientId, planId, copyOf} = params;
  const {currency} = useAccount();
  const {patient, today, drafts, isLoading} = usePatientPlans(patientId);
  const original = usePublishedPlan(patientId, copyOf);
  const stored = drafts.find(({id}) => id === planId);
  const title = t(titleKeyOf(params));

  // Kept from the first moment, so that the form outlives a draft that goes away.
  const [initial, setInitial] = useState(null);
  if (!initial) {
    const copy = original.plan && progressionOf(original.plan, today);
    const source = planId || copyOf ? (stored ?? copy) : emptyPlan(today);
    if (source) setInitial(formValues(source, currency));
  }

  if (!patient) return <Missing title={title} what="patient" />;
  if (initial)
    return <PlanForm {...{title, params, patient, initial, stored}} />;
  if (planId && !isLoading) return <Missing title={title} what="draft" />;
  const {error, retry} = original;
  return (
    <Screen title={title} loading={!error} error={error} onRetry={retry} />
  );
}
