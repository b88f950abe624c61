// Which records may be one person, or be taken for one.
import {plainWords} from '../search.js';

const IS_ASCII = /^[ -~]*$/;
const DIGRAPHS = {ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa'};

/** A name as it is typed on a keyboard that lacks its letters: Müller as Mueller. */
export const spelledOut = (name) =>
  IS_ASCII.test(name)
    ? name
    : name
        .normalize('NFC')
        .replace(/[äöüøå]/gi, (letter) => DIGRAPHS[letter.toLowerCase()]);

/** Two names are the same if they share a key: their words in any order, or however spaced. */
export function nameKeys(name) {
  const keys = [...new Set([name, spelledOut(name)])].flatMap((spelling) => {
    const words = plainWords(spelling);
    return [words.join(''), words.sort().join('')];
  });
  return [...new Set(keys)].filter(Boolean);
}

const keysOfRecord = new WeakMap();

function keysOf(patient) {
  if (!keysOfRecord.has(patient)) {
    keysOfRecord.set(patient, nameKeys(patient.name));
  }
  return keysOfRecord.get(patient);
}

export class NameIndex {
  #byKey = new Map();

  constructor(patients) {
    patients.forEach((patient) => this.add(patient));
  }

  add(patient) {
    for (const key of keysOf(patient)) {
      if (this.#byKey.has(key)) this.#byKey.get(key).push(patient);
      else this.#byKey.set(key, [patient]);
    }
  }

  /** The other records of this one's name. It need not be in the index itself. */
  namesakesOf(patient) {
    const named = keysOf(patient).flatMap((key) => this.#byKey.get(key) ?? []);
    return [...new Set(named)].filter(({id}) => !id || id !== patient.id);
  }
}

/** A hospital number without its spacing, punctuation or case. */
export const plainNumber = (number) => plainWords(number ?? '').join('');

/** The field that tells a record from its namesakes in a list. */
export function tellingField(patient, namesakes) {
  const isOwn = (field) =>
    patient[field] &&
    namesakes.every((other) => other[field] !== patient[field]);
  return (
    ['birthDate', 'hospitalNumber'].find(isOwn) ??
    (patient.birthDate ? 'birthDate' : 'createdAt')
  );
}
