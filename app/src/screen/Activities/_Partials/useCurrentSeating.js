import keyBy from 'lodash/keyBy';
import {useMemo, useState} from 'react';
import {useHasSynced, useRecords, useSocketEvent} from '../../../hook/data';

const NOT_SIGNED_UP = {signUp: null, note: null, attended: null, joinUrl: null};

const later = (one, other) => (other?.version > one.version ? other : one);

/**
 * Gives a function that brings a loaded activity up to date: the therapist's
 * own place comes from the synced record, and the seats from the socket.
 */
export default function useCurrentSeating() {
  const mine = useRecords('myActivity');
  const hasSynced = useHasSynced();
  const [liveSeats, setLiveSeats] = useState({});

  useSocketEvent('seats', (seats) =>
    setLiveSeats((known) => ({
      ...known,
      [seats.id]: later(seats, known[seats.id]),
    })),
  );

  return useMemo(() => {
    const mineById = keyBy(mine, 'id');
    return (loaded) => {
      const own = mineById[loaded.id];
      const {capacity, seatsLeft, waiting} = later(
        later(loaded, own),
        liveSeats[loaded.id],
      );
      return {
        ...loaded,
        ...(own ?? (hasSynced && NOT_SIGNED_UP)),
        capacity,
        seatsLeft,
        waiting,
      };
    };
  }, [mine, hasSynced, liveSeats]);
}
