import {useMemo} from 'react';
import {shelfOf} from '#domain/exercises/shelf.js';
import {useAccount, useRecords} from '../../../hook/data';

export default function useShelf() {
  const own = useRecords('exercise');
  const {specialties} = useAccount();
  return useMemo(() => shelfOf(own, specialties ?? []), [own, specialties]);
}
