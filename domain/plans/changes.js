import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import {fold} from '../search.js';
import {DOSE} from './dose.js';
import {ITEM_FIELDS, wholeItem} from './item-schemas.js';
import {itemsOfPhase} from './phases.js';
import {isOneSide} from './sides.js';

const NOT_COMPARED = ['id', 'type', 'lineage', 'phases'];

const RISES = mapValues(DOSE, (fields) => ({
  ...mapValues(fields, 'rises'),
  days: (from, to) => to.length > from.length,
  // The other limb had no dose before.
  side: (from, to) => to === 'both' || (isOneSide(from) && isOneSide(to)),
}));

const foldedName = ({name}) => fold(name);

/** An exercise that was typed over with another is a new one, whatever its lineage. */
const isSameThing = (a, b) =>
  a.type === 'electro' ||
  foldedName(a) === foldedName(b) ||
  (a.exerciseId && a.exerciseId === b.exerciseId);

const always = () => true;

// Tried in turn, each as what two items must share, and what else must hold of them.
// The last keeps a renamed electrotherapy item's cap in view.
const LIKENESSES = [
  [({lineage}) => lineage, (a, b) => a.lineage && isSameThing(a, b)],
  [({name}) => name, (a, b) => fieldChanges(a, b).length === 0],
  [foldedName, (a, b) => a.side === b.side],
  [foldedName, always],
  [({mode}) => mode, (a, b) => a.type === 'electro' && a.mode === b.mode],
];

function fieldChanges(earlier, later) {
  // An item that runs in both of two phases
  if (earlier === later) return [];
  const [before, after] = [earlier, later].map(wholeItem);
  return ITEM_FIELDS[after.type]
    .filter((field) => !NOT_COMPARED.includes(field))
    .filter((field) => !isEqual(before[field], after[field]))
    .map((field) => {
      const [from, to] = [before[field], after[field]];
      const rises = RISES[after.type][field];
      return {
        field,
        from,
        to,
        rise: rises?.(from, to, before, after) ?? false,
        fall: rises?.(to, from, after, before) ?? false,
      };
    });
}

function pairItems(earlier, later) {
  const unpaired = new Set(earlier);
  const partners = new Map();
  for (const [sharedBy, isLike] of LIKENESSES) {
    const keyOf = (item) => `${item.type} ${sharedBy(item) ?? ''}`;
    const candidates = groupBy([...unpaired], keyOf);
    for (const item of later.filter((each) => !partners.has(each))) {
      const partner = candidates[keyOf(item)]?.find(
        (each) => unpaired.has(each) && isLike(each, item),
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
 * Each item of either list as added, changed, removed or kept. An added item is
 * a rise in dose too, and a removed one a fall. One item can both rise and fall.
 */
export function itemChanges(earlierItems, laterItems) {
  const {partners, removed} = pairItems(earlierItems, laterItems);
  function compare(item) {
    const earlier = partners.get(item) ?? null;
    if (!earlier) {
      return {
        kind: 'added',
        item,
        earlier,
        fields: [],
        rise: true,
        fall: false,
      };
    }
    const fields = fieldChanges(earlier, item);
    return {
      kind: fields.length > 0 ? 'changed' : 'kept',
      item,
      earlier,
      fields,
      rise: fields.some(({rise}) => rise),
      fall: fields.some(({fall}) => fall),
    };
  }
  return [
    ...laterItems.map(compare),
    ...removed.map((item) => ({
      kind: 'removed',
      item,
      earlier: item,
      fields: [],
      rise: false,
      fall: true,
    })),
  ];
}

/** What changes when the phase at `index` follows the one before it. */
export const phaseChanges = ({items}, index) =>
  itemChanges(itemsOfPhase(items, index - 1), itemsOfPhase(items, index));
