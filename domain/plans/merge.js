import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import without from 'lodash/without.js';
import {mostItemsOf} from './schemas.js';

const idsOf = (items) => items.map(({id}) => id);

/** Adds the ids that only `other` has, each after the one that it follows there. */
function weave(order, other) {
  const woven = [...order];
  other.forEach((id, index) => {
    if (!woven.includes(id)) {
      woven.splice(woven.indexOf(other[index - 1]) + 1, 0, id);
    }
  });
  return woven;
}

const placesOf = ({items}) => items.map(({id, phases}) => [id, phases]);

/** Items name phases by index, so one side's new list of phases cannot take the other's placings. */
const isRenumbered = (base, one, other) =>
  !isEqual(one.phases, base.phases) &&
  !isEqual(one.phases, other.phases) &&
  differenceWith(placesOf(other), placesOf(base), isEqual).length > 0;

/**
 * Joins two edits of one draft or template, field by field and item by item. `clashes` names
 * what both changed in different ways; `mine` stands in the draft there.
 */
export function mergeDrafts({base, mine, theirs}) {
  const clashes = [];

  function choose(path, was, my, their) {
    if (isEqual(my, was)) return their;
    if (!isEqual(their, was) && !isEqual(their, my)) clashes.push(path);
    return my;
  }

  const chooseFields = (prefix, fields, was, my, their) =>
    Object.fromEntries(
      fields.map((field) => [
        field,
        choose(prefix + field, was[field], my[field], their[field]),
      ]),
    );

  const byId = [base, mine, theirs].map(({items}) => keyBy(items, 'id'));

  function mergeItem(id) {
    const versions = byId.map((items) => items[id]);
    const [was, my] = versions;
    const path = my ? `items.${mine.items.indexOf(my)}` : 'items';
    return versions.every((item) => item && item.type === was.type)
      ? chooseFields(`${path}.`, Object.keys(my), ...versions)
      : choose(path, ...versions);
  }

  const [baseOrder, myOrder, theirOrder] = [base, mine, theirs].map(({items}) =>
    idsOf(items).filter((id) => byId.every((version) => version[id])),
  );
  const order = choose('items', baseOrder, myOrder, theirOrder);
  const items = weave(weave(order, idsOf(theirs.items)), idsOf(mine.items))
    .map(mergeItem)
    .filter(Boolean);
  if (isRenumbered(base, mine, theirs) || isRenumbered(base, theirs, mine)) {
    clashes.push('phases');
  }

  const head = chooseFields(
    '',
    without(Object.keys(mine), 'items'),
    base,
    mine,
    theirs,
  );
  if (items.length > mostItemsOf(head)) clashes.push('items');
  return {draft: {...head, items}, clashes: [...new Set(clashes)]};
}
