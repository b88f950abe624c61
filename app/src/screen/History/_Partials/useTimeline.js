import uniqBy from 'lodash/uniqBy';
import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {followUpEntry, followUpTexts} from '#domain/follow-ups/history.js';
import {passagesOf} from '#domain/history/passages.js';
import {
  entryFilter,
  entryTexts,
  mergeTimeline,
  newestFirst,
  planEndEntries,
  sessionEntry,
} from '#domain/history/timeline.js';
import {deviceTimeZone} from '../../../device/timeZone';
import {usePagedRows, useRecord, useToday} from '../../../hook/data';
import {useRecentJournal, withItem} from '../../../hook/useJournal';
import {REDRAW_ON_NEW_DATA_OR_FETCH} from '../../../services/api';
import {useTimelineInfiniteQuery} from '../../../services/history';

const TYPING_PAUSE_MS = 300;

/** The entries on the phone, unsent ones included and sessions aside. Undefined while read. */
export function useRecentEntries(patientId) {
  const history = useRecord('patientHistory', patientId);
  const followUps = useRecord('patientFollowUps', patientId);
  const timeZone = deviceTimeZone();
  const patient = useRecord('patient', patientId);
  const today = useToday(patient?.timeZone);
  return useMemo(() => {
    if (history === undefined || followUps === undefined) return undefined;
    const recorded = history?.items ?? [];
    // These reach further back than the history does, and show edits at once.
    const fromFollowUps = (followUps?.items ?? []).map((followUp) => ({
      ...followUpEntry(followUp, timeZone),
      serial: recorded.find(({id}) => id === followUp.id)?.serial,
      unsent: followUp.unsent,
      texts: followUpTexts(followUp),
    }));
    const planEnds = patient ? planEndEntries(patient, today) : [];
    return uniqBy([...fromFollowUps, ...recorded, ...planEnds], 'id').sort(
      newestFirst,
    );
  }, [history, followUps, timeZone, patient, today]);
}

function useEntriesOnPhone(patientId) {
  const entries = useRecentEntries(patientId);
  const journal = useRecentJournal(patientId);
  return useMemo(() => {
    const sessions = (journal?.sessions ?? []).map((session) => ({
      ...sessionEntry(withItem(session, journal)),
      unsent: session.unsent,
    }));
    return [...(entries ?? []), ...sessions];
  }, [entries, journal]);
}

function useSettled(typed) {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed && settled;
}

/** The server has read whole texts, so its passages come first. */
function withPassages(entries, fetched = [], query) {
  const found = new Map(fetched.map(({id, passages}) => [id, passages]));
  return entries.map((entry) => ({
    ...entry,
    passages:
      (!entry.unsent && found.get(entry.id)) ||
      passagesOf(entryTexts(entry), query),
  }));
}

/** What the phone holds shows at once and stays live; the server's pages fill in the rest. */
export function useTimeline(patientId, {kind, search}) {
  const onPhone = useEntriesOnPhone(patientId);
  const typed = search.trim();
  const q = useSettled(typed);
  // The server is asked once the phone's own entries are drawn.
  const skip = useDeferredValue(kind, null) !== kind;
  const query = useTimelineInfiniteQuery(
    {patientId, kind, q},
    {...REDRAW_ON_NEW_DATA_OR_FETCH, skip},
  );
  const {data, error, ...paging} = usePagedRows(query);
  const fetched = q === typed ? data : undefined;
  const isOffline = query.error?.code === 'offline';
  const hasMore = Boolean(fetched) && query.hasNextPage;

  const entries = useMemo(() => {
    const merged = mergeTimeline({
      onPhone,
      fetched,
      hasMore: hasMore && !isOffline,
      matches: entryFilter({kind, q: typed}),
    });
    return typed ? withPassages(merged, fetched, typed) : merged;
  }, [onPhone, fetched, hasMore, isOffline, kind, typed]);
  const isAsking = !fetched && !query.error;
  return {
    ...paging,
    entries,
    loading: isAsking,
    loadingMore: paging.loadingMore || (isAsking && entries.length > 0),
    error: isOffline ? undefined : error,
    isCutShort: isOffline && (!fetched || hasMore),
  };
}
