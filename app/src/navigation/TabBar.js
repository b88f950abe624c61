import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../assets/styles';
import {BarText, Dot, Icon, Tappable, Text} from '../components/basics';
import {useTranslation} from '../hook/useTranslation';

function Tab({name, icon, useBadge, selected, onPress}) {
  const {t} = useTranslation();
  const hasNews = Boolean(useBadge());
  const tone = selected ? 'info' : 'muted';
  const title = t(`tabs.${name}`);
  return (
    <Tappable
      role="tab"
      label={hasNews ? `${title}, ${t('tabs.news')}` : title}
      aria-selected={selected}
      onPress={onPress}
      style={[layout.centered, styles.tab]}
    >
      <View>
        <Icon
          name={selected ? icon : `${icon}-outline`}
          tone={tone}
          size={sizes.tabIcon}
        />
        {hasNews && <Dot style={styles.dot} />}
      </View>
      <BarText>
        <Text variant="tiny" tone={tone}>
          {title}
        </Text>
      </BarText>
    </Tappable>
  );
}

export default function TabBar({tabs, state, navigation, insets}) {
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map((tab, index) => (
        <Tab
          key={tab.name}
          {...tab}
          selected={state.index === index}
          onPress={() =>
            navigation.navigate(tab.name, state.routes[index].params)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.rule,
    borderTopColor: colors.rule,
    backgroundColor: colors.white,
  },
  tab: {flex: 1, minHeight: sizes.row, paddingVertical: space.xs},
  dot: {position: 'absolute', top: 0, right: -space.xs},
});
