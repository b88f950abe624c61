import {daysBetween} from '#domain/calendar.js';
import {
  nextDateOf,
  phaseOn,
  planStanding,
  planStatus,
  plansThatRun,
  publishedPlans,
} from '#domain/care/index.js';
import {formatDate, formatDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import {translatorFor} from '../../../utils/translator';

const t = translatorFor('plans');

export const datesText = (from, until) =>
  t('dates', {from: formatDate(from), until: formatDate(until)});

function timingText(care, plan, today) {
  const {id, startDate, endDate, runsUntil, status, standing} = plan;
  const weekOf = (date) => Math.floor(daysBetween(startDate, date) / 7) + 1;
  if (standing === 'ended') {
    const ran = plansThatRun(care).find((each) => each.id === id);
    return ran ? datesText(ran.runsFrom, runsUntil) : t('timing.neverRan');
  }
  const phase = standing !== 'next' && phaseOn(care, today);
  const end =
    status === 'active'
      ? t(phase ? 'timing.planEnds' : 'timing.ends', {day: formatDay(endDate)})
      : t('timing.runsUntil', {day: formatDay(runsUntil)});
  if (standing === 'next') {
    const day = formatDay(nextDateOf(care, id, today));
    return joined([t('timing.starts', {day}), end]);
  }
  return joined([
    phase
      ? t('timing.phase', {
          number: phase.number,
          of: phase.count,
          week: phase.week,
        })
      : t('timing.week', {week: weekOf(today), weeks: weekOf(endDate)}),
    end,
  ]);
}

/** Every published plan, newest first, with its status, its standing and its timing in words. */
export const planHeadings = (care, today) =>
  publishedPlans(care)
    .map((dates) => {
      const plan = {
        ...dates,
        status: planStatus(care, dates.id, today),
        standing: planStanding(care, dates.id, today),
      };
      return {...plan, timing: timingText(care, plan, today)};
    })
    .reverse();
