import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {pictureOf} from '#domain/exercises/lookup.js';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {useImageSource} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import Icon from '../Icon';
import Text from '../Text';
import Drawing from './Drawing';
import {panelsOf} from './drawings';
import WideFigure from './WideFigure';

function Thumbnail({url}) {
  const source = useImageSource(url, {thumbnail: true});
  if (!source) return <Icon name="image-outline" tone="muted" />;
  return <Image source={source} style={styles.whole} />;
}

function SideMark({side}) {
  const {t} = useTranslation('exercises');
  return (
    <Text
      variant="tiny"
      tone="inverse"
      maxFontSizeMultiplier={1}
      style={styles.side}
    >
      {t(`sideMarks.${side}`)}
    </Text>
  );
}

function Content({item}) {
  const picture = pictureOf(item);
  if (!picture) {
    const icon = item.type === 'electro' ? 'flash-outline' : 'human-handsup';
    return <Icon name={icon} tone="muted" />;
  }
  if (picture.photoUrl) return <Thumbnail url={picture.photoUrl} />;
  const panels = panelsOf(picture);
  if (panels.length === 1) return <Drawing drawing={panels[0]} />;
  return panels.map((drawing, index) => (
    <View key={index} style={styles.panel}>
      <Drawing drawing={drawing} />
    </View>
  ));
}

/**
 * A plan item's picture: its photo, its electrodes or the library's drawing. As a tile it only
 * decorates the words beside it, so screen readers skip it.
 */
function Figure({item, size = sizes.dateBlock, wide, style}) {
  if (wide) return <WideFigure item={item} />;
  return (
    <View
      aria-hidden
      style={[layout.centered, styles.tile, {width: size, height: size}, style]}
    >
      <Content item={item} />
      {item.side ? <SideMark side={item.side} /> : null}
    </View>
  );
}

export default memo(Figure);

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  panel: {flex: 1, height: '100%'},
  whole: {width: '100%', height: '100%'},
  side: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: space.xs,
    borderBottomRightRadius: radius.input,
    backgroundColor: colors.selected,
  },
});
