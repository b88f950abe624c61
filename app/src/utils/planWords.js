import {DOSE, doseInBrief, doseValue, isGiven} from '#domain/plans/dose.js';
import {
  EVERY_DAY,
  MOST_ITEMS,
  MOST_ITEMS_A_PHASE,
} from '#domain/plans/limits.js';
import {shortWeekdayName} from './format';
import {translatorFor} from './translator';

const SHORTEST_RUN = 4;

const t = translatorFor('plans');

export const joined = (parts) => parts.filter(Boolean).join('\u00a0· ');

export const titleOf = (plan) => plan.title.trim() || t('untitled');

export const nameOf = (item) => item.name.trim() || t(`types.${item.type}`);

export const fullText = () =>
  t('editor.full', {count: MOST_ITEMS_A_PHASE, inAll: MOST_ITEMS});

const isRun = (numbers) =>
  numbers.every((number, index) => number === numbers[0] + index);

export function daysOf(days) {
  if (days.length === EVERY_DAY.length) return t('everyDay');
  const names = days.map(shortWeekdayName);
  return isRun(days) && days.length >= SHORTEST_RUN
    ? t('dayRange', {from: names[0], to: names[names.length - 1]})
    : names.join(', ');
}

/** Which of `count` phases an item runs in. */
export function phasesText(indexes, count) {
  if (count < 2 || indexes.length === 0) return '';
  if (indexes.length === count) return t('phases.all');
  const numbers = indexes.map((index) => index + 1).sort((a, b) => a - b);
  const list =
    isRun(numbers) && numbers.length > 2
      ? `${numbers[0]}–${numbers[numbers.length - 1]}`
      : numbers.join(', ');
  return t('phases.some', {count: numbers.length, list});
}

export const labelOf = (type, field) =>
  DOSE[type][field]?.label ?? t(`labels.${field}`);

/** One field of an item with its unit, or '' if it has none. */
export function valueOf(item, field) {
  const value = item[field];
  if (!isGiven(value)) return '';
  if (field === 'days') return daysOf(value);
  if (field === 'side') return t(`sides.${value}`);
  return DOSE[item.type][field] ? doseValue(item, field) : String(value);
}

/** The same for a value on its own, such as a device's reading. */
export const fieldText = (field, value) =>
  valueOf(
    {type: DOSE.electro[field] ? 'electro' : 'exercise', [field]: value},
    field,
  );

export const doseOf = doseInBrief;

/** The device's settings that the brief dose leaves out. */
export const settingsOf = (item) =>
  joined(
    Object.entries(DOSE[item.type])
      .filter(([field, {isSetting}]) => isSetting && isGiven(item[field]))
      .map(([field, {label}]) => `${label} ${doseValue(item, field)}`),
  );

export const summaryOf = (item) =>
  joined([doseOf(item), valueOf(item, 'side'), daysOf(item.days)]);
