import {CheckBox} from '@rneui/base';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import useIsCramped from '../../hook/useIsCramped';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import FieldFrame from './FieldFrame';

function Words({label, hint, disabled}) {
  const variant = useIsCramped() ? 'caption' : 'body';
  return (
    <View style={layout.fill}>
      <Text variant={variant} tone={disabled ? 'muted' : 'default'}>
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The whole line is the target, not only its mark. */
const asToggle = (role, {label, hint, value, onChange, disabled}) => ({
  role,
  label,
  disabled,
  accessibilityHint: hint,
  'aria-checked': Boolean(value),
  onPress: () => onChange(!value),
});

export function Checkbox(props) {
  const {value, error, style} = props;
  const blankTone = error ? 'danger' : 'muted';
  return (
    <FieldFrame error={error} style={style}>
      <CheckBox
        {...asToggle('checkbox', props)}
        Component={Tappable}
        checked={Boolean(value)}
        checkedIcon={<Icon name="checkbox-marked" tone="info" />}
        uncheckedIcon={<Icon name="checkbox-blank-outline" tone={blankTone} />}
        title={<Words {...props} />}
        containerStyle={styles.check}
        wrapperStyle={[layout.row, layout.tight]}
      />
    </FieldFrame>
  );
}

// The kit's switch is the platform's, which a line that is one target cannot hold.
export function Switch(props) {
  const track = (
    <View
      style={[
        styles.track,
        props.value && styles.on,
        props.disabled && layout.pressed,
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
  return (
    <FieldFrame error={props.error} style={props.style}>
      <Tappable {...asToggle('switch', props)} style={layout.row}>
        <Words {...props} />
        {track}
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  check: {
    justifyContent: 'center',
    margin: 0,
    marginLeft: 0,
    marginRight: 0,
    padding: 0,
    backgroundColor: colors.clear,
  },
  track: {
    width: sizes.control,
    padding: space.hair,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
