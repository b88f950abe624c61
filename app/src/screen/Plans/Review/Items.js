import {useDeferredValue, useMemo} from 'react';
import {publishedPlans} from '#domain/care/index.js';
import {precedingPlanId} from '#domain/plans/changeover.js';
import {reviewOf} from '#domain/plans/review.js';
import {Banner, Loading, Section} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import ItemDetails from '../_Partials/ItemDetails';
import PhaseHeading from '../_Partials/PhaseHeading';
import {usePublishedPlan} from '../_Partials/usePlans';
import Changes from './Changes';
import LaterPhases from './LaterPhases';

const FIRST_SCREENFUL = 2;

/** What the patient changes over to, beside what they do now, and then the phases to come. */
export default function Items({patient, draft, today}) {
  const {t} = useTranslation('plans');
  const {care} = patient;
  const earlierId = precedingPlanId(care, draft, today);
  const {plan, isLoading, error} = usePublishedPlan(patient.id, earlierId);
  // A tap is answered first, and the rest of a long plan is drawn behind it.
  const drawnCount = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const {phase, items, changes, later} = useMemo(() => {
    const dates = publishedPlans(care).find(({id}) => id === plan?.id);
    const earlier = dates ? {...plan, runsUntil: dates.runsUntil} : null;
    return reviewOf(draft, earlier, today);
  }, [care, plan, draft, today]);
  if (isLoading) return <Loading />;

  const heading = phase && <PhaseHeading phase={phase} />;
  return (
    <>
      {changes ? (
        <Changes
          title={
            draft.continues
              ? t('review.whatChanges')
              : t('review.changes', {title: plan.title})
          }
          {...{changes, drawnCount}}
        >
          {heading}
        </Changes>
      ) : (
        <Section title={t('detail.items')}>
          {error && <Banner tone="warning" message={t('review.notCompared')} />}
          {heading}
          {items.slice(0, drawnCount).map((item) => (
            <ItemDetails key={item.id} item={item} />
          ))}
        </Section>
      )}
      {drawnCount > FIRST_SCREENFUL && <LaterPhases later={later} />}
    </>
  );
}
