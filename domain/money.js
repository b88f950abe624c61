// Money is stored as a whole number of the currency's minor units.
import findKey from 'lodash/findKey.js';
import memoize from 'lodash/memoize.js';
import {decimal} from './fields.js';

const MOST_MINOR_UNITS = 1_000_000_000;

// ISO 4217's minor units, where they are not 2. Each runtime's Intl has its own idea of them.
const CURRENCIES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const decimalsOf = memoize((currency) =>
  Number(
    findKey(CURRENCIES_BY_DECIMALS, (codes) => codes.includes(currency)) ?? 2,
  ),
);

const formatterOf = memoize(
  (currency) =>
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimalsOf(currency),
    }),
);

const toMajor = (minor, currency) => minor / 10 ** decimalsOf(currency);

export const formatMoney = (minor, currency) =>
  formatterOf(currency).format(toMajor(minor, currency));

/** The text that an amount's field starts from. */
export const moneyText = (minor, currency) =>
  minor == null ? '' : toMajor(minor, currency).toFixed(decimalsOf(currency));

/** A schema that takes an amount as typed, such as "45,50", and gives minor units. */
export function typedMoney(currency) {
  const decimals = decimalsOf(currency);
  return decimal(0, toMajor(MOST_MINOR_UNITS, currency), {
    hasThreeDecimals: decimals === 3,
  })
    .refine(
      (major) => Number(major.toFixed(decimals)) === major,
      decimals ? `Use at most ${decimals} decimals.` : 'Use a whole amount.',
    )
    .transform((major) => Math.round(major * 10 ** decimals));
}
