import i18next from 'i18next';
import lowerCase from 'lodash/lowerCase';
import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';
import {formatDate} from './format';

const RAW_DATE = /\b\d{4}-\d\d-\d\d\b/g;

/** `items.0.freqHz` is named by its last word. */
export function fieldName(path) {
  const field = path.split('.').findLast((part) => !/^\d+$/.test(part)) ?? '';
  const key = `offline:fieldNames.${field}`;
  return i18next.exists(key) ? i18next.t(key) : upperFirst(lowerCase(field));
}

const withDatesInWords = (text) =>
  text.replace(RAW_DATE, (date) => formatDate(date));

/** The server's error, which is written for programs too, with no code name or raw date in its sentences. */
export function inPlainWords({message = '', fields, ...error}) {
  const path = Object.keys(fields ?? {}).find((each) =>
    message.startsWith(`${each}: `),
  );
  const named = path ? fieldName(path) + message.slice(path.length) : message;
  return {
    ...error,
    message: withDatesInWords(named),
    ...(fields && {fields: mapValues(fields, withDatesInWords)}),
  };
}
