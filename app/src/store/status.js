import {createSlice} from '@reduxjs/toolkit';

export const statusSlice = createSlice({
  name: 'status',
  initialState: () => ({
    online: true,
    socketReady: false,
    hasConversations: false,
    isAwaitingAnswer: false,
    isAppTooOld: false,
    updateStage: 'needed',
    isFresh: false,
    isCopyWhole: true,
    isCopyStored: true,
    clockOffsetMs: 0,
    now: new Date().toISOString(),
    timeZone: null,
  }),
  reducers: {
    statusChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {statusChanged} = statusSlice.actions;
