import {joined} from '../../../utils/planWords';
import {minutes} from '../../../utils/sessionWords';
import {translatorFor} from '../../../utils/translator';

const t = translatorFor('progress', 'day');

function scheduleWords({paused, scheduled, completed}) {
  if (paused && !scheduled) return t('paused');
  return scheduled ? t('done', {completed, scheduled}) : t('rest');
}

/** All that the chart shows of one day, in words. */
export const dayInWords = (day) =>
  joined([
    day.planStarts && t('planStarts'),
    scheduleWords(day),
    day.extra && t('extra', {count: day.extra}),
    day.pain !== null && t('pain', {pain: day.pain}),
    day.electroMinutes && t('electro', {minutes: minutes(day.electroMinutes)}),
    day.overCurrent && t('overCurrent'),
  ]);
