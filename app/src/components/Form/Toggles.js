import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import FieldFrame from './FieldFrame';

/** The whole line is the target, not only its mark. */
function Toggle({
  role,
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  style,
  left,
  right,
}) {
  return (
    <FieldFrame error={error} style={style}>
      <Tappable
        role={role}
        label={label}
        accessibilityHint={hint}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={layout.row}
      >
        {left}
        <View style={layout.fill}>
          <Text tone={disabled ? 'muted' : 'default'}>{label}</Text>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {right}
      </Tappable>
    </FieldFrame>
  );
}

export function Checkbox(props) {
  const mark = props.value ? (
    <Icon name="checkbox-marked" tone="info" />
  ) : (
    <Icon
      name="checkbox-blank-outline"
      tone={props.error ? 'danger' : 'muted'}
    />
  );
  return <Toggle role="checkbox" left={mark} {...props} />;
}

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
  return <Toggle role="switch" right={track} {...props} />;
}

const styles = StyleSheet.create({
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
