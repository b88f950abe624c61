import {configureStore} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {keepStaleLists} from './cachedLists';
import {outboxReducer} from './outbox/slice';
import {recordsReducer} from './records/slice';
import {statusSlice} from './status';

/** `transport` is `{request, writeOnline, loadPhoto}`, through which the endpoints reach the server. */
export const createStore = (transport, listsReducer = api.reducer) =>
  configureStore({
    reducer: {
      status: statusSlice.reducer,
      records: recordsReducer,
      outbox: outboxReducer,
      [api.reducerPath]: listsReducer,
    },
    middleware: (defaults) =>
      defaults({
        thunk: {extraArgument: transport},
        // Both checks walk the whole caseload on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepStaleLists, api.middleware),
    // The default batches by animation frame, and there are none in the background.
    enhancers: (defaults) => defaults({autoBatch: {type: 'tick'}}),
    devTools: false,
  });
