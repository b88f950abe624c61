import truncate from 'lodash/truncate';
import {changeWords, measureName} from '../../utils/followUpWords';

const excerpt = (text) => truncate(text, {length: 120, omission: '…'});

const openSession = ({alert}) => [
  'SessionDetail',
  {sessionId: alert.sessionId},
];

/** For each reason: its look, the facts that its sentence needs, and the screen of its next action. */
export const ATTENTION_KINDS = {
  'over-current': {
    icon: 'flash-alert',
    tone: 'danger',
    factsOf: ({alert}) => alert,
    next: openSession,
  },
  'off-plan-run': {
    icon: 'flash-alert',
    tone: 'danger',
    factsOf: ({alert}) => ({...alert, context: alert.reason}),
    next: openSession,
  },
  pain: {
    icon: 'alert-circle',
    tone: 'danger',
    factsOf: ({alert}) => ({
      ...alert,
      context: alert.painBefore == null ? undefined : 'from',
    }),
    next: openSession,
  },
  comment: {
    icon: 'comment-text-outline',
    tone: 'info',
    factsOf: ({comments: [{comment}, ...others]}) => ({
      comment: excerpt(comment),
      more: others.length,
      context: others.length > 0 ? 'several' : undefined,
    }),
    next: ({comments}) =>
      comments.length > 1
        ? ['PatientProfile']
        : ['SessionDetail', {sessionId: comments[0].id}],
  },
  review: {
    icon: 'alert-octagon',
    tone: 'danger',
    factsOf: () => ({}),
    next: () => ['PatientProfile'],
  },
  missed: {
    icon: 'calendar-remove-outline',
    tone: 'danger',
    factsOf: ({days}) => ({count: days}),
    next: () => ['SendReminder'],
    needsApp: true,
  },
  'follow-up': {
    icon: 'calendar-clock-outline',
    tone: 'warning',
    factsOf: ({days}) => ({count: days}),
    next: () => ['FollowUpForm'],
  },
  worsening: {
    icon: 'trending-down',
    tone: 'warning',
    factsOf: ({measure}) => ({
      name: measureName(measure),
      values: changeWords(measure.values, measure.unit),
    }),
    next: () => ['Outcomes'],
  },
  goal: {
    icon: 'flag-outline',
    tone: 'info',
    factsOf: ({goal, days}) => ({count: days, text: excerpt(goal.text)}),
    next: () => ['Outcomes'],
  },
  'low-adherence': {
    icon: 'trending-down',
    tone: 'warning',
    factsOf: (adherence) => adherence,
    next: () => ['Conversation'],
    needsApp: true,
  },
  phase: {
    icon: 'stairs-up',
    tone: 'info',
    factsOf: ({phase: {number, title, rises}, left, days}) => ({
      count: days,
      number,
      title,
      rises: excerpt(rises.join(', ')),
      left: left?.number,
      context: (left && 'back') || (rises.length > 0 ? 'rises' : undefined),
    }),
    next: ({phase}) => [
      'PlanDetail',
      {planId: phase.planId, phase: phase.index},
    ],
  },
  'plan-ending': {
    icon: 'flag-checkered',
    tone: 'info',
    factsOf: ({daysLeft}) => ({
      count: Math.abs(daysLeft),
      context: {'-1': 'ended', 0: 'today'}[Math.sign(daysLeft)],
    }),
    next: ({planId}) => ['PlanEditor', {copyOf: planId}],
  },
};
