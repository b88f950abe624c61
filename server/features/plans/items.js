// A published item's row. Only what a query needs has a column, so a new field needs no migration.
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {ITEM_FIELDS, wholeItem} from '#domain/plans/item-schemas.js';

const OWN_COLUMNS = ['id', 'type', 'name', 'lineage', 'videoUrl', 'photoUrl'];

/** What `itemView` reads. */
export const ITEM_COLUMNS = [...OWN_COLUMNS, 'details'];

const BLANK = mapValues(ITEM_FIELDS, (_fields, type) => wholeItem({type}));

export function itemView(row) {
  const item = {...BLANK[row.type]};
  for (const field of ITEM_FIELDS[row.type]) {
    const stored = field in row ? row : row.details;
    if (field in stored) item[field] = stored[field];
  }
  return item;
}

export const itemRow = (item) => ({
  ...pick(item, OWN_COLUMNS),
  details: JSON.stringify(
    pickBy(omit(item, OWN_COLUMNS), (value) => value !== null),
  ),
});
