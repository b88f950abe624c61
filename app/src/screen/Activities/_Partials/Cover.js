import {Image, StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes} from '../../../assets/styles';
import {Icon} from '../../../components';
import {useImageSource} from '../../../hook/data';

const WIDE = 1200 / 520;

/** Decoration: it keeps its place while it loads, so that the page does not jump. */
export default function Cover({url, thumbnail = false}) {
  const source = useImageSource(url, {thumbnail});
  if (!url) return null;
  return (
    <View
      aria-hidden
      testID="cover-frame"
      style={[
        layout.centered,
        styles.frame,
        thumbnail ? styles.square : styles.wide,
      ]}
    >
      {source ? (
        <Image testID="cover" source={source} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" tone="info" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.blueTint, overflow: 'hidden'},
  wide: {aspectRatio: WIDE},
  square: {
    width: sizes.dateBlock,
    height: sizes.dateBlock,
    borderRadius: radius.button,
  },
});
