// What a phone held, and a server that was restored from a backup no longer has.
import differenceBy from 'lodash/differenceBy.js';
import keyBy from 'lodash/keyBy.js';
import {KEPT_ON_THE_PHONE} from '../follow-ups/limits.js';
import {SYNCED_KINDS} from './kinds.js';

const PROFILE_FIELDS = [
  'contraindications',
  'diagnosis',
  'notes',
  'birthDate',
  'surgeryDate',
  'dischargeDate',
  'phone',
  'hospitalNumber',
  'referrer',
  'contactName',
  'contactPhone',
];

const missing = (list, before, after) =>
  differenceBy(before[list], after?.[list] ?? [], 'id');

function ofPatient(before, after) {
  const texts = PROFILE_FIELDS.filter(
    (field) => before[field] && before[field] !== after?.[field],
  ).map((field) => ({what: 'text', key: field, field, text: before[field]}));
  return after ? texts : [{what: 'patient', key: 'record'}, ...texts];
}

// The phone has only the latest entries, notes and days, so what has merely aged out is not lost.
function ofHistory(before, after) {
  const oldest = after?.hasOlder ? after.items.at(-1).at : '';
  return missing('items', before, after)
    .filter(({at, kind}) => at > oldest && kind !== 'follow-up')
    .map((entry) => ({what: 'entry', key: entry.id, entry}));
}

const isLaterVersion = (note, kept) =>
  ['amendedAt', 'enteredInErrorAt'].some(
    (stamp) => note[stamp] && note[stamp] > (kept[stamp] ?? ''),
  );

/** The notes themselves, since the history has only their first words. */
function ofFollowUps(before, after) {
  const notes = after?.items ?? [];
  const kept = keyBy(notes, 'id');
  const oldest = notes.length === KEPT_ON_THE_PHONE ? notes.at(-1).date : '';
  return before.items
    .filter((note) =>
      kept[note.id] ? isLaterVersion(note, kept[note.id]) : note.date >= oldest,
    )
    .map((note) => ({what: 'note', key: note.id, note}));
}

function ofSessions(before, after) {
  const kept = keyBy(after?.sessions, 'id');
  const isLost = ({id, date, feedback}) =>
    kept[id]
      ? feedback && feedback !== kept[id].feedback
      : date >= (after?.from ?? '');
  return before.sessions.filter(isLost).map((session) => ({
    what: kept[session.id] ? 'feedback' : 'session',
    key: session.id,
    session: {
      ...session,
      item: before.items.find(({id}) => id === session.planItemId),
    },
  }));
}

function ofConversation({lastMessage: last}, after) {
  const kept = after?.lastMessage;
  if (!last || kept?.id === last.id || kept?.seq > last.seq) return [];
  return [{what: 'messages', key: last.id, at: last.sentAt}];
}

const listed = (what, list) => (before, after) =>
  missing(list, before, after).map(({id, title}) => ({what, key: id, title}));

/** For a record that is one thing. It is lost if `isKept` does not hold of the server's. */
const single =
  (what, isKept = (_before, after) => after) =>
  (before, after) =>
    isKept(before, after) ? [] : [{what, key: 'record', record: before}];

const hasSameReflection = ({reflection}, after) =>
  !reflection || reflection === after?.reflection;

const FINDERS = {
  patient: ofPatient,
  patientHistory: ofHistory,
  patientFollowUps: ofFollowUps,
  patientSessions: ofSessions,
  patientPlans: listed('draft', 'drafts'),
  patientPhotos: listed('photo', 'items'),
  conversation: ofConversation,
  myActivity: single('signUp', ({signUp}, after) => !signUp || after?.signUp),
  learningEntry: single(
    'learning',
    (before, after) => after && hasSameReflection(before, after),
  ),
  activityReflection: single('reflection', hasSameReflection),
  planTemplate: single('template'),
  exercise: single('exercise', ({isSaved}, after) => !isSaved || after),
};

/** `{id, patientId, what, …}` for each thing in the record `before` that `after` lacks. The therapist's own have no `patientId`. */
export function lossesOf(kind, before, after) {
  if (!before || !FINDERS[kind]) return [];
  const isOfPatient = SYNCED_KINDS[kind].scope === 'patient';
  return FINDERS[kind](before, after).map(({key, ...loss}) => ({
    id: `${before.id}/${loss.what}/${key}`,
    patientId: isOfPatient ? before.id : null,
    ...loss,
  }));
}
