import maxBy from 'lodash/maxBy';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {CHANNELS} from '#domain/follow-ups/schemas.js';
import {selectRecords} from '../../../store/records/selectors';

/** The channel of the follow-up saved last, for any patient, as the form opens. */
export default function useLastChannel() {
  const store = useStore();
  const [channel] = useState(
    () =>
      maxBy(
        selectRecords(store.getState(), 'followUpState'),
        ({lastSaved}) => lastSaved?.at,
      )?.lastSaved.channel ?? CHANNELS[0],
  );
  return channel;
}
