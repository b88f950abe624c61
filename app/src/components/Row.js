import {ListItem} from '@rneui/base';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

function FirstLine({title, value, tone}) {
  if (value == null) return <Text tone={tone}>{title}</Text>;
  return (
    <View style={styles.firstLine}>
      <Text tone={tone} style={layout.shrink}>
        {title}
      </Text>
      <Text tone="muted" style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

/** A line of a list. With `onPress` it is one button, so `right` must not hold another. */
export default function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  left,
  right,
  onPress,
  chevron = Boolean(onPress),
  ruled = true,
  children,
  ...props
}) {
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'info'} /> : left}
      <View style={styles.words}>
        {title ? <FirstLine {...{title, value, tone}} /> : null}
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isCramped && right ? <View style={layout.start}>{right}</View> : null}
      </View>
      {!isCramped && right}
      {chevron && (
        <Icon name="chevron-right" tone="muted" style={styles.chevron} />
      )}
    </>
  );
  const asButton = onPress && {
    ...props,
    onPress,
    Component: Tappable,
    pressedStyle: styles.pressed,
  };
  return (
    <ListItem
      {...asButton}
      containerStyle={[styles.row, ruled && styles.ruled]}
    >
      {content}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.inset,
    backgroundColor: colors.clear,
    minHeight: sizes.row,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  ruled: {borderBottomWidth: sizes.rule, borderBottomColor: colors.band},
  pressed: {backgroundColor: colors.band},
  words: {flex: 1, gap: space.hair},
  // With large text the value drops under the title, instead of squeezing it.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },

  chevron: {marginLeft: -space.sm, marginRight: -space.xs},
});
