import {useMemo} from 'react';
import {inReadingOrder} from '#domain/goals/goals.js';
import {outcomesOf} from '#domain/measures/series.js';
import {useFollowUpRecord} from '../useFollowUps';

/** A patient's measures and goals, over the whole course or a `period`. */
export default function useOutcomes(patientId, period) {
  const {measured, goals, isRead} = useFollowUpRecord(patientId);
  const {from, to} = period ?? {};
  return useMemo(
    () => ({
      outcomes: outcomesOf(measured, goals, from && {from, to}),
      goals: inReadingOrder(goals),
      isRead,
    }),
    [measured, goals, from, to, isRead],
  );
}
