import {Badge as KitBadge} from '@rneui/base';
import {StyleSheet} from 'react-native';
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
  const content = (
    <>
      {icon && <Icon name={icon} tone={ink} size={type.body.fontSize} />}
      <Text variant="label" tone={ink} style={layout.shrink}>
        {label}
      </Text>
    </>
  );
  return (
    <KitBadge
      value={content}
      containerStyle={[styles.line, style]}
      badgeStyle={[styles.pill, (solid ? fills : tints)[tone]]}
    />
  );
}

/** Blue for news, `danger` for what is clinical. Give it a `label` unless words beside it say the same. */
export function Dot({label, tone = 'info', style}) {
  return (
    <KitBadge
      {...(label && {accessible: true, role: 'img', 'aria-label': label})}
      containerStyle={style}
      badgeStyle={[styles.dot, fills[tone]]}
    />
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    height: 'auto',
    borderWidth: 0,
    gap: space.xs,
    paddingVertical: space.hair,
    paddingHorizontal: space.sm - space.hair,
    borderRadius: radius.bubble,
  },
  dot: {
    minWidth: sizes.dot,
    borderWidth: 0,
    height: sizes.dot,
    borderRadius: radius.pill,
  },
});
