import {Pressable, StyleSheet} from 'react-native';
import {layout, sizes} from '../assets/styles';

/** The base of every control: a role, a name, a pressed state and a thumb-sized target. */
export default function Tappable({
  label,
  style,
  pressedStyle = layout.pressed,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({pressed}) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.target, minHeight: sizes.target},
});
