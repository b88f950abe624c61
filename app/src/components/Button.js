import {Button as KitButton} from '@rneui/themed';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space, tones} from '../assets/styles';
import Icon from './Icon';
import memoExceptOnPress from './memoExceptOnPress';
import Tappable from './Tappable';
import Text from './Text';

function paletteOf(variant, tone, isOff) {
  const isSolid = variant === 'solid';
  if (isOff && tone === 'inverse' && !isSolid) {
    return {ink: 'inverse', edge: colors.lightBlue};
  }
  if (isOff) return {ink: 'muted', edge: colors.rule};
  const edge = tone === 'info' ? colors.primary : tones[tone].ink;
  if (!isSolid) return {ink: tone, edge};
  return {ink: tone === 'inverse' ? 'info' : 'inverse', edge, fill: edge};
}

function Boxed({
  variant,
  palette: {edge, fill},
  label,
  compact,
  style,
  ...props
}) {
  return (
    <KitButton
      {...props}
      type={variant}
      accessibilityLabel={label}
      containerStyle={style}
      disabledStyle={{borderColor: edge}}
      buttonStyle={[
        {borderColor: edge},
        fill && {backgroundColor: fill},
        variant === 'outline' && styles.outlined,
        compact && styles.compact,
      ]}
    />
  );
}

// Lists have several on each card, and with no box to draw they need none of the kit's views.
function Bare({compact, style, ...props}) {
  return (
    <Tappable
      {...props}
      style={[layout.button, styles.bare, compact && styles.compact, style]}
    />
  );
}

/**
 * A `disabledReason` disables the button and is shown under it, but not while it is
 * `loading`: "needs a connection" would deny a request that may have got through.
 */
function Button({
  title,
  label = title,
  icon,
  variant = 'solid',
  tone = 'info',
  compact,
  loading,
  disabled,
  disabledReason: reason,
  onPress,
  style,
}) {
  const disabledReason = !loading && reason;
  const isOff = Boolean(disabled || disabledReason);
  const palette = paletteOf(variant, tone, isOff);
  const {ink} = palette;
  const isBare = variant === 'text';
  const Frame = isBare ? Bare : Boxed;
  const button = (
    <Frame
      {...(!isBare && {variant, palette})}
      label={label}
      compact={compact}
      accessibilityHint={disabledReason || undefined}
      aria-busy={Boolean(loading)}
      disabled={isOff}
      onPress={() => loading || onPress()}
      style={disabledReason ? undefined : style}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={tones[ink].ink} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={sizes.iconSmall} />
      )}
      <Text
        center
        variant={compact ? 'label' : 'strong'}
        tone={ink}
        style={layout.shrink}
      >
        {title}
      </Text>
    </Frame>
  );
  if (!disabledReason) return button;
  return (
    <View style={[layout.tight, styles.explained, style]}>
      {button}
      <Text center variant="caption" tone={tone === 'inverse' ? tone : 'muted'}>
        {disabledReason}
      </Text>
    </View>
  );
}

export default memoExceptOnPress(Button);

const styles = StyleSheet.create({
  bare: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  explained: {maxWidth: '100%'},
  outlined: {borderWidth: sizes.rule},
  compact: {minHeight: sizes.target, paddingHorizontal: space.sm + space.hair},
});
