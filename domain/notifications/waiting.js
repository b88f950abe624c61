// What a closed app tells its therapist about.
import {readingOf} from '../sessions/alerts.js';

// Each gives a mark for everything that waits. A mark changes when there is more to tell.
const NEWS = {
  alerts: {
    topic: 'alerts',
    marksIn: ({alert}) =>
      alert.map((each) => `${each.id}/${each.raisedAt}/${readingOf(each)}`),
  },
  requests: {
    topic: 'consultations',
    marksIn: ({conversation}) =>
      conversation
        .filter(({consultation}) => consultation?.status === 'requested')
        .map(({consultation}) => consultation.id),
  },
  messages: {
    topic: 'consultations',
    marksIn: ({conversation}) =>
      conversation
        .filter(({unread}) => unread > 0)
        .map(({id, lastMessage}) => `${id}/${lastMessage?.id}`),
  },
  activities: {
    topic: 'activities',
    marksIn: ({activityNotice}) => activityNotice.map(({id}) => id),
  },
};

/**
 * For each kind of news, the `marks` of what waits, and whether any `isNew` beside those
 * that were `told`. A topic that is switched off has none.
 * @param records the synced records by kind, and the `account`
 */
export function whatWaits(records, told) {
  const known = new Set(told);
  return Object.entries(NEWS).map(([name, {topic, marksIn}]) => {
    const marks = records.account.notifications[topic] ? marksIn(records) : [];
    return {name, marks, isNew: marks.some((mark) => !known.has(mark))};
  });
}
