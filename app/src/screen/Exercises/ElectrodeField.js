import countBy from 'lodash/countBy';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  BODY_BOX,
  BODY_VIEWS,
  afterTap,
  drawBodyMap,
  sideOfElectrode,
} from '#domain/figures/electrodes.js';
import {MOST_ELECTRODES} from '#domain/plans/limits.js';
import {colors, layout, radius, sizes} from '../../assets/styles';
import {
  Banner,
  Button,
  Dialog,
  FieldFrame,
  Segments,
  Tappable,
  Text,
  asField,
} from '../../components';
import Figure from '../../components/Figure';
import Drawing from '../../components/Figure/Drawing';
import {useTranslation} from '../../hook/useTranslation';

const OPPOSITE = {left: 'right', right: 'left'};
const SHAPE = BODY_BOX[2] / BODY_BOX[3];
const SHARE_OF_HEIGHT = 0.52;
const SHARE_OF_WIDTH = 0.75;

/** Such as "2 on the front, left side", so that a mirror-image mistake shows in words. */
function useSummary(electrodes) {
  const {t} = useTranslation('exercises');
  const counts = countBy(
    electrodes,
    (each) => `${each.view} ${sideOfElectrode(each)}`,
  );
  const lines = Object.entries(counts).map(([place, count]) => {
    const [view, side] = place.split(' ');
    return t(`electrodes.on.${view}`, {
      count,
      side: t(`electrodes.sides.${side}`),
    });
  });
  return lines.join('\n');
}

function BodyDialog({electrodes, onChange, onClose}) {
  const {t} = useTranslation('exercises');
  const [view, setView] = useState(electrodes[0]?.view ?? BODY_VIEWS[0]);
  const screen = useWindowDimensions();
  const height = Math.min(
    screen.height * SHARE_OF_HEIGHT,
    (screen.width * SHARE_OF_WIDTH) / SHAPE,
  );
  const width = height * SHAPE;
  const summary = useSummary(electrodes);
  const isFull = electrodes.length >= MOST_ELECTRODES;

  function tap({nativeEvent: {locationX, locationY, offsetX, offsetY}}) {
    const [x, y] = [
      (locationX ?? offsetX) / width,
      (locationY ?? offsetY) / height,
    ];
    // A key press has no place on the body.
    if (!(x > 0 && x < 1 && y > 0 && y < 1)) return;
    const next = afterTap(electrodes, {view, x, y});
    if (next.length <= MOST_ELECTRODES) onChange(next);
  }

  return (
    <Dialog
      title={t('electrodes.place')}
      onClose={onClose}
      footer={
        <View style={layout.row}>
          <Button
            variant="text"
            title={t('electrodes.clear')}
            disabled={electrodes.length === 0}
            onPress={() => onChange([])}
            style={layout.shrink}
          />
          <Button title={t('done')} onPress={onClose} style={layout.fill} />
        </View>
      }
    >
      <View style={layout.stack}>
        <Segments
          label={t('electrodes.view')}
          options={BODY_VIEWS.map((value) => ({
            value,
            label: t(`electrodes.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        <View style={[styles.body, {width, height}]}>
          <Drawing drawing={drawBodyMap(view, electrodes)} />
          <Tappable
            label={t(`electrodes.outline.${view}`)}
            accessibilityHint={t('electrodes.inWords')}
            onPress={tap}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Text center variant="caption" tone="muted">
          {isFull
            ? t('electrodes.full', {count: MOST_ELECTRODES})
            : t('electrodes.hint')}
        </Text>
        <Text center variant="label" aria-live="polite" numberOfLines={1}>
          {summary.replaceAll('\n', '; ') || t('electrodes.none')}
        </Text>
      </View>
    </Dialog>
  );
}

function ElectrodeInput({value, side, onChange, error}) {
  const {t} = useTranslation('exercises');
  const [isOpen, setOpen] = useState(false);
  const electrodes = value ?? [];
  const summary = useSummary(electrodes);
  const isOnOtherSide = electrodes.some(
    (each) => sideOfElectrode(each) === OPPOSITE[side],
  );
  const isPlaced = electrodes.length > 0;
  return (
    <FieldFrame error={error}>
      <View style={layout.row}>
        {isPlaced && (
          <Figure item={{type: 'electro', electrodes}} size={sizes.thumbnail} />
        )}
        <View style={[layout.tight, layout.fill]}>
          {isPlaced && <Text variant="caption">{summary}</Text>}
          <Button
            compact
            variant="outline"
            icon="human"
            title={t(isPlaced ? 'electrodes.move' : 'electrodes.place')}
            onPress={() => setOpen(true)}
            style={layout.start}
          />
        </View>
      </View>
      {isOnOtherSide && (
        <Banner tone="warning" message={t(`electrodes.otherSide.${side}`)} />
      )}
      {isOpen && (
        <BodyDialog
          {...{electrodes, onChange}}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const Field = asField(ElectrodeInput);

/** `name` ends in `electrodes`, and the item's `side` is read from beside it. */
export default function ElectrodeField({control, name}) {
  const side = useWatch({control, name: name.replace(/electrodes$/, 'side')});
  return <Field {...{control, name, side}} />;
}

const styles = StyleSheet.create({
  body: {
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
