import {editRulesFor} from '../edits.js';
import {ENTRY_FIELDS} from './schemas.js';

export const {changedFields, mergeEdit} = editRulesFor(ENTRY_FIELDS);
