// The last answers to online queries, kept by redux-persist with one small row for each.
import orderBy from 'lodash/orderBy';
import {persistReducer} from 'redux-persist';
import {api} from '../services/api';
import {newId} from '../utils/newId';
import {UNREADABLE} from './vault';

const MOST_LISTS = 60;
const WRITE_EVERY_MS = 300;
const NEVER_STORED = ['photoData'];
const NEVER_PUSHED_OUT = ['catalogue'];

const isWorthKeeping = ({data, endpointName, error}) =>
  data !== undefined &&
  error?.status !== 404 &&
  !NEVER_STORED.includes(endpointName);

function storedForm({data, endpointName, originalArgs, fulfilledTimeStamp}) {
  const firstPage = data?.pageParams && {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
  return {
    status: 'fulfilled',
    data: firstPage ?? data,
    endpointName,
    originalArgs,
    fulfilledTimeStamp,
  };
}

function rowPerList(vault) {
  // Rows get random names, since a cache key can hold the words of a search.
  let onDisk = new Map();
  return {
    async getItem() {
      const queries = {};
      for (const [name, stored] of await vault.readFolder('list')) {
        const {cacheKey = name, query} = stored === UNREADABLE ? {} : stored;
        onDisk.set(cacheKey, {row: `list/${name}`, data: query?.data});
        if (query) queries[cacheKey] = query;
      }
      return {queries};
    },
    async setItem(_key, {queries = {}}) {
      const kept = orderBy(
        Object.entries(queries).filter(([, query]) => isWorthKeeping(query)),
        [
          ([, query]) => NEVER_PUSHED_OUT.includes(query.endpointName),
          ([, query]) => query.fulfilledTimeStamp,
        ],
        ['desc', 'desc'],
      ).slice(0, MOST_LISTS);
      const before = onDisk;
      onDisk = new Map();

      const changes = {};
      for (const [cacheKey, query] of kept) {
        const {row = `list/${newId()}`, data} = before.get(cacheKey) ?? {};
        onDisk.set(cacheKey, {row, data: query.data});
        if (data !== query.data)
          changes[row] = {cacheKey, query: storedForm(query)};
      }
      for (const [cacheKey, {row}] of before) {
        if (!onDisk.has(cacheKey)) changes[row] = null;
      }
      // Losing a cached list costs only a fetch.
      await vault.write(changes).catch(() => {});
    },
  };
}

export const persistedLists = (vault) =>
  persistReducer(
    {
      key: 'lists',
      storage: rowPerList(vault),
      whitelist: ['queries'],
      serialize: false,
      deserialize: false,
      stateReconciler: false,
      throttle: WRITE_EVERY_MS,
      // With a timeout, a slow read would be overwritten by an empty cache.
      timeout: 0,
    },
    api.reducer,
  );

/** RTK Query drops a stale list that no screen shows. Offline, a stale list is better than none. */
export const keepStaleLists =
  ({getState}) =>
  (next) =>
  (action) => {
    if (api.internalActions.removeQueryResult.match(action)) {
      const query = getState().api.queries[action.payload.queryCacheKey];
      if (query && isWorthKeeping(query)) return action;
    }
    return next(action);
  };
