// What a timeline entry says, how it looks, and where a tap on it leads.
import {isFlagged} from '#domain/sessions/alerts.js';
import {
  aimWords,
  bookingWords,
  readingWords as measuredWords,
  whenWords,
} from '../../utils/followUpWords';
import {formatDate, formatDuration, formatShortDate} from '../../utils/format';
import {joined} from '../../utils/planWords';
import {
  alertFacts,
  alertTitle,
  painChange,
  readingWords,
} from '../../utils/sessionWords';
import {translatorFor} from '../../utils/translator';

const t = translatorFor('history');
const quoted = (text) => text && t('progress:quoted', {text});

function followUp(data) {
  const {event, outcome, channel, painScore, measurements, nextDate} = data;
  const isStruck = event === 'entered-in-error';
  const isUnanswered = outcome === 'no-answer';
  return {
    icon: isUnanswered ? 'phone-missed-outline' : 'clipboard-text-outline',
    tone: isStruck || isUnanswered ? 'muted' : 'info',
    title: t(`followUp.${channel}`),
    detail: joined([
      event !== 'recorded' && t(`followUp.${event}`),
      isUnanswered && t('followUp.noAnswer'),
      painChange({painAfter: painScore}),
      ...measurements.map(measuredWords),
      nextDate &&
        !isStruck &&
        t('followUp.next', {date: formatShortDate(nextDate)}),
    ]),
    text: data.findings,
    isStruck,
    opens: ['FollowUpDetail', {followUpId: data.followUpId}],
  };
}

const goal = ({event, was, ...data}) => ({
  icon: event === 'met' ? 'check-circle-outline' : 'flag-outline',
  tone: {met: 'success', dropped: 'muted'}[event] ?? 'info',
  title: t(`goal.${event}`),
  text: data.text,
  detail: joined([
    aimWords(data),
    was &&
      t('goal.was', {
        words:
          joined([was.text !== data.text && was.text, aimWords(was)]) || '—',
      }),
  ]),
  opens: ['Outcomes'],
});

const letter = ({letterId, recipient, text}) => ({
  icon: 'email-outline',
  title: t('letter.entry'),
  text,
  detail: joined([
    recipient && t('letter.sentTo', {recipient}),
    t('letter.prints'),
  ]),
  prints: `/letters/${letterId}`,
});

// The patient's day can differ from the therapist's.
const otherDay = ({date}, day) =>
  date !== day && t('session.for', {date: formatShortDate(date)});

const routine = (data, day) => ({
  icon: 'check-all',
  tone: 'success',
  isQuiet: true,
  title: t('session.routine', {count: data.itemNames.length}),
  detail: joined([
    painChange({painAfter: data.highestPain}),
    [...new Set(data.itemNames)].join(', '),
    otherDay(data, day),
  ]),
  opens: ['ProgressDay', {date: data.date}],
});

function session(data, day) {
  const isDone = data.event === 'done';
  const calmTone = isDone ? 'success' : 'muted';
  const calmIcon = isDone ? 'check' : 'close';
  return {
    icon: isFlagged(data) ? 'alert-circle-outline' : calmIcon,
    tone: isFlagged(data) ? 'danger' : calmTone,
    isQuiet: true,
    title: data.itemName,
    detail: joined([
      t(`progress:states.${data.event}`),
      otherDay(data, day),
      data.overCurrent && alertTitle('over-current'),
      painChange(data),
      data.feedback && t('session.feedback'),
    ]),
    text: quoted(data.comment),
    opens: ['SessionDetail', {sessionId: data.sessionId}],
  };
}

function alert(data) {
  const {event, alertKind, itemName, deviceSerial, reading} = data;
  const opens = ['SessionDetail', {sessionId: data.sessionId}];
  if (event === 'acknowledged') {
    return {
      icon: 'shield-check-outline',
      title: t(`acknowledged.${alertKind}`),
      detail: joined([
        itemName,
        reading != null && readingWords(alertKind, reading),
      ]),
      text: data.note,
      // Offline, no other screen may have the note.
      isWhole: true,
      opens,
    };
  }
  return {
    icon: deviceSerial ? 'flash-alert-outline' : 'alert-circle-outline',
    tone: 'danger',
    title:
      event === 'reopened' ? t(`reopened.${alertKind}`) : alertTitle(alertKind),
    detail: joined([
      itemName,
      deviceSerial && t('progress:device.serial', data),
    ]),
    text: alertFacts(alertKind, data),
    opens,
  };
}

