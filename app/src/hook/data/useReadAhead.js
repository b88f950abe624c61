import {useState} from 'react';
import {useWorkspace} from './DataProvider';

// Rows that only scroll past are not read.
const WHEN_SETTLED = {minimumViewTime: 200, itemVisiblePercentThreshold: 1};

/** Props for a List whose items have a `patient`. It reads these kinds for the rows in view, so that a tap opens a whole screen. */
export function useReadAhead(...kinds) {
  const {loadDetail} = useWorkspace();
  function onViewableItemsChanged({viewableItems}) {
    for (const {item} of viewableItems) {
      // A section's heading has none.
      if (!item.patient) continue;
      for (const kind of kinds) loadDetail(kind, item.patient.id);
    }
  }
  // A list keeps the handler that it was first given.
  const [pairs] = useState([
    {viewabilityConfig: WHEN_SETTLED, onViewableItemsChanged},
  ]);
  return {viewabilityConfigCallbackPairs: pairs};
}
