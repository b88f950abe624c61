import {useRecord} from '../../../hook/data';
import {useFollowUpQuery} from '../../../services/followUps';

const NONE = [];

/** A patient's recent follow-ups, and the one asked for, fetched if it is older. */
export default function useFollowUps(patientId, followUpId) {
  const recent = useRecord('patientFollowUps', patientId);
  const followUps = recent?.items ?? NONE;
  const isOnDisk = recent === undefined;
  const held = followUps.find(({id}) => id === followUpId);
  const skip = !followUpId || isOnDisk || Boolean(held);
  const {currentData, error, refetch} = useFollowUpQuery(followUpId, {skip});
  const followUp = held ?? currentData;
  const isMissing = Boolean(followUpId) && !followUp;
  return {
    followUps,
    followUp,
    isReady: !isOnDisk && !isMissing,
    /** The props of a Screen, for while it is not ready. */
    waiting: {loading: !error, error, onRetry: refetch},
  };
}
