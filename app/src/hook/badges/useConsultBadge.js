import {useRecords} from '../data';

export default function useConsultBadge() {
  return useRecords('conversation').some(
    ({consultation, unread}) =>
      unread > 0 || consultation?.status === 'requested',
  );
}
