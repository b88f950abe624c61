import {createAction, createSelector} from '@reduxjs/toolkit';

/** The whole outbox, in order. An edit's state is `waiting`, `refused` or `sent`. */
export const outboxChanged = createAction('outbox/changed');

export const outboxReducer = (state = [], action) =>
  outboxChanged.match(action) ? action.payload : state;

// A sent edit stays only until a download has brought its result.
export const selectUnsentEdits = createSelector(
  (state) => state.outbox,
  (outbox) => outbox.filter(({state}) => state !== 'sent'),
);

export const selectUnsentCounts = createSelector(selectUnsentEdits, (edits) => {
  const refused = edits.filter(({state}) => state === 'refused').length;
  const waiting = edits.filter(
    ({state, isUncounted}) => state === 'waiting' && !isUncounted,
  ).length;
  return {waiting, refused};
});
