import {editRulesFor} from '../edits.js';
import {PROFILE_FIELDS} from './schemas.js';

export const {changedFields, mergeEdit} = editRulesFor(PROFILE_FIELDS);
