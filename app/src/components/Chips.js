import xor from 'lodash/xor';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../assets/styles';
import Icon from './Icon';
import steady from './steady';
import Tappable from './Tappable';
import Text from './Text';

function Pill({title, icon, selected, ...props}) {
  const tone = selected ? 'inverse' : 'default';
  return (
    <Tappable label={title} {...props} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
        <Text variant="label" tone={tone} style={layout.shrink}>
          {title}
        </Text>
      </View>
    </Tappable>
  );
}

/** One pill. On its own it is a button, such as a suggestion. */
export const Chip = steady(Pill);

/** A choice of one, or with `multiple` of several. `scroll` keeps them on one line. */
export default function Chips({
  label,
  options,
  value,
  onChange,
  multiple,
  scroll,
  style,
}) {
  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? layout.gutters : styles.wrapping, style]}
    >
      {options.map((option) => {
        const selected = multiple
          ? Boolean(value?.includes(option.value))
          : value === option.value;
        return (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={selected}
            title={option.label}
            icon={multiple && selected ? 'check' : option.icon}
            selected={selected}
            onPress={() =>
              onChange(multiple ? xor(value, [option.value]) : option.value)
            }
          />
        );
      })}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  group: {flexDirection: 'row', columnGap: space.sm - space.hair},
  wrapping: {flexWrap: 'wrap'},
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.hair,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.target - space.sm + space.hair,
    paddingHorizontal: space.inset,
    borderWidth: sizes.rule,
    borderColor: colors.rule,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  selected: {borderColor: colors.selected, backgroundColor: colors.selected},
});
