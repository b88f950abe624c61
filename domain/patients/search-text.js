import {searchable} from '../search.js';
import {spelledOut} from './namesakes.js';

export const SEARCHED_FIELDS = [
  'name',
  'diagnosis',
  'phone',
  'hospitalNumber',
  'contactName',
  'contactPhone',
];

/** What a search looks through, the same on the server and on the phone. */
export function searchedTextOf(patient) {
  const otherSpelling = spelledOut(patient.name);
  return SEARCHED_FIELDS.map((field) => patient[field])
    .concat(otherSpelling === patient.name ? [] : otherSpelling)
    .filter(Boolean)
    .join(' ');
}

export const searchTextOf = (patient) => searchable(searchedTextOf(patient));
