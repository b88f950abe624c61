import {dropOutdatedLists} from './dropOutdatedLists';
import {itemiseCare} from './itemiseCare';
import {markUnsentEdits} from './markUnsentEdits';
import {listMeasurements} from './listMeasurements';
import {setConversationsApart} from './setConversationsApart';

/**
 * For each earlier format, the steps that bring an account's vaults to the next, in order.
 * A step takes `{edits, records, details, lists}`. It may run twice, since a kill can come
 * before the new format is noted.
 */
export const MIGRATIONS = {
  1: [setConversationsApart],
  2: [listMeasurements, itemiseCare, markUnsentEdits, dropOutdatedLists],
};
