import {shallowEqual, useSelector} from 'react-redux';
import {selectUnsentCounts, selectUnsentEdits} from '../../store/outbox/slice';
import {useWorkspace} from './DataProvider';

export const useQueueEdit = () => useWorkspace().queueEdit;

export const useUnsentEdits = () => useSelector(selectUnsentEdits);

export const useUnsentCounts = () =>
  useSelector(selectUnsentCounts, shallowEqual);

export function useRefusedEditActions() {
  const {retryEdit, resolveConflict, discardEdit} = useWorkspace();
  return {retryEdit, resolveConflict, discardEdit};
}
