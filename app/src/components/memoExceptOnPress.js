import {memo} from 'react';
import {useStableCallback} from '../hook/data';

/** A control that does not draw again just because its `onPress` is a new function. */
export default function memoExceptOnPress(Control) {
  const Remembered = memo(Control);
  return function WithStableOnPress({onPress, ...props}) {
    return <Remembered {...props} onPress={useStableCallback(onPress)} />;
  };
}
