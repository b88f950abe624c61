import {fieldText} from './planWords';
import {translatorFor} from './translator';

const t = translatorFor('progress');

export const milliamps = (value) => fieldText('maxMa', value);

export const minutes = (value) =>
  fieldText('minutes', Math.round(value * 10) / 10);

/** Such as "Pain 3 → 5", or '' with no score. */
export function painChange({painBefore, painAfter}) {
  if (painAfter == null) {
    return painBefore == null ? '' : t('pain.beforeOnly', {painBefore});
  }
  const key = painBefore == null ? 'pain.afterOnly' : 'pain.change';
  return t(key, {painBefore, painAfter});
}

export const alertTitle = (kind) => t(`alerts.kinds.${kind}`);

const READING_WORDS = {
  'over-current': milliamps,
  'off-plan-run': minutes,
  pain: (painAfter) => painChange({painAfter}),
};

/** Such as "90 mA" or "Pain 7". */
export const readingWords = (kind, reading) => READING_WORDS[kind](reading);

/** Why a run was off the plan. `facts` has the session's `minutes`, and those `prescribed`. */
export const offPlanWords = (reason, facts) =>
  t(`alerts.offPlan.${reason}`, {
    minutes: minutes(facts.minutes),
    prescribed: facts.prescribed && minutes(facts.prescribed),
  });

/** What raised an alert, in a sentence. */
export function alertFacts(kind, facts) {
  const {peakMa, maxMa, painBefore, painAfter} = facts;
  if (kind === 'over-current') {
    return t('alerts.peak', {peak: milliamps(peakMa), cap: milliamps(maxMa)});
  }
  if (kind === 'off-plan-run') return offPlanWords(facts.reason, facts);
  const key = painBefore == null ? 'alerts.painAfter' : 'alerts.painChange';
  return t(key, {painBefore, painAfter});
}

export const fractionOf = ({completed, scheduled}) =>
  t('fraction', {completed, scheduled});

/** Which of a day's bouts a session is, if there are several. */
export function boutWords({bout, item}) {
  const bouts = Math.max(bout, item?.timesPerDay ?? 1);
  return bouts > 1 && t('session.bout', {bout, bouts});
}
