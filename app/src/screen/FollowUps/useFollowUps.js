import uniqBy from 'lodash/uniqBy';
import {useMemo} from 'react';
import {amendmentCount} from '#domain/follow-ups/notes.js';
import {useRecord} from '../../hook/data';
import {useFollowUpQuery} from '../../services/followUps';

const NONE = [];

/** A patient's recent follow-ups and goals. `measured` adds the older notes' measurements. */
export function useFollowUpRecord(patientId) {
  const record = useRecord('patientFollowUps', patientId);
  const {items = NONE, earlier = NONE, goals = NONE} = record ?? {};
  const measured = useMemo(
    () => uniqBy([...items, ...earlier], 'id'),
    [items, earlier],
  );
  return {followUps: items, measured, goals, isRead: record !== undefined};
}

const isAbridged = (followUp) =>
  amendmentCount(followUp) > followUp.earlierVersions.length;

/** The same, and the follow-up asked for. One that is older, or amended often, is fetched. */
export default function useFollowUps(patientId, followUpId) {
  const {isRead, ...record} = useFollowUpRecord(patientId);
  const held = record.followUps.find(({id}) => id === followUpId);
  const skip = !followUpId || !isRead || Boolean(held && !isAbridged(held));
  const {currentData, error, refetch} = useFollowUpQuery(followUpId, {skip});
  const followUp = held ?? currentData;
  return {
    ...record,
    followUp,
    fetchedVersions: currentData?.earlierVersions ?? NONE,
    isReady: isRead && (!followUpId || Boolean(followUp)),
    /** The props of a Screen, for while it is not ready. */
    waiting: {loading: !error, error, onRetry: refetch},
  };
}
