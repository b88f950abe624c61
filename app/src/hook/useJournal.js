// A patient's recent sessions are on the phone. Older ones are asked for, and cached.
import {useEffect, useMemo, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {progressOf} from '#domain/progress/index.js';
import {askAgain, REDRAW_ON_NEW_DATA} from '../services/api';
import {
  journalEndpoint,
  progressEndpoint,
  sessionEndpoint,
} from '../services/sessions';
import {useRecord} from './data';

const NO_DAYS = {from: '9999-12-31', items: [], sessions: []};

/** Undefined while it is read from disk. */
export function useRecentJournal(patientId) {
  const journal = useRecord('patientSessions', patientId);
  return journal === null ? NO_DAYS : journal;
}

/** A query that asks again when the synced facts that its answer rests on have changed. */
function useFollowingQuery(endpoint, argument, {recent, care, skip}) {
  const dispatch = useDispatch();
  const seen = useRef({recent, care});
  useEffect(() => {
    const before = seen.current;
    seen.current = {recent, care};
    const hasChanged = before.recent !== recent || before.care !== care;
    if (before.recent && hasChanged && !skip) {
      dispatch(askAgain(endpoint, argument));
    }
  });
  return endpoint.useQuery(argument, {...REDRAW_ON_NEW_DATA, skip});
}

function useRecentOrFetched(endpoint, {id: patientId, care}, {from, to}) {
  const recent = useRecentJournal(patientId);
  const isOnPhone = Boolean(recent) && recent.from <= from;
  const query = useFollowingQuery(
    endpoint,
    {patientId, from, to},
    {recent, care, skip: !recent || isOnPhone},
  );
  const fetched = isOnPhone ? undefined : query.currentData;
  return {
    recent,
    fetched,
    isWhole: isOnPhone || Boolean(fetched),
    error: query.error,
    retry: query.refetch,
  };
}

/** Until `isWhole`, `journal` lacks the days that the phone does not hold. */
export function useJournal(patient, period) {
  const {recent, fetched, ...state} = useRecentOrFetched(
    journalEndpoint,
    patient,
    period,
  );
  return {journal: fetched ?? recent ?? NO_DAYS, ...state};
}

/** Until `isWhole`, the counts are right but older pain, minutes and items are missing. */
export function useProgress(patient, period) {
  const {recent, fetched, ...state} = useRecentOrFetched(
    progressEndpoint,
    patient,
    period,
  );
  const {care} = patient;
  const {from, to} = period;
  const followUps = useRecord('patientFollowUps', patient.id)?.items;
  const progress = useMemo(
    () =>
      fetched ??
      progressOf(care, {...(recent ?? NO_DAYS), followUps}, {from, to}),
    [fetched, care, recent, followUps, from, to],
  );
  return {progress, ...state};
}

export const withItem = (session, {items}) => ({
  ...session,
  item: items.find(({id}) => id === session.planItemId),
});

/** A session with its `item`. Its acknowledged `alerts` come from the server only. */
export function useSessionRecord(patientId, sessionId) {
  const recent = useRecentJournal(patientId);
  const query = useFollowingQuery(sessionEndpoint, sessionId, {recent});
  const onPhone = recent?.sessions.find(({id}) => id === sessionId);
  const fetched = query.currentData;
  return {
    session: onPhone ? withItem(onPhone, recent) : fetched,
    alerts: fetched?.alerts ?? [],
    error: recent && query.error,
    retry: query.refetch,
  };
}
