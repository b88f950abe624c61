// A note's `measurement` became the list `measurements`, and a note with no next date
// now leaves the booking alone.
import {daysBetween} from '#domain/calendar.js';
import {FIRST_SHARDS} from '../records/shards';
import {UNREADABLE} from '../vault';
import {rewriteFolder} from './rewriteFolder';

const NOTE_PATH =
  /^\/(patients\/[^/]+\/follow-ups|follow-ups\/[^/]+\/amendments)$/;
const BOOKING_PATH = /^\/patients\/[^/]+\/next-follow-up$/;
const NOTE_DRAFT = /^(follow-up|amendment) /;
const QUICK_GAPS = [1, 2, 3, 7, 14, 28];

function withList(note) {
  if (!note || !('measurement' in note)) return note;
  const {measurement, ...rest} = note;
  return {...rest, measurements: measurement ? [measurement] : []};
}

const inNote = (note) =>
  note && {
    ...withList(note),
    ...(note.earlierVersions && {
      earlierVersions: note.earlierVersions.map((version, index) => ({
        number: index + 1,
        ...withList(version),
      })),
    }),
  };

function inState(state) {
  if (!state || !('source' in state)) return state;
  const {source, booking, ...kept} = state;
  const isByHand =
    booking?.source === (source ? `${source.id} ${source.nextDate}` : '');
  return {
    time: null,
    channel: null,
    site: null,
    purpose: null,
    remindPatient: false,
    isFulfilled: false,
    bookedOn: null,
    worsening: null,
    nextGoal: null,
    ...kept,
    setBy: source && !isByHand ? source.id : null,
  };
}

function inEffect(effect) {
  if (effect.kind === 'followUpState')
    return {...effect, set: inState(effect.set)};
  if (effect.kind !== 'patientFollowUps') return effect;
  return {...effect, put: inNote(effect.put), update: inNote(effect.update)};
}

function inBody({path, body, savedAt}) {
  if (BOOKING_PATH.test(path)) return {decidedAt: savedAt, ...body};
  if (!NOTE_PATH.test(path)) return body;
  const {nextDate, ...note} = withList(body);
  // An unanswered call with no retry never ended the booking.
  const isLeftAlone = body.id && body.outcome === 'no-answer' && !nextDate;
  return isLeftAlone ? note : {...note, nextDate};
}

const isAboutFollowUps = ({shows}) =>
  shows.some(
    ({kind}) => kind === 'followUpState' || kind === 'patientFollowUps',
  );

const inEdit = (edit) =>
  isAboutFollowUps(edit)
    ? {...edit, body: inBody(edit), shows: edit.shows.map(inEffect)}
    : edit;

function inForm({measurement, nextDate, ...values}, isNew) {
  const gap = nextDate && values.date && daysBetween(values.date, nextDate);
  const next = isNew && QUICK_GAPS.includes(gap) ? {choice: gap} : {nextDate};
  const isTyped = measurement && String(measurement.value).trim() !== '';
  return {
    ...values,
    measurements: isTyped
      ? [{...measurement, name: measurement.name || '?'}]
      : [],
    next: nextDate ? next : null,
  };
}

function inDraft(draft, name) {
  const key = decodeURIComponent(name);
  if (
    !NOTE_DRAFT.test(key) ||
    !draft?.values ||
    !('measurement' in draft.values)
  )
    return draft;
  const isNew = key.startsWith('follow-up');
  return {
    values: inForm(draft.values, isNew),
    defaults: inForm(draft.defaults, isNew),
  };
}

const inEntry = (entry) =>
  entry.kind === 'follow-up' ? {...entry, data: withList(entry.data)} : entry;

async function inStates(records) {
  const changes = {};
  (await records.read(FIRST_SHARDS)).forEach((shard, index) => {
    if (shard === UNREADABLE || !shard?.followUpState) return;
    const states = Object.entries(shard.followUpState).map(([id, state]) => [
      id,
      inState(state),
    ]);
    changes[FIRST_SHARDS[index]] = {
      ...shard,
      followUpState: Object.fromEntries(states),
    };
  });
  await records.write(changes);
}

const eachItem = (change) => (record) =>
  record && {...record, items: record.items.map(change)};

export async function listMeasurements({edits, records, details}) {
  await rewriteFolder(edits, 'outbox', inEdit);
  await rewriteFolder(edits, 'draft', inDraft);
  await inStates(records);
  await rewriteFolder(details, 'patientFollowUps', eachItem(inNote));
  await rewriteFolder(details, 'patientHistory', eachItem(inEntry));
}
