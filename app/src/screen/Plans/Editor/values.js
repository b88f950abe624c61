// The form holds every field as typed text, and its schemas read a draft out of that.
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import {z} from 'zod';
import {moneyText, typedMoney} from '#domain/money.js';
import {anyNumber, orNull, wholeItem} from '#domain/plans/item-schemas.js';
import {EVERY_DAY} from '#domain/plans/limits.js';
import {weeksOfPhases} from '#domain/plans/phases.js';
import {
  planDraft,
  planTemplate,
  publishablePlan,
} from '#domain/plans/schemas.js';
import {newId} from '../../../hook/data';

export const USUAL_WEEKS = 4;

export const asText = (value) => String(value ?? '');

const asTyped = (record) =>
  mapValues(record, (value) => (Array.isArray(value) ? value : asText(value)));

export const itemValues = (item) => ({
  ...asTyped(wholeItem({days: EVERY_DAY, ...item})),
  id: item.id ?? newId(),
  phases: item.phases ?? null,
});

/** What a plan and a template both hold. */
export const contentValues = ({title, weeks, phases, items}) => ({
  title,
  weeks: asText(weeks),
  phases: phases.map(asTyped),
  items: items.map(itemValues),
});

export const formValues = (plan, currency) => ({
  ...contentValues(plan),
  startDate: plan.startDate,
  fee: moneyText(plan.fee, currency),
  continues: plan.continues ?? null,
  copyOf: plan.copyOf ?? null,
});

export const EMPTY_CONTENT = {
  title: '',
  weeks: USUAL_WEEKS,
  phases: [],
  items: [],
};

export const typedWeeksOf = (phases) =>
  weeksOfPhases(
    phases.map(({weeks}) => ({weeks: anyNumber.safeParse(weeks).data})),
  );

/** A plan with phases is as long as they are. */
const withLengthOfPhases = (schema) =>
  z.preprocess(
    (values) =>
      values.phases.length > 0
        ? {...values, weeks: typedWeeksOf(values.phases)}
        : values,
    schema,
  );

export const templateSchema = withLengthOfPhases(planTemplate);

export const formSchemas = memoize((currency) => {
  const fee = orNull(typedMoney(currency));
  return mapValues({draft: planDraft, publishable: publishablePlan}, (schema) =>
    withLengthOfPhases(schema.safeExtend({fee})),
  );
});

export const lacksDose = ({reps, minutes}) => !reps && !minutes;
