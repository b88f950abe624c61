import {useState} from 'react';
import {renewalOf, revisionOf} from '#domain/plans/copies.js';
import {phaseIndexNear} from '#domain/plans/phases.js';
import {Screen} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import Missing from '../_Partials/Missing';
import {planHeadings} from '../_Partials/timing';
import {
  useDraft,
  usePatientPlans,
  usePublishedPlan,
} from '../_Partials/usePlans';
import PlanForm from './PlanForm';
import {EMPTY_CONTENT, formValues} from './values';

function titleKeyOf({planId, changeOf, copyOf}) {
  if (changeOf) return 'changePlan';
  return planId || copyOf ? 'editor.draftTitle' : 'newPlan';
}

/** What a new draft starts from, once that is known. A second try goes on with the first one's draft. */
function sourceOf({changeOf, copyOf}, {patient, today, drafts}, plan) {
  if (!changeOf && !copyOf) return {...EMPTY_CONTENT, startDate: today};
  if (!plan) return undefined;
  const begun = drafts.find(
    (draft) =>
      draft.copyOf === plan.id && draft.continues === (changeOf ?? null),
  );
  if (begun) return begun;
  if (changeOf) return revisionOf(plan);
  const heading = planHeadings(patient.care, today).find(
    ({id}) => id === plan.id,
  );
  return heading && renewalOf(plan, heading.runsUntil, today);
}

/** Opens on a draft (`planId`), a change to a plan (`changeOf`), its renewal (`copyOf`), or nothing. */
export default function PlanEditor({route: {params}}) {
  const {t} = useTranslation('plans');
  const {patientId, changeOf, copyOf} = params;
  const {currency} = useAccount();
  const plans = usePatientPlans(patientId);
  const {patient, today} = plans;
  const original = usePublishedPlan(patientId, changeOf ?? copyOf);
  const title = t(titleKeyOf(params));

  // Kept from the first moment, so that the form outlives a draft that goes away.
  const [opened, setOpened] = useState(null);
  const draftId = params.planId ?? opened?.draftId;
  const draft = useDraft(patientId, draftId);
  const source =
    !opened &&
    patient &&
    (draftId ? draft.plan : sourceOf(params, plans, original.plan));
  if (source) {
    setOpened({
      draftId: source.id,
      initial: formValues(source, currency),
      firstPhase:
        source.continues && source.startDate
          ? phaseIndexNear(source, today)
          : 0,
    });
  }

  if (!patient) return <Missing title={title} what="patient" />;
  if (opened) {
    const formKey = `plan/${patientId}/${draftId ?? changeOf ?? copyOf ?? 'new'}`;
    return (
      <PlanForm
        {...{title, params, patient, today}}
        stored={draft.plan}
        isOnPhone={draft.isOnPhone}
        opened={{...opened, formKey}}
      />
    );
  }
  if (draftId && draft.isGone) return <Missing title={title} what="draft" />;
  const {error, retry} = draftId ? draft : original;
  return (
    <Screen title={title} loading={!error} error={error} onRetry={retry} />
  );
}
