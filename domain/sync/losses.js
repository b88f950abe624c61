// What a phone held, and a server that was restored from a backup no longer has.
import differenceBy from 'lodash/differenceBy.js';

const PROFILE_TEXTS = ['diagnosis', 'contraindications', 'notes'];

const missing = (list, before, after) =>
  differenceBy(before[list], after?.[list] ?? [], 'id');

function ofPatient(before, after) {
  const texts = PROFILE_TEXTS.filter(
    (field) => before[field] && before[field] !== after?.[field],
  ).map((field) => ({what: 'text', key: field, field, text: before[field]}));
  return after ? texts : [{what: 'patient', key: 'record'}, ...texts];
}

// The phone has only the latest entries and days, so what has merely aged out is not lost.
function ofHistory(before, after) {
  const oldest = after?.hasOlder ? after.items.at(-1).at : '';
  return missing('items', before, after)
    .filter(({at}) => at > oldest)
    .map((entry) => ({what: 'entry', key: entry.id, entry}));
}

const ofSessions = (before, after) =>
  missing('sessions', before, after)
    .filter(({date}) => date >= (after?.from ?? ''))
    .map((session) => ({
      what: 'session',
      key: session.id,
      session: {
        ...session,
        item: before.items.find(({id}) => id === session.planItemId),
      },
    }));

const listed = (what, list) => (before, after) =>
  missing(list, before, after).map(({id, title}) => ({what, key: id, title}));

const FINDERS = {
  patient: ofPatient,
  patientHistory: ofHistory,
  patientSessions: ofSessions,
  patientPlans: listed('draft', 'drafts'),
  patientPhotos: listed('photo', 'items'),
};

/** `{id, patientId, what, …}` for each thing in the record `before` that `after` lacks. */
export function lossesOf(kind, before, after) {
  if (!before || !FINDERS[kind]) return [];
  return FINDERS[kind](before, after).map(({key, ...loss}) => ({
    id: `${before.id}/${loss.what}/${key}`,
    patientId: before.id,
    ...loss,
  }));
}
