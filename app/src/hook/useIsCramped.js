import {useWindowDimensions} from 'react-native';

const NARROWEST_FOR_COLUMNS = 280;

/** Whether large text leaves too few letters to a line for things to sit side by side. */
export default function useIsCramped() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_COLUMNS;
}
