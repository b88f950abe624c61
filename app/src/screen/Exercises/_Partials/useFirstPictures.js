import {useEffect} from 'react';
import {pictureOf} from '#domain/exercises/lookup.js';
import {shelfOf} from '#domain/exercises/shelf.js';
import {panelsOf} from '../../../components/Figure/drawings';
import {useAccount, useRecords} from '../../../hook/data';
import {afterPaint} from '../../../utils/scheduling';

/** How many cards the picker opens with. */
export const FIRST_CARDS = 6;

/** Works out the drawings that the picker opens with, one a frame, before it is opened. */
export default function useFirstPictures() {
  const own = useRecords('exercise');
  const {specialties} = useAccount();
  useEffect(() => {
    function workOut([picture, ...others]) {
      if (picture?.exerciseId) panelsOf(picture);
      if (others.length > 0) cancel = afterPaint(() => workOut(others));
    }
    let cancel = afterPaint(() => {
      const first = shelfOf(own, specialties ?? []).slice(0, FIRST_CARDS);
      workOut(first.map(pictureOf));
    });
    return () => cancel();
  }, [own, specialties]);
}
