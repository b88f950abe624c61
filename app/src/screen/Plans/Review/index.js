import {useMemo, useState} from 'react';
import {planStatus} from '#domain/care/index.js';
import {publishablePlan} from '#domain/plans/schemas.js';
import {useTranslation} from '../../../hook/useTranslation';
import Missing from '../_Partials/Missing';
import {usePatientPlans} from '../_Partials/usePlans';
import ReviewScreen from './ReviewScreen';
import usePublishing from './usePublishing';

const EDITOR_AND_REVIEW = 2;

/** Opens over the editor, which has checked and saved the draft. */
export default function PlanReview({route}) {
  const {t} = useTranslation('plans');
  const {patientId, planId} = route.params;
  const {patient, today, drafts} = usePatientPlans(patientId);
  const {shown, publishing} = usePublishing(
    {patient, draft: drafts.find(({id}) => id === planId)},
    {screens: EDITOR_AND_REVIEW},
  );
  // Another device may change it after that.
  const [checked] = useState(shown.draft);
  const isComplete = useMemo(
    () =>
      Boolean(shown.draft) &&
      (shown.draft === checked ||
        publishablePlan.safeParse(shown.draft).success),
    [shown.draft, checked],
  );

  const title = t('review.title');
  if (!shown.patient) return <Missing title={title} what="patient" />;
  if (planStatus(shown.patient.care, planId, today) !== 'draft') {
    return <Missing title={title} what="published" />;
  }
  if (!isComplete) {
    return <Missing title={title} what={shown.draft ? 'changed' : 'draft'} />;
  }
  return <ReviewScreen {...{title, today, publishing}} {...shown} />;
}
