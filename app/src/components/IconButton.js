import {layout} from '../assets/styles';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({
  icon,
  tone = 'info',
  size,
  style,
  ...props
}) {
  return (
    <Tappable
      {...props}
      style={[layout.centered, props.disabled && layout.pressed, style]}
    >
      <Icon name={icon} tone={props.disabled ? 'muted' : tone} size={size} />
    </Tappable>
  );
}
