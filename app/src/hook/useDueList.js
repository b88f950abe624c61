import {useDeferredValue, useMemo} from 'react';
import {dueList} from '#domain/follow-ups/due.js';
import {useRecords, useToday} from './data';

/** Deferred, so that a list under an open form never slows that form's save. */
export default function useDueList(arrange = dueList) {
  const patients = useDeferredValue(useRecords('patient'));
  const states = useDeferredValue(useRecords('followUpState'));
  const today = useToday();
  return useMemo(
    () => arrange(patients, states, today),
    [arrange, patients, states, today],
  );
}
