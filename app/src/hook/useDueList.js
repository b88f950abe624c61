import {weakMapMemoize} from '@reduxjs/toolkit';
import {useDeferredValue} from 'react';
import {dueGroups} from '#domain/follow-ups/due.js';
import {useRecords, useToday} from './data';

// The Patients tab has worked them out before the due list opens.
const groupsOf = weakMapMemoize(dueGroups);

/** Deferred, so that a list under an open form never slows that form's save. */
export default function useDueList() {
  const patients = useDeferredValue(useRecords('patient'));
  const states = useDeferredValue(useRecords('followUpState'));
  return groupsOf(patients, states, useToday());
}
