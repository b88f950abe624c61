import {Chip as KitChip} from '@rneui/base';
import xor from 'lodash/xor';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../assets/styles';
import useDrawnCount from '../hook/useDrawnCount';
import Icon from './Icon';
import memoExceptOnPress from './memoExceptOnPress';
import Tappable from './Tappable';
import Text from './Text';

// As many as a phone's width can show on one line
const CHIPS_IN_VIEW = 5;

function Pill({title, icon, selected, ...props}) {
  const tone = selected ? 'inverse' : 'default';
  return (
    <KitChip
      TouchableComponent={Tappable}
      label={title}
      {...props}
      style={styles.target}
      containerStyle={styles.bounds}
      buttonStyle={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
      <Text variant="label" tone={tone} style={layout.shrink}>
        {title}
      </Text>
    </KitChip>
  );
}

/** One pill. On its own it is a button, such as a suggestion. */
export const Chip = memoExceptOnPress(Pill);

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
  const drawn = useDrawnCount(
    options.length,
    scroll ? CHIPS_IN_VIEW : Infinity,
  );
  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? layout.gutters : styles.wrapping, style]}
    >
      {options.slice(0, drawn).map((option) => {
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
  bounds: {maxWidth: '100%', borderRadius: 0},
  target: {justifyContent: 'center', paddingVertical: space.hair},
  chip: {
    paddingVertical: 0,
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
