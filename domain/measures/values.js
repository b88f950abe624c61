// A value is a number, or a muscle grade as clinicians write it: '4+' or '4-'.
const GRADE_STEP = 1 / 3;

export const numberOf = (value) =>
  typeof value === 'number'
    ? value
    : Number(value[0]) + (value[1] === '+' ? GRADE_STEP : -GRADE_STEP);

/** Whether `value` is further in the good direction than `other`. */
export const isBetter = (value, other, better) =>
  better === 'lower'
    ? numberOf(value) < numberOf(other)
    : numberOf(value) > numberOf(other);

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const isolated = (text) =>
  RIGHT_TO_LEFT.test(text) ? `\u2066${text}\u2069` : text;

/** Degrees, per cent and "out of" sit against their number. A right-to-left unit leaves the minus in front. */
export const amountWords = ({value, unit}) =>
  isolated(/^([°%]?$|\/)/.test(unit) ? `${value}${unit}` : `${value} ${unit}`);
