import {addDays} from '../calendar.js';

const withoutId = ({id, ...item}) => item;

/** A draft that carries a plan forward. The fee was earned once, so it stays behind. */
export const progressionOf = (plan, today) => ({
  title: plan.title,
  startDate: addDays(today, 1),
  weeks: plan.weeks,
  fee: null,
  phases: plan.phases,
  items: plan.items.map(withoutId),
});

/** The intensity cap and a left or right side are decided for each patient. */
const forAnyPatient = (item) => ({
  ...withoutId(item),
  side: item.side === 'both' ? 'both' : null,
  ...(item.type === 'electro' && {maxMa: null}),
});

export const templateOf = ({title, weeks, phases, items}) => ({
  title,
  weeks,
  phases,
  items: items.map(forAnyPatient),
});
