import {z} from 'zod';
import {
  calendarDate,
  money,
  optional,
  requiredText,
  text,
  uuid,
  wholeNumber,
} from '../fields.js';
import {
  anyNumber,
  draftName,
  itemDraft,
  orElse,
  orNull,
  publishableItem,
  wholeItem,
} from './item-schemas.js';
import {
  LONGEST_NAME,
  MOST_ITEMS,
  MOST_ITEMS_A_PHASE,
  MOST_PHASES,
  WEEKS,
} from './limits.js';
import {itemsOfPhase, weeksOfPhases} from './phases.js';

const TOO_MANY_IN_A_PHASE = `A phase, or a plan without phases, holds at most ${MOST_ITEMS_A_PHASE} items.`;

/** The length is checked first, so that a huge list is refused at once. */
const listOf = (member, most, noun) =>
  z
    .array(z.unknown(), `Send a list of ${noun}.`)
    .max(most, `A plan holds at most ${most} ${noun}.`)
    .pipe(z.array(member));

const phaseList = (fields) =>
  orElse(
    listOf(
      z.object(
        {...fields, advice: orNull(text())},
        'Send a phase as {title, weeks, advice}.',
      ),
      MOST_PHASES,
      'phases',
    ),
    [],
  );

const draftFields = {
  title: draftName,
  startDate: orNull(calendarDate),
  weeks: orNull(anyNumber),
  fee: orNull(money),
  /** The published plan that this one changes, as one course of treatment. */
  continues: orNull(uuid),
  /** The published plan that it was copied from, so that a second try finds this draft. */
  copyOf: orNull(uuid),
  phases: phaseList({title: draftName, weeks: orNull(anyNumber)}),
  items: orElse(listOf(itemDraft, MOST_ITEMS, 'items'), []),
};

export const DRAFT_FIELDS = Object.keys(draftFields);

export const mostItemsOf = ({phases}) =>
  phases.length > 0 ? MOST_ITEMS : MOST_ITEMS_A_PHASE;

const draftOf = (fields) =>
  z.object(fields).refine((plan) => plan.items.length <= mostItemsOf(plan), {
    path: ['items'],
    message: TOO_MANY_IN_A_PHASE,
  });

export const planDraft = draftOf(draftFields);

export const newPlan = draftOf({...draftFields, id: uuid.optional()});

/** `base` is what the editor started from. */
const editOf = (fields) =>
  draftOf({
    ...fields,
    base: draftOf(fields)
      .refine(
        ({items}) => items.every(({id}) => id),
        'Send the items of the base with their ids.',
      )
      .optional(),
  });

export const planEdit = editOf(draftFields);

/** A plan with every field of today, whichever release stored it. */
export const wholePlan = (stored) => ({
  continues: null,
  copyOf: null,
  phases: [],
  ...stored,
  items: stored.items.map(wholeItem),
});

/** `seen` is the draft as the therapist reviewed it. */
export const publishRequest = z.object({
  reviewedContraindications: optional(text()),
  seen: planDraft.optional(),
});

const templateFields = {
  title: requiredText(LONGEST_NAME),
  weeks: draftFields.weeks,
  phases: draftFields.phases,
  items: draftFields.items,
};

export const planTemplate = draftOf(templateFields);

export const newTemplate = draftOf({...templateFields, id: uuid.optional()});

export const templateEdit = editOf(templateFields);

const isObjectList = (list) =>
  Array.isArray(list) && list.every((each) => each && typeof each === 'object');

function* phaseProblems({weeks, phases, items}) {
  const total = weeksOfPhases(phases);
  if (phases.length > 0 && Number.isFinite(total) && total !== weeks) {
    yield [
      ['phases'],
      `The phases add up to ${total} weeks, which must be the plan's length.`,
    ];
  }
  for (const [index, item] of items.entries()) {
    if (item.phases?.length === 0) {
      yield [['items', index, 'phases'], 'Choose at least one phase.'];
    } else if (item.phases?.some((each) => !phases[each])) {
      yield [['items', index, 'phases'], 'The plan has no such phase.'];
    }
  }
  if (phases.length === 0 && items.length > MOST_ITEMS_A_PHASE) {
    yield [['items'], TOO_MANY_IN_A_PHASE];
  }
  for (const index of phases.keys()) {
    if (itemsOfPhase(items, index).length > MOST_ITEMS_A_PHASE) {
      yield [['items'], TOO_MANY_IN_A_PHASE];
    }
  }
}

/** Takes what `planDraft` takes. A phase may have no item: rest, with advice alone. */
export const publishablePlan = z
  .object({
    ...draftFields,
    title: requiredText(LONGEST_NAME),
    startDate: calendarDate,
    weeks: wholeNumber(...WEEKS),
    phases: phaseList({
      title: requiredText(LONGEST_NAME),
      weeks: wholeNumber(...WEEKS),
    }),
    items: listOf(publishableItem, MOST_ITEMS, 'items').refine(
      (items) => items.length > 0,
      'Add at least one exercise or electrotherapy item.',
    ),
  })
  .superRefine(
    (plan, context) => {
      for (const [path, message] of phaseProblems(plan)) {
        context.addIssue({code: 'custom', path, message});
      }
    },
    {when: ({value}) => [value?.phases, value?.items].every(isObjectList)},
  );

/** Why the contraindications still need the "reviewed" tick, or null. */
export function reviewProblem(contraindications, reviewed) {
  const current = contraindications?.trim();
  if (!current || current === reviewed) return null;
  return reviewed
    ? 'The contraindications have changed. Review them again.'
    : 'Review the contraindications before publishing.';
}
