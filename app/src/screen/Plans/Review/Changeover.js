import {addDays} from '#domain/calendar.js';
import {isHeldOn, isPausedOn, planIdOn} from '#domain/care/index.js';
import {changeover} from '#domain/plans/changeover.js';
import {Banner} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';

function startKeyOf(day, today) {
  if (day === today) return 'review.startsToday';
  return day === addDays(today, 1) ? 'review.startsTomorrow' : 'review.starts';
}

/** When the patient changes over, and what else publishing would set going. */
export default function Changeover({patient, draft, today}) {
  const {t} = useTranslation('plans');
  const {care} = patient;
  const {day, lastDay, before, restDays, isBackdated, isOver} = changeover(
    care,
    draft,
    today,
  );
  const on = (key, date, more) => t(key, {day: formatDay(date), ...more});
  if (isOver) {
    return (
      <Banner
        tone="warning"
        title={t('review.over')}
        message={on('review.overMessage', lastDay)}
      />
    );
  }

  const running = care.plans.find(({id}) => id === planIdOn(care, today));
  const hasElectro = draft.items.some(({type}) => type === 'electro');
  const sentences = [
    day === today
      ? running && t('review.replacesToday', {title: running.title})
      : before && on('review.runsUntil', before.until, {title: before.title}),
    restDays && t('review.restDays'),
    isBackdated && on('review.backdated', draft.startDate),
    on('review.lastDay', lastDay),
    isPausedOn(care, day) && t('review.paused'),
    !patient.linkedAppUserId && t('review.unlinked'),
  ];
  return (
    <>
      <Banner
        icon="calendar-arrow-right"
        title={on(startKeyOf(day, today), day)}
        message={sentences.filter(Boolean).join(' ')}
      />
      {hasElectro && isHeldOn(care, day) && (
        <Banner tone="warning" message={on('review.endsHold', day)} />
      )}
    </>
  );
}
