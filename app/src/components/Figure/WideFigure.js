import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {pictureOf} from '#domain/exercises/lookup.js';
import {layoutOf} from '#domain/figures/svg.js';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {useTranslation} from '../../hook/useTranslation';
import Badge from '../Badge';
import Button from '../Button';
import Photo from '../Photo';
import Drawing from './Drawing';
import {movementOf, panelsOf} from './drawings';
import Movement from './Movement';

const TALLEST = 2 * sizes.thumbnail;

/** The start and the finish side by side, with the side named and the movement to play. */
export default function WideFigure({item}) {
  const {t} = useTranslation('exercises');
  const [isPlaying, setPlaying] = useState(false);
  const stop = useCallback(() => setPlaying(false), []);
  const picture = useMemo(() => pictureOf(item), [item]);
  const drawingAt = useMemo(() => movementOf(picture), [picture]);
  if (!picture) return null;

  const label = t('picture.of', {name: item.name});
  if (picture.photoUrl) {
    return <Photo url={picture.photoUrl} label={label} size={TALLEST} />;
  }
  const panels = panelsOf(picture, true);
  const {isStacked, shape} = layoutOf(panels);
  return (
    <View style={layout.tight}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.strip, isStacked && styles.stack, {aspectRatio: shape}]}
      >
        {isPlaying && drawingAt ? (
          <View style={styles.panel}>
            <Movement drawingAt={drawingAt} onEnd={stop} />
          </View>
        ) : (
          panels.map((drawing, index) => (
            <View key={index} style={styles.panel}>
              <Drawing drawing={drawing} />
            </View>
          ))
        )}
      </View>
      <View style={layout.wrap}>
        {picture.side && (
          <Badge tone="info" label={t(`sides.${picture.side}`)} />
        )}
        {drawingAt && (
          <Button
            compact
            variant="text"
            icon={isPlaying ? 'stop' : 'play'}
            title={t(isPlaying ? 'picture.stop' : 'picture.play')}
            onPress={() => setPlaying(!isPlaying)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    width: '100%',
    maxHeight: TALLEST,
  },
  stack: {flexDirection: 'column', maxHeight: TALLEST + sizes.dateBlock},
  panel: {
    flex: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
