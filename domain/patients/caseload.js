// The phone's list of patients: worked out once per record and day, then only filtered.
import {
  adherenceBand,
  adherenceOnEndedDays,
  careSummary,
  isReporting,
  lastCompletedOn,
  percentOf,
} from '../care/index.js';
import {resorting} from '../resorting.js';
import {fold, hasEveryWord, searchable, searchWords} from '../search.js';
import {searchedTextOf} from './search-text.js';

// Sessions that are still due today do not make a patient "low".
function bandOf({care}, {adherence}, today) {
  const band = adherenceBand(adherence.percent);
  if (band !== 'low') return band;
  const ended = adherenceOnEndedDays(care, adherence, today);
  return adherenceBand(ended.percent) === 'low' ? 'low' : 'fair';
}

export function caseOf(patient, today) {
  const summary = careSummary(patient, today);
  return {
    patient,
    today,
    summary,
    band: bandOf(patient, summary, today),
    awaitsLink: !isReporting(patient) && summary.status !== 'discharged',
    lastSessionOn: lastCompletedOn(patient.care),
    sortName: fold(patient.name),
  };
}

const ascending = (a, b) => (a < b ? -1 : Number(a > b));
const NO_PERCENT = 101;

export const byName = (a, b) =>
  ascending(a.sortName, b.sortName) || ascending(a.patient.id, b.patient.id);

const ORDERS = {
  name: byName,
  adherence: (a, b) =>
    (a.summary.adherence.percent ?? NO_PERCENT) -
      (b.summary.adherence.percent ?? NO_PERCENT) || byName(a, b),
  activity: (a, b) =>
    ascending(b.lastSessionOn ?? '', a.lastSessionOn ?? '') || byName(a, b),
};

export const CASE_ORDERS = Object.keys(ORDERS);

/** Gives `sort(cases)`: by name, by lowest adherence, or by latest session. */
export const caseSorter = (order) => resorting(ORDERS[order]);

const searchTexts = new WeakMap();

/** Does ahead of the first letter what a search would otherwise do on it. */
export function prepareSearch(cases) {
  // A caseload repeats most of its words, and Hermes is slow at reading each.
  const words = new Map();
  function searchableWord(word) {
    if (!words.has(word)) words.set(word, searchable(word));
    return words.get(word);
  }
  const wordByWord = (text) =>
    text.split(' ').map(searchableWord).filter(Boolean).join(' ');
  for (const {patient} of cases) {
    if (searchTexts.has(patient)) continue;
    searchTexts.set(patient, wordByWord(searchedTextOf(patient)));
  }
}

export function searchCases(cases, query) {
  const words = searchWords(query);
  if (words.length === 0) return cases;
  prepareSearch(cases);
  return cases.filter(({patient}) =>
    hasEveryWord(searchTexts.get(patient), words),
  );
}

export function countByStatus(cases) {
  const counts = {active: 0, paused: 0, discharged: 0};
  for (const {summary} of cases) counts[summary.status] += 1;
  return counts;
}

/** Patients who are linked or on paper, and the share of all their week's sessions that were done. */
export function caseloadTotals(cases) {
  const linked = cases.filter(({patient}) => isReporting(patient));
  const total = (field) =>
    linked.reduce((sum, {summary}) => sum + summary.adherence[field], 0);
  return {
    inTherapy: linked.length,
    percent: percentOf(total('completed'), total('scheduled')),
  };
}
