import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import {KEPT_ON_THE_PHONE} from '#domain/follow-ups/limits.js';
import {earlierToKeep} from '#domain/measures/series.js';
import {latestPerPatient} from '../../base/sync/latest.js';
import {goalsOfPatients} from './goals.js';
import {IN_DATE_ORDER, viewOf} from './store.js';

// Thirty notes of the longest kind would not fit in a page of the sync.
const MOST_CHARACTERS = 250_000;

function withinBudget(notes) {
  let used = 0;
  return notes.filter((note, index) => {
    used += JSON.stringify(note).length;
    return index === 0 || used <= MOST_CHARACTERS;
  });
}

async function measuredNotes(ctx, patientIds) {
  if (patientIds.length === 0) return {};
  const rows = await ctx
    .own('followUps')
    .select(['id', 'patientId', ...IN_DATE_ORDER, 'measurements'])
    .where('patientId', 'in', patientIds)
    .where('enteredInErrorAt', 'is', null)
    .execute();
  return groupBy(
    rows.filter(({measurements}) => measurements.length > 0),
    'patientId',
  );
}

/** The latest notes, the goals, and the measurements of `earlier` notes, so that outcomes are whole offline. */
export async function syncedFollowUps(ctx, ids) {
  const latest = await latestPerPatient(
    ctx,
    ctx.own('followUps').where('patientId', 'in', ids),
    {by: IN_DATE_ORDER, count: KEPT_ON_THE_PHONE},
  );
  const held = mapValues(latest, withinBudget);
  const measured = await measuredNotes(
    ctx,
    ids.filter(
      (id) =>
        latest[id]?.length === KEPT_ON_THE_PHONE ||
        held[id]?.length !== latest[id]?.length,
    ),
  );
  const goals = await goalsOfPatients(ctx, ids);
  return ids.map((id) => {
    const items = (held[id] ?? []).map(viewOf);
    const older = (measured[id] ?? [])
      .filter((note) => !items.some((item) => item.id === note.id))
      .map(({patientId, ...note}) => note);
    return {id, items, earlier: earlierToKeep(older), goals: goals[id] ?? []};
  });
}
