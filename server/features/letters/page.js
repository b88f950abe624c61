import moment from 'moment';
import {dateIn} from '#domain/calendar.js';
import {amountWords} from '#domain/measures/values.js';
import {doseSentence} from '#domain/plans/dose.js';
import {progressChart} from '#domain/progress/chart.js';
import {keyedRoles, keyMark} from '#domain/progress/key.js';
import {renderPage, renderPart} from '../../base/print/index.js';
import {letterFacts} from './facts.js';

const LETTER = new URL('letter.eta', import.meta.url);
const ANNEX = new URL('annex.eta', import.meta.url);
const CHART = {
  width: 660,
  fontSize: 12,
  titles: {
    sessions: 'Exercises done',
    pain: 'Pain, 0 to 10',
    electro: 'Electrotherapy minutes',
  },
  formatDate: (date) => moment.utc(date).format('D MMM'),
};

const date = (day) => day && moment.utc(day).format('D MMM YYYY');

const WORDS = {
  date,
  amountWords,
  doseSentence,
  span: ({from, until}) =>
    until ? `${date(from)} to ${date(until)}` : `from ${date(from)}`,
  share: ({percent, completed, scheduled}) =>
    percent === null ? '—' : `${percent}% (${completed} of ${scheduled})`,
  sideOf: ({side}) =>
    side ? `, ${side === 'both' ? 'both sides' : side}` : '',
  daysOf: ({days: {length}}) =>
    length === 7
      ? 'every day'
      : `${length} ${length === 1 ? 'day' : 'days'} a week`,
};

/** Every character is escaped, so that a name cannot end the string or the style. */
const cssString = (text) =>
  `"${[...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;

const annexOf = (facts) =>
  renderPart(ANNEX, {
    ...facts,
    ...WORDS,
    chart: progressChart({...CHART, days: facts.progress.days}),
    keyedRoles: keyedRoles(facts.progress.days),
    keyMark,
  });

/** The page for `ctx.query`. With an opinion it is a letter to sign, and without one a summary. */
export async function printLetter(ctx) {
  const {record: patient, query: letter} = ctx;
  const therapist = await ctx.db
    .selectFrom('accounts')
    .select(['name', 'title', 'licenceNo', 'sites', 'contactLine', 'timeZone'])
    .where('id', '=', ctx.account.id)
    .executeTakeFirstOrThrow();
  const facts = await letterFacts(ctx, letter);
  const kind = facts.endedOn ? 'Discharge letter' : 'Progress letter';
  return renderPage(ctx, LETTER, {
    ...facts,
    ...WORDS,
    title: letter.opinion ? kind : 'Rehabilitation summary',
    patient,
    therapist,
    letter,
    dayOf: (instant) => date(dateIn(therapist.timeZone, instant)),
    annex: letter.withNotes ? annexOf(facts) : '',
    pageFooter: cssString(
      [patient.name, date(patient.birthDate), patient.hospitalNumber]
        .filter(Boolean)
        .join(' · '),
    ),
  });
}
