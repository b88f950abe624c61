import {Dimensions, useWindowDimensions} from 'react-native';

const SHORTEST_ROOMY_SCREEN = 620;

/** With large text, a tall footer and the keyboard would leave nowhere to type. */
export default function useFooterHasRoom() {
  const {fontScale} = useWindowDimensions();
  // The screen's height, since the window's can change with the keyboard.
  return Dimensions.get('screen').height / fontScale >= SHORTEST_ROOMY_SCREEN;
}
