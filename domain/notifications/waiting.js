// What a closed app tells its therapist about.
import {phaseOf} from '../activities/timing.js';
import {readingOf} from '../sessions/alerts.js';

const DAY_MS = 86_400_000;

// Each gives a mark for everything that waits. A mark changes when there is more to tell.
const NEWS = {
  alerts: {
    topic: 'alerts',
    marksIn: ({alert}) =>
      alert.map(
        (each) =>
          `${each.id}/${each.raisedAt}/${readingOf(each)}/${each.occurrence}`,
      ),
  },
  comments: {
    topic: 'alerts',
    marksIn: ({comment}) =>
      comment.map(({id, unreadAt}) => `${id}/${unreadAt}`),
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
  newActivities: {
    topic: 'activities',
    isDaily: true,
    marksIn: ({newActivity}, now) =>
      newActivity
        .filter((activity) => phaseOf(activity, now) === 'open')
        .map(({id}) => id),
  },
};

/**
 * For each kind of news: the `count` of what waits, whether to ring for it now (`isNew`), and what
 * has then been `told`, to be passed back under its name. A topic that is switched off has none.
 * @param records the synced records by kind, and the `account`
 */
export const whatWaits = (records, toldBefore, now) =>
  Object.entries(NEWS).map(([name, {topic, isDaily, marksIn}]) => {
    const isOn = records.account.notifications[topic];
    const marks = isOn ? marksIn(records, now) : [];
    const before = toldBefore[name] ?? {marks: []};
    const known = new Set(before.marks);
    const isTooSoon =
      isDaily && Date.parse(now) - Date.parse(before.at) < DAY_MS;
    const isNew = !isTooSoon && marks.some((mark) => !known.has(mark));
    const told = isNew ? {marks, at: now} : before;
    return {name, count: marks.length, isNew, told};
  });
