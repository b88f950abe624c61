// The form holds every field as typed text, and its schemas read a draft out of that.
import memoize from 'lodash/memoize';
import {moneyText, typedMoney} from '#domain/money.js';
import {EVERY_DAY} from '#domain/plans/limits.js';
import {ITEM_FIELDS, orNull} from '#domain/plans/item-schemas.js';
import {planDraft, publishablePlan} from '#domain/plans/schemas.js';
import {newId} from '../../../hook/data';

const USUAL_WEEKS = 4;

export const asText = (value) => String(value ?? '');

export const itemValues = (item) => ({
  ...Object.fromEntries(
    ITEM_FIELDS[item.type].map((field) => [field, asText(item[field])]),
  ),
  id: item.id ?? newId(),
  days: item.days ?? EVERY_DAY,
  phases: item.phases ?? null,
  ...(item.type === 'electro' && {electrodes: item.electrodes ?? []}),
});

export const formValues = (plan, currency) => ({
  title: plan.title,
  startDate: plan.startDate,
  weeks: asText(plan.weeks),
  fee: moneyText(plan.fee, currency),
  continues: plan.continues ?? null,
  copyOf: plan.copyOf ?? null,
  phases: plan.phases ?? [],
  items: plan.items.map(itemValues),
});

export const emptyPlan = (today) => ({
  title: '',
  startDate: today,
  weeks: USUAL_WEEKS,
  items: [],
});

export const formSchemas = memoize((currency) => {
  const fee = orNull(typedMoney(currency));
  return {
    draft: planDraft.safeExtend({fee}),
    publishable: publishablePlan.safeExtend({fee}),
  };
});
