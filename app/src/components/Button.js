import {Button as KitButton} from '@rneui/themed';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space, tones} from '../assets/styles';
import Icon from './Icon';
import Text from './Text';

const KINDS = {solid: 'solid', outline: 'outline', text: 'clear'};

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

/** A `disabledReason` disables the button and is shown under it. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'solid',
  tone = 'info',
  compact,
  loading,
  disabled,
  disabledReason,
  onPress,
  style,
}) {
  const isOff = Boolean(disabled || disabledReason);
  const {ink, edge, fill} = paletteOf(variant, tone, isOff);
  return (
    <View style={[layout.tight, style]}>
      <KitButton
        type={KINDS[variant]}
        accessibilityLabel={label}
        accessibilityHint={disabledReason || undefined}
        aria-busy={Boolean(loading)}
        disabled={isOff}
        onPress={() => loading || onPress()}
        disabledStyle={{borderColor: edge}}
        buttonStyle={[
          {borderColor: edge},
          fill && {backgroundColor: fill},
          variant === 'outline' && styles.outlined,
          compact && styles.compact,
        ]}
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
      </KitButton>
      {Boolean(disabledReason) && (
        <Text
          center
          variant="caption"
          tone={tone === 'inverse' ? tone : 'muted'}
        >
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlined: {borderWidth: sizes.rule},
  compact: {minHeight: sizes.target, paddingHorizontal: space.sm + space.hair},
});
