import {StyleSheet, View} from 'react-native';
import {layout, radius, space, tints} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  info: 'information-outline',
  muted: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A notice within the page. `flush` runs it from edge to edge. */
export default function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
  flush,
  style,
  children,
}) {
  const isCramped = useIsCramped();
  return (
    <View
      style={[
        styles.banner,
        isCramped ? layout.tight : styles.beside,
        flush && styles.flush,
        tints[tone],
        style,
      ]}
    >
      <Icon name={icon} tone={tone} />
      <View style={[styles.words, !isCramped && layout.fill]}>
        {title ? (
          <Text variant={isCramped ? 'label' : 'strong'} tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
        {action && (
          <Button
            compact
            variant="outline"
            tone={tone}
            {...action}
            style={[layout.start, styles.action]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: space.sm,
    paddingHorizontal: space.inset,
    borderRadius: radius.card,
  },
  beside: {flexDirection: 'row', gap: space.sm},
  flush: {paddingHorizontal: space.md, borderRadius: 0},
  words: {justifyContent: 'center', gap: space.hair},
  action: {marginTop: space.xs},
});
