import {useCallback, useLayoutEffect, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {
  selectRecord,
  selectRecordLookup,
  selectRecords,
} from '../../store/records/selectors';
import {isSameList} from '../../utils/isSameList';
import {useWorkspace} from './DataProvider';

export const useRecords = (kind) =>
  useSelector((state) => selectRecords(state, kind), isSameList);

export const useRecordLookup = (kind) =>
  useSelector((state) => selectRecordLookup(state, kind));

export function useRecord(kind, id) {
  const workspace = useWorkspace();
  const record = useSelector((state) => selectRecord(state, kind, id));
  const isOnDisk = record === undefined;
  useLayoutEffect(() => {
    if (isOnDisk) workspace?.loadDetail(kind, id);
  }, [workspace, isOnDisk, kind, id]);
  return record;
}

export const useLastUpdated = () =>
  useSelector((state) => state.records.updatedAt);

export const useHasSynced = () =>
  useSelector((state) => state.records.updatedAt !== null);

/** Whether the server has confirmed the copy since the app last woke or lost it. An all-clear needs this. */
export const useIsFresh = () => useSelector(({status}) => status.isFresh);

/** `isStored` is false while the disk refuses the copy, and `isWhole` while part of it cannot be read. */
export const useCopyHealth = () =>
  useSelector(
    ({status}) => ({
      isStored: status.isCopyStored,
      isWhole: status.isCopyWhole,
    }),
    shallowEqual,
  );

/** What this phone held, and the server no longer has since it was restored from a backup. */
export const useLosses = () => ({
  losses: useSelector((state) => state.records.losses),
  dismissLosses: useWorkspace()?.dismissLosses,
});

/** False for a moment after the start, while they are read from disk. */
export const useHasConversations = () =>
  useSelector((state) => state.status.hasConversations);

export function useRefresh() {
  const workspace = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    // A slow photo must not keep the spinner turning.
    workspace.wake();
    await workspace.download();
    setRefreshing(false);
  }, [workspace]);
  return {refreshing, onRefresh};
}
