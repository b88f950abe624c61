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
  const isGreyed = props.disabled && tone !== 'inverse';
  return (
    <Tappable
      {...props}
      style={[layout.centered, props.disabled && layout.pressed, style]}
    >
      <Icon name={icon} tone={isGreyed ? 'muted' : tone} size={size} />
    </Tappable>
  );
}
