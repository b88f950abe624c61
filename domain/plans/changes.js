import isEqual from 'lodash/isEqual.js';
import {fold} from '../search.js';
import {ITEM_FIELDS} from './schemas.js';

const IDENTITY = ['id', 'type'];

const isMore = (from, to) => (to ?? 0) > (from ?? 0);

// Without on and off seconds the current never rests.
const RISES = {
  sets: isMore,
  reps: isMore,
  holdSec: isMore,
  freqHz: isMore,
  pulseUs: isMore,
  maxMa: isMore,
  minutes: isMore,
  onSec: (from, to) => (to ?? Infinity) > (from ?? Infinity),
  offSec: (from, to) => isMore(to, from),
  days: (from, to) => to.length > from.length,
  mode: (_from, to) => to === 'NMES',
  side: (_from, to) => to === 'both',
};

const sameName = (a, b) => fold(a.name) === fold(b.name);

// Tried in turn. The last keeps a renamed electrotherapy item's cap in view.
const LIKENESSES = [
  (a, b) => fieldChanges(a, b).length === 0,
  (a, b) => sameName(a, b) && a.side === b.side,
  sameName,
  (a, b) => a.type === 'electro' && a.mode === b.mode,
];

const fieldChanges = (before, after) =>
  ITEM_FIELDS[after.type]
    .filter((field) => !IDENTITY.includes(field))
    .map((field) => ({field, from: before[field], to: after[field]}))
    .filter(({from, to}) => !isEqual(from ?? null, to ?? null))
    .map((change) => ({
      ...change,
      rise: RISES[change.field]?.(change.from, change.to) ?? false,
    }));

function pairItems(earlier, later) {
  const unpaired = new Set(earlier);
  const partners = new Map();
  for (const isLike of LIKENESSES) {
    for (const item of later.filter((each) => !partners.has(each))) {
      const partner = [...unpaired].find(
        (each) => each.type === item.type && isLike(each, item),
      );
      if (partner) {
        partners.set(item, partner);
        unpaired.delete(partner);
      }
    }
  }
  return {partners, removed: [...unpaired]};
}

/**
 * Each item of either plan as added, changed, removed or kept. An added item is
 * a rise in dose too.
 */
export function itemChanges(earlier, later) {
  const {partners, removed} = pairItems(earlier, later);
  const compare = (item) => {
    if (!partners.has(item)) {
      return {kind: 'added', item, fields: [], rise: true};
    }
    const fields = fieldChanges(partners.get(item), item);
    const kind = fields.length > 0 ? 'changed' : 'kept';
    return {kind, item, fields, rise: fields.some(({rise}) => rise)};
  };
  return [
    ...later.map(compare),
    ...removed.map((item) => ({
      kind: 'removed',
      item,
      fields: [],
      rise: false,
    })),
  ];
}
