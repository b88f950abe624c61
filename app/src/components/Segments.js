import {Tab} from '@rneui/base';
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
          <Tab.Item
            TouchableComponent={Tappable}
            key={option.value}
            role="tab"
            active={selected}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            iconPosition="left"
            containerStyle={styles.share}
            buttonStyle={[styles.tab, selected && styles.selected]}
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
          </Tab.Item>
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
  share: {flex: 0, flexGrow: 1, flexBasis: 'auto'},
  tab: {
    paddingVertical: 0,
    gap: space.xs,
    minHeight: sizes.control,
    paddingHorizontal: space.xs,
    borderBottomWidth: sizes.stroke + sizes.rule,
    borderBottomColor: colors.clear,
  },
  selected: {borderBottomColor: colors.primary},
});
