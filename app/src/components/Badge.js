import {StyleSheet, View} from 'react-native';
import {
  fills,
  layout,
  radius,
  sizes,
  space,
  tints,
  type,
} from '../assets/styles';
import Icon from './Icon';
import Text from './Text';

/** A status in a word or two, or with `solid` a count that calls for attention. */
export default function Badge({label, tone = 'muted', icon, solid, style}) {
  const ink = solid ? 'inverse' : tone;
  return (
    <View style={[styles.line, style]}>
      <View style={[styles.pill, (solid ? fills : tints)[tone]]}>
        {icon && <Icon name={icon} tone={ink} size={type.body.fontSize} />}
        <Text variant="label" tone={ink} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Blue for news, `danger` for what is clinical. Give it a `label` unless words beside it say the same. */
export function Dot({label, tone = 'info', style}) {
  return (
    <View
      {...(label && {accessible: true, role: 'img', 'aria-label': label})}
      style={[styles.dot, fills[tone], style]}
    />
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.hair,
    paddingHorizontal: space.sm - space.hair,
    borderRadius: radius.bubble,
  },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radius.pill,
  },
});
