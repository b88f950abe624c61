import {nowMs} from '../../utils/clock.js';

const twoDigits = (number) => String(number).padStart(2, '0');

// Native pickers work in the phone's local time. At noon, no clock change moves the day.
const atNoon = (date) => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

const atTime = (time) => new Date(2001, 0, 15, ...time.split(':').map(Number));

const textOf = (mode, picked) =>
  mode === 'time'
    ? [picked.getHours(), picked.getMinutes()].map(twoDigits).join(':')
    : [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()]
        .map(twoDigits)
        .join('-');

/** What a picker opens on: the value, else now, kept within the limits. */
export function startingText({mode, value, min, max}) {
  const text = value || textOf(mode, new Date(nowMs()));
  if (min && text < min) return min;
  return max && text > max ? max : text;
}

/** Turns 'YYYY-MM-DD' or 'HH:mm' props into the native picker's. */
export function nativePickerProps(props) {
  const {mode, min, max, onChange} = props;
  const toDate = mode === 'time' ? atTime : atNoon;
  return {
    mode,
    value: toDate(startingText(props)),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_event, picked) => onChange(textOf(mode, picked)),
  };
}