const plan = ({event, planId, title, startDate, endDate, weeks}) => ({
  ...(event === 'completed'
    ? {
        icon: 'flag-checkered',
        detail: t('status.between', {
          from: formatDate(startDate),
          until: formatDate(endDate),
        }),
      }
    : {
        icon: 'run',
        detail: t('plan.span', {count: weeks, date: formatDate(startDate)}),
      }),
  title: t(`plan.${event}`),
  text: title,
  opens: ['PlanDetail', {planId}],
});

function reminder(data) {
  const {event, text, origin, nextDate, previousDate, previousTime} = data;
  if (!event.startsWith('follow-up')) {
    return {
      icon: 'bell-outline',
      title: t(`reminder.origins.${origin}`),
      detail: t(`reminder.${event}`),
      text,
      opens: ['SendReminder'],
    };
  }
  return {
    icon: 'calendar-clock-outline',
    title: t(`reminder.${event}`),
    detail: joined([
      nextDate && t('reminder.due', {date: whenWords(data)}),
      bookingWords(data),
      previousDate &&
        event !== 'follow-up-changed' &&
        t('reminder.was', {
          date: whenWords({nextDate: previousDate, time: previousTime}),
        }),
    ]),
    opens: ['DueFollowUps'],
  };
}

const consultation = ({event, callSeconds, reason}) => ({
  icon: callSeconds ? 'video-outline' : 'message-text-outline',
  title: t(`consultation.${event}`),
  detail:
    callSeconds > 0 &&
    t('consultation.call', {length: formatDuration(callSeconds)}),
  text: reason,
  opens: ['Conversation'],
});

const photo = ({event, url}) => ({
  icon: 'image-outline',
  tone: url ? 'info' : 'muted',
  title: t(`photo.${event}`),
  photoUrl: url,
});

const STATUS_LOOKS = {
  linked: {icon: 'link-variant'},
  unlinked: {icon: 'link-variant-off'},
  'unlinked-by-reset': {icon: 'link-variant-off', tone: 'warning'},
  relinked: {icon: 'link-variant'},
  paused: {icon: 'pause', tone: 'warning'},
  resumed: {icon: 'play-outline'},
  'pause-cancelled': {icon: 'play-outline'},
  discharged: {icon: 'flag-checkered'},
  died: {icon: 'candle'},
  'death-in-error': {icon: 'pencil-outline'},
  readmitted: {icon: 'account-arrow-left-outline'},
  held: {icon: 'flash-off-outline', tone: 'warning'},
  'item-held': {icon: 'hand-back-left-outline', tone: 'warning'},
  'item-stopped': {icon: 'hand-back-left-outline', tone: 'warning'},
  'item-released': {icon: 'play-outline'},
  'pause-removed': {icon: 'play-outline'},
  'on-paper': {icon: 'file-document-outline'},
  'off-paper': {icon: 'file-document-outline'},
  'hold-lifted': {icon: 'flash-outline'},
  'contraindications-changed': {icon: 'alert-outline', tone: 'warning'},
  'contraindications-reviewed': {icon: 'clipboard-check-outline'},
};

const status = ({
  event,
  from,
  until,
  reason,
  contraindications,
  reviewedBy,
  itemName,
}) => ({
  ...STATUS_LOOKS[event],
  title: t(`status.${event}`),
  detail: joined([
    from &&
      t(until ? 'status.between' : 'status.from', {
        from: formatDate(from),
        until: until && formatDate(until),
      }),
    itemName,
    reviewedBy && t('status.by', {name: reviewedBy}),
    contraindications === '' && t('status.noneLeft'),
  ]),
  text: reason ?? contraindications,
  isWhole: true,
});

const DESCRIBERS = {
  'follow-up': followUp,
  goal,
  letter,
  session,
  routine,
  alert,
  plan,
  reminder,
  consultation,
  photo,
  status,
};

/** `day` is the date under which the entry is listed. */
export const describeEntry = ({kind, data}, day) => ({
  tone: 'info',
  ...DESCRIBERS[kind](data, day),
});
