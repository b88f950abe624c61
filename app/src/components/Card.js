import {Card as KitCard} from '@rneui/base';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space, tones} from '../assets/styles';
import Tappable from './Tappable';

/** `footer` sits outside the tappable part, so that it can hold buttons. */
export default function Card({
  tone,
  flush,
  onPress,
  label,
  footer,
  style,
  children,
}) {
  const body = !flush && styles.body;
  const tinted = tone && {
    backgroundColor: tones[tone].tint,
    borderColor: tones[tone].tint,
  };
  return (
    <KitCard containerStyle={[styles.card, tinted, style]}>
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={body}>
          {children}
        </Tappable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {footer}
    </KitCard>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: sizes.rule,
    borderColor: colors.rule,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    overflow: 'hidden',
    margin: 0,
    padding: 0,
    elevation: 0,
    shadowColor: colors.clear,
  },
  body: {padding: space.inset, gap: space.sm},
});
