import {addDays, weekdayOf} from '../calendar.js';

export const NEXT_GAPS = [3, 7, 14, 28, 42];
export const RETRY_GAPS = [1, 2, 3, 7];

function workDayFrom(date, workDays, step) {
  let day = date;
  while (!workDays.includes(weekdayOf(day))) day = addDays(day, step);
  return day;
}

/**
 * The date of a quick choice, or null where there is none. A choice is a number of days
 * after `from`, or 'phase'. A phase is reviewed before it ends, so that one looks back.
 */
export function quickDate(choice, {from, workDays, phaseEnd}) {
  if (choice !== 'phase')
    return workDayFrom(addDays(from, choice), workDays, 1);
  const day = phaseEnd && workDayFrom(phaseEnd, workDays, -1);
  return day > from ? day : null;
}

/**
 * `{choice, date}` for each of `choices` that has a date. Days off can put several gaps
 * on one day: only the first of those is offered, unless `isChosen` says another.
 */
export function quickChoices(choices, calendar, isChosen) {
  const dated = choices.map((choice) => ({
    choice,
    date: quickDate(choice, calendar),
  }));
  return dated.filter(
    ({choice, date}, index) =>
      date &&
      (choice === 'phase' ||
        date !== dated[index - 1]?.date ||
        isChosen(choice, date)),
  );
}
