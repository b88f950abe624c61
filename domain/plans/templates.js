import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import {v5} from 'uuid';
import {DOSE} from './dose.js';
import {wholeItem} from './item-schemas.js';
import {withoutSides} from './sides.js';

/** The intensity cap and a left or right side are decided for each patient. */
export const templateOf = ({title, weeks, phases, items}) => ({
  title,
  weeks,
  phases,
  items: withoutSides(items).map((item) => ({
    ...item,
    lineage: null,
    ...mapValues(pickBy(DOSE[item.type], 'isPersonal'), () => null),
  })),
});

/** A stored template with every field, and an id on each item by which edits merge. */
export const wholeTemplate = (stored) => ({
  phases: [],
  ...stored,
  items: stored.items.map((item, index) => ({
    ...wholeItem(item),
    id: item.id ?? v5(String(index), stored.id),
  })),
});
