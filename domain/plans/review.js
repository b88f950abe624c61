// What the therapist is shown, and what stops them, before a draft is published.
import {addDays} from '../calendar.js';
import {lastDayOf} from './changeover.js';
import {itemChanges, phaseChanges} from './changes.js';
import {itemsOfPhase, phaseIndexNear, phaseSpans} from './phases.js';

/** Why the draft cannot be published now, or null. */
export function publishingObstacle({draft, patient, account, isOnline}) {
  if (draft.unsent === 'refused') return 'refused';
  if (patient.dischargedAt) return 'discharged';
  if (account.status !== 'verified') return 'unverified';
  return isOnline ? null : 'offline';
}

const latest = (a, b) => (a > b ? a : b);
const earliest = (a, b) => (a < b ? a : b);

const isEdit = ({kind}) => kind !== 'kept';

/** What a revision does to the phase at `index` of the plan that it continues. */
function editsTo(index, draft, earlier) {
  const isSameCourse =
    earlier &&
    draft.continues === earlier.id &&
    draft.phases.length === earlier.phases.length;
  if (!isSameCourse) return [];
  const [was, is] = [earlier, draft].map(({items}) =>
    itemsOfPhase(items, index),
  );
  return itemChanges(was, is).filter(isEdit);
}

/**
 * `earlier` is the plan that the patient follows until then, with its `runsUntil`, or null.
 * `phase` and `items` are what they change over to, and `changes` how that differs.
 * `later` are the phases after that.
 */
export function reviewOf(draft, earlier, today) {
  const first = phaseIndexNear(draft, latest(draft.startDate, today));
  const spans = phaseSpans(draft);
  const items = itemsOfPhase(draft.items, first);
  const eve = latest(addDays(draft.startDate, -1), today);
  const followed =
    earlier &&
    itemsOfPhase(
      earlier.items,
      phaseIndexNear(earlier, earliest(eve, earlier.runsUntil)),
    );
  return {
    phase: spans[first] ?? null,
    items,
    changes: followed ? itemChanges(followed, items) : null,
    later: spans.slice(first + 1),
  };
}

/** A later phase's `changes` from the phase before it, and its `edits` since `earlier`. */
export const laterPhaseOf = (draft, earlier, {index}) => ({
  changes: phaseChanges(draft, index),
  edits: editsTo(index, draft, earlier),
});

/** What is unusual about publishing this draft today: 'over', 'backdated', 'outdated', 'unlinked' and 'paper'. */
export function cautionsOf(draft, patient, today) {
  const isOver = lastDayOf(draft) < today;
  return [
    isOver && 'over',
    !isOver && !draft.continues && draft.startDate < today && 'backdated',
    draft.continues &&
      draft.continues !== patient.care.plans.at(-1)?.id &&
      'outdated',
    !patient.linkedAppUserId && !patient.onPaper && 'unlinked',
    patient.onPaper && 'paper',
  ].filter(Boolean);
}
