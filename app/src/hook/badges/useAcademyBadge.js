import useActivityNotices from '../useActivityNotices';
import useNewActivities from '../useNewActivities';

export default function useAcademyBadge() {
  const notices = useActivityNotices();
  const unseen = useNewActivities();
  return notices.length + unseen.length > 0;
}
