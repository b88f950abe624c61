import {dateIn, instantAt} from '../calendar.js';
import {excerpt} from '../history/timeline.js';

function eventOf({enteredInErrorAt, amendedAt}) {
  if (enteredInErrorAt) return 'entered-in-error';
  return amendedAt ? 'amended' : 'recorded';
}

/** A follow-up's one timeline entry. One entered late sits on its own day. */
export function followUpEntry(followUp, timeZone) {
  const {id, date, createdAt, channel, outcome, findings} = followUp;
  const {nextDate, painScore, measurements} = followUp;
  const isLate = dateIn(timeZone, createdAt) !== date;
  return {
    id,
    kind: 'follow-up',
    at: isLate ? instantAt(timeZone, date, '12:00') : createdAt,
    data: {
      event: eventOf(followUp),
      followUpId: id,
      date,
      late: isLate,
      channel,
      outcome,
      findings: excerpt(findings),
      nextDate,
      painScore,
      measurements,
    },
  };
}

const textsOf = ({findings, measurements}, source) =>
  [findings, ...measurements.map(({name}) => name)].map((text) => ({
    text,
    source,
  }));

/** All that a search reads of a follow-up, as `{text, source}`. */
export const followUpTexts = (followUp) => [
  ...textsOf(followUp),
  {text: followUp.errorReason, source: 'reason'},
  ...followUp.earlierVersions.flatMap((version) => [
    ...textsOf(version, 'earlier'),
    {text: version.replacedBecause, source: 'reason'},
  ]),
];
