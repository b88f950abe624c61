import {useSelector} from 'react-redux';

/** This device's zone. The account's is that of whichever device reported last. */
export default function useDeviceZone() {
  return useSelector((state) => state.status.timeZone);
}
