import {EVERY_DAY} from '#domain/plans/limits.js';
import {shortWeekdayName} from './format';
import {translatorFor} from './translator';

const SHORTEST_RUN = 4;

const t = translatorFor('plans');
const isGiven = (value) => value != null && value !== '';

export const joined = (parts) => parts.filter(Boolean).join('\u00a0· ');

export const titleOf = (plan) => plan.title.trim() || t('untitled');

export const nameOf = (item) => item.name.trim() || t(`types.${item.type}`);

export function daysOf(days) {
  if (days.length === EVERY_DAY.length) return t('everyDay');
  const names = days.map(shortWeekdayName);
  const isRun = days.every((day, index) => day === days[0] + index);
  return isRun && days.length >= SHORTEST_RUN
    ? t('dayRange', {from: names[0], to: names[names.length - 1]})
    : names.join(', ');
}

const UNITS = {
  holdSec: 'seconds',
  freqHz: 'hertz',
  pulseUs: 'microseconds',
  maxMa: 'milliamps',
  minutes: 'minutes',
  onSec: 'seconds',
  offSec: 'seconds',
};

export const unitOf = (field) => UNITS[field] && t(`units.${UNITS[field]}`);

/** One field's value with its unit, or '' if it has none. */
export function fieldText(field, value) {
  if (!isGiven(value)) return '';
  if (field === 'days') return daysOf(value);
  if (field === 'side') return t(`sides.${value}`);
  return UNITS[field] ? `${value}\u00a0${unitOf(field)}` : String(value);
}

/** Such as "3 × 10 · hold 5 s". What a draft lacks is left out. */
export function doseOf(item) {
  const part = (field) =>
    isGiven(item[field]) &&
    t(`dose.${field}`, {value: fieldText(field, item[field])});
  if (item.type === 'electro') {
    return joined([item.mode, part('maxMa'), part('minutes')]);
  }
  const {sets, reps, holdSec} = item;
  return joined([
    isGiven(sets) && isGiven(reps) && t('dose.setsOfReps', {sets, reps}),
    Number(holdSec) > 0 && part('holdSec'),
  ]);
}

export const summaryOf = (item) =>
  joined([doseOf(item), fieldText('side', item.side), daysOf(item.days)]);
