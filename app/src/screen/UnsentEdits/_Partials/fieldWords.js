import i18next from 'i18next';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import {amountWords} from '#domain/follow-ups/measurements.js';
import {formatMoney} from '#domain/money.js';
import {
  formatDate,
  formatDateTime,
  formatDuration,
} from '../../../utils/format';
import {nameOf, summaryOf} from '../../../utils/planWords';

const NOT_TYPED = /^(id|url|base|kind|lessonIndex|notifications|.*Id)$/;

const choiceIn = (list) => (value) => i18next.t(`${list}.${value}`);
const itemWords = (item) =>
  [nameOf(item), summaryOf(item), item.placement, item.instructions]
    .filter(Boolean)
    .join('\n');

/** The fields whose stored value is not what the therapist saw. */
const WORDINGS = {
  fee: formatMoney,
  consultationFee: formatMoney,
  until: (instant) => formatDateTime(instant),
  positionSec: formatDuration,
  sex: choiceIn('patients:sexes'),
  channel: choiceIn('followUps:channels'),
  outcome: choiceIn('followUps:outcomes'),
  measurement: (measured) => `${measured.name} ${amountWords(measured)}`,
  items: (items) => items.map(itemWords).join('\n\n'),
  texts: (texts) => texts.join('\n'),
};

/** `items.0.freqHz` is named by its last part. */
export function fieldName(path) {
  const field = path.split('.').at(-1);
  return i18next.t(`offline:fieldNames.${field}`, {
    defaultValue: upperFirst(lowerCase(field)),
  });
}

const isBlank = (value) => value == null || value === '';

export function valueInWords(field, value, currency) {
  if (isBlank(value)) return i18next.t('offline:blank');
  if (/date$/i.test(field)) return formatDate(value);
  return WORDINGS[field]?.(value, currency) ?? String(value);
}

/** The `[field, value]` pairs of an edit that the therapist typed or chose. */
export function enteredIn({body = {}}) {
  if (body.kind === 'image') return [];
  return Object.entries(body).filter(
    ([field, value]) => !NOT_TYPED.test(field) && !isBlank(value),
  );
}
