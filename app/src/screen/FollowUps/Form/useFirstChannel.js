import maxBy from 'lodash/maxBy';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {CHANNELS} from '#domain/follow-ups/schemas.js';
import {selectRecords} from '../../../store/records/selectors';

/** As the form opens: the channel `asked` for, that of a booking that is due, or else the one that was saved last. */
export default function useFirstChannel(patientId, today, asked) {
  const store = useStore();
  const [channel] = useState(() => {
    if (asked) return asked;
    const states = selectRecords(store.getState(), 'followUpState');
    const booking = states.find(({id}) => id === patientId);
    if (booking?.channel && booking.nextDate <= today) return booking.channel;
    return (
      maxBy(states, ({lastSaved}) => lastSaved?.at)?.lastSaved.channel ??
      CHANNELS[0]
    );
  });
  return channel;
}
