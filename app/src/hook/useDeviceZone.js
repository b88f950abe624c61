import {useEffect} from 'react';
import {AppState} from 'react-native';
import {deviceTimeZone} from '../device/timeZone';
import {setDisplayZone} from '../utils/format';

/** Shows times in the phone's zone, also after it has travelled. */
export default function useDeviceZone() {
  useEffect(() => {
    const follow = () => setDisplayZone(deviceTimeZone());
    follow();
    const appState = AppState.addEventListener('change', follow);
    return () => appState.remove();
  }, []);
}
