import {lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual, useSelector} from 'react-redux';
import {NameIndex, tellingField} from '#domain/patients/namesakes.js';
import {selectRecord, selectRecords} from '../store/records/selectors';
import {formatDate} from '../utils/format';
import {useTranslation} from './useTranslation';

const haveSameNames = (before, after) =>
  before.length === after.length &&
  before.every(
    ({id, name}, at) => id === after[at].id && name === after[at].name,
  );

// Every session changes a patient's record, and almost none changes a name.
const indexOf = lruMemoize(
  lruMemoize((patients) => new NameIndex(patients), haveSameNames),
);

const selectNamesakes = (state, patient) =>
  indexOf(selectRecords(state, 'patient'))
    .namesakesOf(patient)
    .map(({id}) => selectRecord(state, 'patient', id));

/** The other records of a name, which may still be being typed. */
export const useNamesakes = ({id, name}) =>
  useSelector((state) => selectNamesakes(state, {id, name}), shallowEqual);

/** Words that tell a patient from a namesake, such as "Born 3 Mar 1948". Null if there is none. */
export function useNamesakeNote(patient) {
  const {t} = useTranslation('patients');
  const field = useSelector((state) => {
    if (!patient) return null;
    const others = selectNamesakes(state, patient);
    return others.length > 0 ? tellingField(patient, others) : null;
  });
  if (!field) return null;
  const value = patient[field];
  if (field === 'hospitalNumber') return t('namesake.number', {number: value});
  if (field === 'birthDate') return t('born', {date: formatDate(value)});
  return value
    ? t('namesake.added', {date: formatDate(value)})
    : t('namesake.justAdded');
}
