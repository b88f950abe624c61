import groupBy from 'lodash/groupBy.js';
import {placedItems} from './changes.js';
import {ALL_ELECTROTHERAPY, canHoldElectrotherapy, holdIdOf} from './holds.js';
import {isItemAhead} from './standing.js';

/**
 * What a hold could still take off the schedule: all electrotherapy, then each item.
 * `itemIds` are those of the item's versions, in every phase and plan.
 */
export function holdChoices(care, plans, today) {
  const isFree = (item) =>
    isItemAhead(care, item, today) && !holdIdOf(care, item);
  const lineages = groupBy(
    placedItems(plans),
    ({id, lineage}) => lineage ?? id,
  );
  const items = Object.values(lineages).flatMap((versions) => {
    const item = versions.find(isFree);
    return item ? [{...item, itemIds: versions.map(({id}) => id)}] : [];
  });
  const electrotherapy = {
    id: ALL_ELECTROTHERAPY,
    itemIds: [ALL_ELECTROTHERAPY],
  };
  return canHoldElectrotherapy(care, today)
    ? [electrotherapy, ...items]
    : items;
}
