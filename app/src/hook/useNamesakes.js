import {lruMemoize} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {NameIndex, tellingField} from '#domain/patients/namesakes.js';
import {selectRecords} from '../store/records/selectors';
import {formatDate} from '../utils/format';
import {useRecords} from './data';
import {useTranslation} from './useTranslation';

const indexOf = lruMemoize((patients) => new NameIndex(patients));

/** The other records of a name, which may still be being typed. */
export const useNamesakes = ({id, name}) =>
  indexOf(useRecords('patient')).namesakesOf({id, name});

/** Words that tell a patient from a namesake, such as "Born 3 Mar 1948". Null if there is none. */
export function useNamesakeNote(patient) {
  const {t} = useTranslation('patients');
  const field = useSelector((state) => {
    if (!patient) return null;
    const others = indexOf(selectRecords(state, 'patient')).namesakesOf(
      patient,
    );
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
