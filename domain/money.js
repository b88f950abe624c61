// Money is stored as a whole number of the currency's minor units.
import memoize from 'lodash/memoize.js';
import {decimal} from './fields.js';

const MOST_MINOR_UNITS = 1_000_000_000;

const formatterOf = memoize(
  (currency) => new Intl.NumberFormat('en', {style: 'currency', currency}),
);

/** 2 for EUR, 0 for JPY, 3 for KWD. */
const decimalsOf = (currency) =>
  formatterOf(currency).resolvedOptions().maximumFractionDigits;

const toMajor = (minor, currency) => minor / 10 ** decimalsOf(currency);

export const formatMoney = (minor, currency) =>
  formatterOf(currency).format(toMajor(minor, currency));

/** The text that an amount's field starts from. */
export const moneyText = (minor, currency) =>
  minor == null ? '' : toMajor(minor, currency).toFixed(decimalsOf(currency));

/** A schema that takes an amount as typed, such as "45,50", and gives minor units. */
export function typedMoney(currency) {
  const decimals = decimalsOf(currency);
  return decimal(0, toMajor(MOST_MINOR_UNITS, currency))
    .refine(
      (major) => Number(major.toFixed(decimals)) === major,
      decimals ? `Use at most ${decimals} decimals.` : 'Use a whole amount.',
    )
    .transform((major) => Math.round(major * 10 ** decimals));
}
