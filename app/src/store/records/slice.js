import {createAction} from '@reduxjs/toolkit';
import {isReadOnDemand} from '#domain/sync/kinds.js';

/** `{changes: [{kind, id, record}], updatedAt?, losses?}` */
export const recordsReceived = createAction('records/received');

/** A copy of `{kind: {id: record}}` with the changes. Untouched kinds keep their identity. */
export function withChanges(byKind, changes) {
  const touched = {};
  for (const {kind, id, record} of changes) {
    const records = (touched[kind] ??= {...byKind[kind]});
    // For a kind that is read on demand, null says that the disk has been read.
    if (record || isReadOnDemand(kind)) records[id] = record;
    else delete records[id];
  }
  return {...byKind, ...touched};
}

const NOTHING = {byKind: {}, updatedAt: null, losses: []};

// Not a createSlice: Immer would walk and freeze the whole caseload at start-up.
export function recordsReducer(state = NOTHING, action) {
  if (!recordsReceived.match(action)) return state;
  const {changes = [], ...facts} = action.payload;
  return {...state, ...facts, byKind: withChanges(state.byKind, changes)};
}
