import {daysBetween} from '#domain/calendar.js';
import {catalogued, GRADE_UNIT} from '#domain/measures/catalogue.js';
import {dotted} from '../../../utils/followUpWords';
import {formatDate, formatShortDate} from '../../../utils/format';

export const CHANNEL_ICONS = {
  phone: 'phone-outline',
  message: 'message-text-outline',
  video: 'video-outline',
  'in-clinic': 'hospital-building',
};

/** With its year only when that is more than half a year away. */
export const nearDate = (date, today) =>
  Math.abs(daysBetween(date, today)) > 180
    ? formatDate(date)
    : formatShortDate(date);

export function dueWords(nextDate, today, t) {
  const days = daysBetween(today, nextDate);
  if (days === 0) return t('due.today');
  return t(days < 0 ? 'due.overdue' : 'due.in', {count: Math.abs(days)});
}

export const lastContactWords = (lastContact, today, t) =>
  lastContact
    ? t(
        lastContact.date === today ? 'due.lastContactToday' : 'due.lastContact',
        {
          date: nearDate(lastContact.date, today),
          channel: t(`by.${lastContact.channel}`),
        },
      )
    : t('due.noContact');

/** Unanswered attempts, if there are any, or else the last contact. */
export function contactWords(
  {unanswered, lastContact},
  today,
  t,
  {brief} = {},
) {
  if (unanswered.length > 0)
    return t('due.unanswered', {count: unanswered.length});
  return brief && lastContact
    ? t('due.lastOn', {date: nearDate(lastContact.date, today)})
    : lastContactWords(lastContact, today, t);
}

const UNIT_NAMES = new Map([
  ['°', 'degrees'],
  ['s', 'seconds'],
  ['m', 'metres'],
  ['m/s', 'speed'],
  ['kg', 'kilograms'],
  ['reps', 'repetitions'],
]);

/** A measure's scale, and which way is better. */
export function scaleWords({unit, min, max, better, group}, t) {
  const isScore = group === 'score' || unit.startsWith('/');
  const scale =
    isScore && max
      ? t('measure.range', {min, max: unit === '%' ? `${max}%` : max})
      : unit;
  return dotted([
    UNIT_NAMES.has(unit) ? t(`measure.units.${UNIT_NAMES.get(unit)}`) : scale,
    better === 'lower' && t('measure.lowerIsBetter'),
  ]);
}

export const signWords = (measure, t) =>
  catalogued(measure)?.isFromStraight && t('measure.sign');

/** A keypad with the characters that a measure's values need. The decimal pad has no plus or minus. */
export function keypadFor(measure) {
  const isPlain = measure.unit !== GRADE_UNIT && catalogued(measure)?.min >= 0;
  return isPlain
    ? {inputMode: 'decimal'}
    : {keyboardType: 'numbers-and-punctuation'};
}
