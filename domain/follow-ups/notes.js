// A follow-up's life: saved, then perhaps amended or marked as entered in error.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import {NOTE_FIELDS} from './schemas.js';

export const MOST_AMENDMENTS = 200;

// A note travels with its original and its last replaced versions. Carrying them
// all would make each amendment cost as much as all before it.
const LAST_VERSIONS_CARRIED = 2;

const noteOf = (record) => ({
  ...Object.fromEntries(
    NOTE_FIELDS.map((field) => [field, record[field] ?? null]),
  ),
  measurements: record.measurements ?? [],
});

export const savedFollowUp = (note, {id, patientId, sequence, now}) => ({
  id,
  patientId,
  ...noteOf(note),
  sequence,
  createdAt: now,
  amendedAt: null,
  earlierVersions: [],
  enteredInErrorAt: null,
  errorReason: null,
  replacedBooking: null,
});

/** The fields of `note` that are given and differ from the follow-up's. */
export const changesTo = (followUp, note) =>
  pick(
    note,
    NOTE_FIELDS.filter(
      (field) =>
        note[field] !== undefined && !isEqual(note[field], followUp[field]),
    ),
  );

export const amendmentCount = ({earlierVersions}) =>
  earlierVersions.at(-1)?.number ?? 0;

const carried = (versions) =>
  versions.filter(
    (_version, index) =>
      index === 0 || index >= versions.length - LAST_VERSIONS_CARRIED,
  );

export function amended(followUp, {reason = null, ...note}, now) {
  const changes = changesTo(followUp, note);
  if (Object.keys(changes).length === 0) return followUp;
  const replaced = {
    ...noteOf(followUp),
    number: amendmentCount(followUp) + 1,
    savedAt: followUp.amendedAt ?? followUp.createdAt,
    replacedBecause: reason,
  };
  return {
    ...followUp,
    ...changes,
    amendedAt: now,
    earlierVersions: carried([...followUp.earlierVersions, replaced]),
  };
}

export const enteredInError = (followUp, {reason = null}, now) =>
  followUp.enteredInErrorAt
    ? followUp
    : {...followUp, enteredInErrorAt: now, errorReason: reason};
