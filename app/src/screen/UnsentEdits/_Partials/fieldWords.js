import i18next from 'i18next';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import {formatDate} from '../../../utils/format';

const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;
const NOT_TYPED = /^(id|url|.*Id)$/;

/** `items.0.freqHz` is named by its last part. */
export function fieldName(path) {
  const field = path.split('.').at(-1);
  return i18next.t(`offline:fieldNames.${field}`, {
    defaultValue: upperFirst(lowerCase(field)),
  });
}

export function valueInWords(value) {
  if (value == null || value === '') return i18next.t('offline:blank');
  return CALENDAR_DATE.test(value) ? formatDate(value) : String(value);
}

/** The `[field, value]` pairs of an edit that the therapist typed or chose. */
export const enteredIn = ({body = {}}) =>
  Object.entries(body).filter(
    ([field, value]) =>
      !NOT_TYPED.test(field) &&
      value !== '' &&
      ['string', 'number'].includes(typeof value),
  );
