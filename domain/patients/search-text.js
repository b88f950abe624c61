import {fold} from '../search.js';

export const SEARCHED_FIELDS = ['name', 'diagnosis', 'phone'];

/** What a search looks through, the same on the server and on the phone. */
export const searchTextOf = (patient) =>
  fold(SEARCHED_FIELDS.map((field) => patient[field] ?? '').join(' '));
