import {amountWords} from '#domain/measures/values.js';
import {formatDate, formatDay, shortWeekdayName} from './format';
import {translatorFor} from './translator';

const t = translatorFor('followUps');

export const dotted = (parts) => parts.filter(Boolean).join(' · ');

/** "Knee flexion, left" */
export const measureName = ({name, side}) =>
  side ? t('measure.sided', {name, side: t(`sides.${side}`)}) : name;

export const readingWords = (measurement) =>
  `${measureName(measurement)} ${amountWords(measurement)}`;

/** "75° → 110°" */
export const changeWords = (values, unit) =>
  values.map((value) => amountWords({value, unit})).join(' → ');

/** What a goal aims at, and by when. */
export const aimWords = ({measure, target, date}) =>
  dotted([
    measure &&
      (target == null
        ? measureName(measure)
        : readingWords({...measure, value: target})),
    date && t('goal.by', {date: formatDate(date)}),
  ]);

/** "Thu 14 Jan, 14:30" */
export const whenWords = ({nextDate, time}) =>
  [formatDay(nextDate), time].filter(Boolean).join(', ');

export const remindedWords = (booking) =>
  t('booking.reminded', {date: whenWords(booking)});

/** How, where and why. */
export const bookingWords = ({channel, site, purpose}) =>
  dotted([purpose, channel && t(`channels.${channel}`), site]);

/** For Unsent edits: the fields of notes, goals, letters and settings that are not plain text. */
export const FOLLOW_UP_FIELD_WORDS = {
  measurements: (readings) => readings.map(readingWords).join('\n'),
  measure: measureName,
  state: (state) => t(`goal.states.${state}`),
  workDays: (days) => days.map(shortWeekdayName).join(', '),
  measures: (measures) => measures.map(measureName).join('\n'),
};
