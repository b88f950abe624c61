// A lineage names one prescribed thing across phases and plans, so that a hold can follow it.
import {v5} from 'uuid';
import {fold} from '../search.js';
import {runTogether} from './phases.js';

// Stored lineages were made from this and from `lineageByName`, so neither may change.
const NAMESPACE = '0c5f3f0e-6a53-4f0b-9d0c-3b1f6f5a7e21';

// From the words, so that an item written again from nothing is still the same item.
const lineageByName = ({type, side, name}) =>
  v5([type, side, fold(name)].join(':'), NAMESPACE);

/** Gives every item a lineage. Two that run in one phase never share theirs. */
export function withLineages(items) {
  const settled = new Map();
  const holders = new Map();
  const carriedFirst = [
    ...items.filter(({lineage}) => lineage),
    ...items.filter(({lineage}) => !lineage),
  ];
  for (const item of carriedFirst) {
    let lineage = item.lineage ?? lineageByName(item);
    const clashes = (other) => runTogether(item, other);
    while (holders.get(lineage)?.some(clashes))
      lineage = v5(lineage, NAMESPACE);
    holders.set(lineage, [...(holders.get(lineage) ?? []), item]);
    settled.set(item, lineage);
  }
  return items.map((item) => ({...item, lineage: settled.get(item)}));
}
