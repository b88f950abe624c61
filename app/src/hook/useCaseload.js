import {weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import {useDeferredValue, useMemo, useState} from 'react';
import {
  attentionReasons,
  byAttention,
  hasSteppedBack,
} from '#domain/patients/attention.js';
import {byName, caseOf, caseSorter} from '#domain/patients/caseload.js';
import {resorting} from '#domain/resorting.js';
import {isSameList} from '../utils/isSameList';
import {
  useAccount,
  useRecord,
  useRecordLookup,
  useRecords,
  useToday,
  useTodayLookup,
} from './data';

const NO_NEWS = [];

// One patient's change recomputes, and redraws, one row. The general memoizers cost more than the work here.
const lastCases = new WeakMap();
const lastRows = new WeakMap();

function caseFor(patient, today) {
  const last = lastCases.get(patient);
  if (last?.today === today) return last;
  const next = caseOf(patient, today);
  lastCases.set(patient, next);
  return next;
}

function attentionFor(thisCase, therapistToday, followUp, news) {
  const last = lastRows.get(thisCase);
  if (
    last?.therapistToday === therapistToday &&
    last.followUp === followUp &&
    isSameList(last.news, news)
  ) {
    return last.row;
  }
  const {patient, summary, today, sortName} = thisCase;
  const reasons = attentionReasons({
    patient,
    summary,
    today,
    therapistToday,
    followUp,
    nextFollowUp: followUp?.nextDate,
    alerts: news.filter(({raisedAt}) => raisedAt),
    comments: news.filter(({unreadAt}) => unreadAt),
  });
  const row = {id: patient.id, patient, sortName, reasons};
  lastRows.set(thisCase, {therapistToday, followUp, news, row});
  return row;
}

const newsByPatient = weakMapMemoize((alerts, comments) =>
  groupBy([...alerts, ...comments], 'patientId'),
);

const mostUrgentFirst = (a, b) =>
  byAttention(a.reasons, b.reasons) || byName(a, b);

/** Every patient, each with what follows from their record on their own "today". */
export function useCaseload() {
  const patients = useRecords('patient');
  const todayIn = useTodayLookup();
  return useMemo(
    () =>
      patients.map((patient) => caseFor(patient, todayIn(patient.timeZone))),
    [patients, todayIn],
  );
}

export function useSortedCases(cases, order) {
  const sort = useMemo(() => caseSorter(order), [order]);
  return useMemo(() => sort(cases), [sort, cases]);
}

export function useCase(patientId) {
  const patient = useRecord('patient', patientId);
  const today = useToday(patient?.timeZone);
  return patient ? caseFor(patient, today) : null;
}

/** `[{id, patient, reasons}]` of everyone who has a reason, the most urgent first. */
export function useReasons(cases) {
  const newsOf = newsByPatient(useRecords('alert'), useRecords('comment'));
  // Deferred, so that saving a follow-up does not wait for this ranking.
  const followUpOf = useDeferredValue(useRecordLookup('followUpState'));
  const therapistToday = useToday(useAccount()?.timeZone);
  const [sort] = useState(() => resorting(mostUrgentFirst));
  return useMemo(() => {
    const rows = [];
    for (const each of cases) {
      const {id} = each.patient;
      const news = newsOf[id] ?? NO_NEWS;
      const row = attentionFor(each, therapistToday, followUpOf(id), news);
      if (row.reasons.length > 0) rows.push(row);
    }
    return sort(rows);
  }, [cases, newsOf, followUpOf, therapistToday, sort]);
}

/** Whether all of a row's reasons wait for the patient's answer. */
export const isWaiting = ({reasons}) => hasSteppedBack(reasons[0]);
