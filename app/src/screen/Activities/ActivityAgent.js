import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useHasSynced, useSocket} from '../../hook/data';
import {fetchCatalogue} from '../../services/activities';

const AFTER_CONNECTING_MS = 5000;

/** Fetches the upcoming activities once all is quiet, so that they are there offline. It draws nothing. */
export default function ActivityAgent() {
  const dispatch = useDispatch();
  const {live} = useSocket();
  const hasSynced = useHasSynced();
  useEffect(() => {
    if (!live || !hasSynced) return;
    const timer = setTimeout(
      () => dispatch(fetchCatalogue()),
      AFTER_CONNECTING_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, live, hasSynced]);
  return null;
}
