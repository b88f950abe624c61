import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

/** Paints a drawing of domain/figures, as large as fits its parent. */
function Drawing({drawing: {box, paths}}) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={box.join(' ')}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}

export default memo(Drawing);
