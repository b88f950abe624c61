import {memo, useMemo} from 'react';
import {publishedPlans} from '#domain/care/index.js';
import {precedingPlanId} from '#domain/plans/changeover.js';
import {reviewOf} from '#domain/plans/review.js';
import {Banner, Loading, Section} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';
import ItemDetails from '../_Partials/ItemDetails';
import PhaseHeading from '../_Partials/PhaseHeading';
import {usePublishedPlan} from '../_Partials/usePlans';
import Changes from './Changes';
import LaterPhases from './LaterPhases';

const FIRST_SCREENFUL = 2;

function Comparison({draft, earlier, today, isUncompared}) {
  const {t} = useTranslation('plans');
  const {phase, items, changes, later} = useMemo(
    () => reviewOf(draft, earlier, today),
    [draft, earlier, today],
  );
  const drawnCount = useDrawnCount((changes ?? items).length, FIRST_SCREENFUL);
  const heading = phase && <PhaseHeading phase={phase} />;
  return (
    <>
      {changes ? (
        <Changes
          title={
            draft.continues
              ? t('review.whatChanges')
              : t('review.changes', {title: earlier.title})
          }
          {...{changes, drawnCount}}
        >
          {heading}
        </Changes>
      ) : (
        <Section title={t('detail.items')}>
          {isUncompared && (
            <Banner tone="warning" message={t('review.notCompared')} />
          )}
          {heading}
          {items.slice(0, drawnCount).map((item) => (
            <ItemDetails key={item.id} item={item} />
          ))}
        </Section>
      )}
      {drawnCount === Infinity && <LaterPhases {...{later, draft, earlier}} />}
    </>
  );
}

/** What the patient changes over to, beside what they do now, and then the phases to come. */
function Items({patient, draft, today}) {
  const {care} = patient;
  const earlierId = precedingPlanId(care, draft, today);
  const {plan, isLoading, error} = usePublishedPlan(patient.id, earlierId);
  const earlier = useMemo(() => {
    const dates = publishedPlans(care).find(({id}) => id === plan?.id);
    return dates ? {...plan, runsUntil: dates.runsUntil} : null;
  }, [care, plan]);
  if (isLoading) return <Loading />;
  return (
    <Comparison {...{draft, earlier, today}} isUncompared={Boolean(error)} />
  );
}

export default memo(Items);
