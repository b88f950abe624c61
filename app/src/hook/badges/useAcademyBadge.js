import {useRecords} from '../data';

export default function useAcademyBadge() {
  return useRecords('activityNotice').length > 0;
}
