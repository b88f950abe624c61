import uniqBy from 'lodash/uniqBy.js';
import {daysBetween} from '../calendar.js';
import {patientStatus, plansThatRun} from '../care/index.js';
import {stands} from '../follow-ups/order.js';
import {
  daysEndingOn,
  LONGEST_PERIOD_DAYS,
  periodNamed,
} from '../progress/periods.js';

/** Besides the whole course, these are Progress's own periods. */
export const LETTER_PERIODS = ['course', 'plan', 'month'];

/** From the first plan or note until today, or for a discharged patient until the last of either. */
function wholeCourse({care, followUps, today}) {
  const {to: lastDayOfCare} = periodNamed('week', care, today);
  const noted = followUps.filter(stands).map(({date}) => date);
  const starts = plansThatRun(care).map(({runsFrom}) => runsFrom);
  const isOver = patientStatus(care, today) === 'discharged';
  const to = [isOver ? lastDayOfCare : today, ...noted].sort().at(-1);
  const [from] = [to, ...noted, ...starts].sort();
  return daysEndingOn(
    to,
    Math.min(daysBetween(from, to) + 1, LONGEST_PERIOD_DAYS),
  );
}

export const letterPeriod = (name, facts) =>
  name === 'course'
    ? wholeCourse(facts)
    : periodNamed(name, facts.care, facts.today);

/** The periods to offer: of those with the same dates only one, which is the `chosen` if it is among them. */
export function distinctPeriods(chosen, facts) {
  const names = [
    ...LETTER_PERIODS.filter((name) => name === chosen),
    ...LETTER_PERIODS,
  ];
  const kept = uniqBy(names, (name) => {
    const {from, to} = letterPeriod(name, facts);
    return `${from} ${to}`;
  });
  return LETTER_PERIODS.filter((name) => kept.includes(name));
}
