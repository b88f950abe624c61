// A follow-up's life: saved, then perhaps amended or marked as entered in error.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import {NOTE_FIELDS} from './schemas.js';

export const KEPT_ON_THE_PHONE = 30;

const noteOf = (record) =>
  Object.fromEntries(
    NOTE_FIELDS.map((field) => [field, record[field] ?? null]),
  );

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

export function amended(followUp, {reason = null, ...note}, now) {
  const changes = changesTo(followUp, note);
  if (Object.keys(changes).length === 0) return followUp;
  const replaced = {
    ...noteOf(followUp),
    savedAt: followUp.amendedAt ?? followUp.createdAt,
    replacedBecause: reason,
  };
  return {
    ...followUp,
    ...changes,
    amendedAt: now,
    earlierVersions: [...followUp.earlierVersions, replaced],
  };
}

export const enteredInError = (followUp, {reason = null}, now) =>
  followUp.enteredInErrorAt
    ? followUp
    : {...followUp, enteredInErrorAt: now, errorReason: reason};

export const stands = (followUp) => !followUp.enteredInErrorAt;

/** By date, and the later saved first on a tie. */
export const newestFirst = (a, b) =>
  a.date === b.date ? b.sequence - a.sequence : a.date < b.date ? 1 : -1;
