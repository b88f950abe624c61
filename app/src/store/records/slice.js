import {createAction} from '@reduxjs/toolkit';

/** `{changes: [{kind, id, record}], updatedAt?}` */
export const recordsReceived = createAction('records/received');
export const recordsCleared = createAction('records/cleared');

/** These kinds stay on disk until a screen asks for one patient's. */
export const isPerPatient = (kind) => /^patient[A-Z]/.test(kind);

/** A copy of `{kind: {id: record}}` with the changes. Untouched kinds keep their identity. */
export function withChanges(byKind, changes) {
  const touched = {};
  for (const {kind, id, record} of changes) {
    const records = (touched[kind] ??= {...byKind[kind]});
    // For a per-patient kind, null says that the disk has been read.
    if (record || isPerPatient(kind)) records[id] = record;
    else delete records[id];
  }
  return {...byKind, ...touched};
}

const NOTHING = {byKind: {}, updatedAt: null};

// Not a createSlice: Immer would walk and freeze the whole caseload at start-up.
export function recordsReducer(state = NOTHING, action) {
  if (recordsCleared.match(action)) return NOTHING;
  if (!recordsReceived.match(action)) return state;
  const {changes, updatedAt = state.updatedAt} = action.payload;
  return {byKind: withChanges(state.byKind, changes), updatedAt};
}
