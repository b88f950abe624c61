import i18next from 'i18next';
import isEmpty from 'lodash/isEmpty';
import {formatMoney} from '#domain/money.js';
import {fieldName} from '../../../utils/errorWords';
import {FOLLOW_UP_FIELD_WORDS} from '../../../utils/followUpWords';
import {formatDate, formatDateTime} from '../../../utils/format';
import {nameOf, summaryOf} from '../../../utils/planWords';

const NOT_TYPED =
  /^(id|url|base|kind|at|decidedAt|reading|occurrence|continues|copyOf|lineage|.*(Id|Ids|Url))$/;
const FREE_TEXT =
  /^(notes?|findings|feedback|body|diagnosis|contraindications|reflection)$/;
const DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const choiceIn = (list) => (value) => i18next.t(`${list}.${value}`);
const itemWords = (item) =>
  [nameOf(item), summaryOf(item), item.placement, item.instructions]
    .filter(Boolean)
    .join('\n');

const paperDayWords = ({date, bouts}) =>
  i18next.t('care:paper.unsentDay', {
    date: formatDate(date),
    done: bouts.filter(({done}) => done).length,
    notDone: bouts.filter(({done}) => !done).length,
  });

/** The fields whose stored value is not what the therapist saw. */
const WORDINGS = {
  fee: formatMoney,
  consultationFee: formatMoney,
  sex: choiceIn('patients:sexes'),
  channel: choiceIn('followUps:channels'),
  outcome: choiceIn('offline:outcomes'),
  type: (type) => i18next.t(`learning:types.${type}`, {defaultValue: type}),
  ...FOLLOW_UP_FIELD_WORDS,
  paperDays: (days) => days.map(paperDayWords).join('\n'),
  items: (items) => items.map(itemWords).join('\n\n'),
};

const isBlank = (value) =>
  value == null ||
  value === '' ||
  (typeof value === 'object' && isEmpty(value));

const typedIn = (fields) =>
  Object.entries(fields).filter(
    ([field, value]) => !NOT_TYPED.test(field) && !isBlank(value),
  );

/** A field with no wording of its own is read by its shape. */
export function valueInWords(field, value, currency) {
  if (isBlank(value)) return i18next.t('offline:blank');
  if (WORDINGS[field]) return WORDINGS[field](value, currency);
  if (FREE_TEXT.test(field)) return String(value);
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'offline:yes' : 'offline:no');
  }
  if (Array.isArray(value)) {
    return value.map((each) => valueInWords('', each, currency)).join('\n');
  }
  if (typeof value === 'object') {
    return typedIn(value)
      .map(([name, each]) =>
        i18next.t('offline:fieldProblem', {
          field: fieldName(name),
          sentence: valueInWords(name, each, currency),
        }),
      )
      .join(', ');
  }
  if (DATE.test(value)) return formatDate(value);
  return INSTANT.test(value) ? formatDateTime(value) : String(value);
}

/** The `[field, value]` pairs that the therapist typed or chose, or cleared in a record. */
export function enteredIn({body = {}, method, isDisposable}) {
  if (body.kind === 'image' || isDisposable) return [];
  if (method !== 'PATCH') return typedIn(body);
  return Object.entries(body).filter(([field]) => !NOT_TYPED.test(field));
}
