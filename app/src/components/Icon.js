import Glyph from '@react-native-vector-icons/material-design-icons/static';
import {sizes, tones} from '../assets/styles';

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export default function Icon({tone = 'default', size = sizes.icon, ...props}) {
  return <Glyph aria-hidden color={tones[tone].ink} size={size} {...props} />;
}
