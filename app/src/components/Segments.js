import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../assets/styles';
import {Dot} from './Badge';
import BarText from './BarText';
import Tappable from './Tappable';
import Text from './Text';

/** Tabs within a screen. An option's `dot` is the spoken label of its dot. */
export default function Segments({label, options, value, onChange, style}) {
  return (
    <View role="tablist" aria-label={label} style={[styles.bar, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <BarText>
              <Text
                center
                variant={selected ? 'strong' : 'body'}
                tone={selected ? 'info' : 'muted'}
                style={layout.shrink}
              >
                {option.label}
              </Text>
            </BarText>
            {option.dot ? <Dot label={option.dot} /> : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.rule,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.control,
    paddingHorizontal: space.xs,
    borderBottomWidth: sizes.stroke + sizes.rule,
    borderBottomColor: colors.clear,
  },
  selected: {borderBottomColor: colors.primary},
});
