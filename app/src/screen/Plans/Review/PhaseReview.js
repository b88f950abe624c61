import {useRef, useState} from 'react';
import {planStatus} from '#domain/care/index.js';
import {PHASE_STEPS} from '#domain/plans/copies.js';
import {Screen} from '../../../components';
import {newId} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useCreatePlanMutation} from '../../../services/plans';
import Missing from '../_Partials/Missing';
import {usePatientPlans, usePublishedPlan} from '../_Partials/usePlans';
import ReviewScreen from './ReviewScreen';
import usePublishing from './usePublishing';

const withIds = (draft) =>
  draft && {
    ...draft,
    id: newId(),
    items: draft.items.map((item) => ({...item, id: newId()})),
  };

/** The draft is stored only on Publish, so that a look leaves nothing behind. */
function StepReview({title, patient, today, plan, step, backOn}) {
  const [draft] = useState(() =>
    withIds(PHASE_STEPS[step](plan, today, patient.care, backOn)),
  );
  const [createPlan] = useCreatePlanMutation();
  const isStored = useRef(false);
  async function store() {
    if (isStored.current) return;
    await createPlan({patientId: patient.id, draft}).unwrap();
    isStored.current = true;
  }
  const {shown, publishing} = usePublishing(
    {patient, draft},
    {screens: 1, prepare: store},
  );

  if (draft && planStatus(shown.patient.care, draft.id, today) !== 'draft') {
    return <Missing title={title} what="published" />;
  }
  if (!draft || planStatus(shown.patient.care, plan.id, today) !== 'active') {
    return <Missing title={title} what="phase" />;
  }
  return <ReviewScreen {...{title, today, publishing}} {...shown} />;
}

/** Reviews a `step` of `PHASE_STEPS`. */
export default function PhaseReview({route}) {
  const {t} = useTranslation('plans');
  const {patientId, planId, step, backOn} = route.params;
  const {patient, today} = usePatientPlans(patientId);
  const {plan, error, retry} = usePublishedPlan(patientId, planId);
  const title = t(`phases.steps.${step}`);
  if (!patient) return <Missing title={title} what="patient" />;
  if (plan)
    return (
      <StepReview
        key={today}
        {...{title, patient, today, plan, step, backOn}}
      />
    );
  return (
    <Screen title={title} loading={!error} error={error} onRetry={retry} />
  );
}
