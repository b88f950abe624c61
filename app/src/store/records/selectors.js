import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {isReadOnDemand} from '#domain/sync/kinds.js';
import {withEdits} from './overlay';

/** `{kind: {id: edits}}` */
const selectEditsByRecord = createSelector(
  (state) => state.outbox,
  (outbox) => {
    const byKind = {};
    for (const edit of outbox) {
      for (const {kind, id} of edit.shows) {
        const edits = ((byKind[kind] ??= {})[id] ??= []);
        if (!edits.includes(edit)) edits.push(edit);
      }
    }
    return byKind;
  },
);

// The same record under the same edits is the same object, so its row does not render again.
const overlaid = weakMapMemoize((stored, kind, id, ...edits) =>
  withEdits(stored, kind, id, edits),
);

const shown = (stored, kind, id, edits) =>
  edits ? overlaid(stored, kind, id, ...edits) : stored;

export function selectRecord(state, kind, id) {
  if (!id) return null;
  const stored = state.records.byKind[kind]?.[id];
  if (stored === undefined && isReadOnDemand(kind)) return undefined;
  const edits = selectEditsByRecord(state)[kind]?.[id];
  return shown(stored ?? null, kind, id, edits);
}

/** `(id) => record` for an always-loaded kind. It is a new function when any of its records changes. */
export const selectRecordLookup = createSelector(
  (state, kind) => state.records.byKind[kind],
  (state, kind) => selectEditsByRecord(state)[kind],
  (_state, kind) => kind,
  (stored = {}, edited = {}, kind) =>
    (id) =>
      shown(stored[id] ?? null, kind, id, edited[id]),
);

export const selectRecords = createSelector(
  (state, kind) => state.records.byKind[kind],
  (state, kind) => selectEditsByRecord(state)[kind],
  (_state, kind) => kind,
  (stored = {}, edited = {}, kind) => {
    const onlyHere = Object.keys(edited).filter((id) => !(id in stored));
    return [...Object.keys(stored), ...onlyHere]
      .map((id) => shown(stored[id] ?? null, kind, id, edited[id]))
      .filter(Boolean);
  },
);
