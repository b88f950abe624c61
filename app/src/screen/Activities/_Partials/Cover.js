import {Image, StyleSheet, View} from 'react-native';
import {colors, layout} from '../../../assets/styles';
import {useImageSource} from '../../../hook/data';

const WIDE = 1200 / 520;

/** Decoration: it keeps its place while it loads, so that the page does not jump. */
export default function Cover({url}) {
  const source = useImageSource(url);
  if (!url) return null;
  return (
    <View aria-hidden style={styles.frame}>
      {source && <Image source={source} style={layout.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {aspectRatio: WIDE, backgroundColor: colors.blueTint},
});
