import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {Icon, IconButton, Tappable, Text} from '../../../components';
import Figure from '../../../components/Figure';
import {useTranslation} from '../../../hook/useTranslation';

// Below the first screenful it is drawn after its card, in slices that a scroll can interrupt.
const Picture = memo(({exercise, isFirst}) => {
  const isDrawn = useDeferredValue(true, isFirst);
  if (!isDrawn) return <View style={styles.picture} />;
  return <Figure item={exercise} style={styles.picture} />;
});

function ExerciseCard({exercise, isFirst, isTicked, onToggle, onPreview}) {
  const {t} = useTranslation('exercises');
  const {name} = exercise;
  return (
    <View style={[styles.card, isTicked && styles.ticked]}>
      <Tappable
        role="checkbox"
        label={name}
        aria-checked={isTicked}
        onPress={() => onToggle(exercise.id)}
        style={layout.fill}
      >
        <Picture {...{exercise, isFirst}} />
        {isTicked && <Icon name="check" tone="inverse" style={styles.tick} />}
        <View style={[styles.footer, isTicked && styles.tickedFooter]}>
          <Text variant="label" tone={isTicked ? 'inverse' : 'default'}>
            {name}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="information-outline"
        tone={isTicked ? 'inverse' : 'muted'}
        size={sizes.iconSmall}
        label={t('picker.about', {name})}
        onPress={() => onPreview(exercise)}
        style={styles.about}
      />
    </View>
  );
}

export default memo(ExerciseCard);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderWidth: sizes.rule,
    borderColor: colors.rule,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  ticked: {borderColor: colors.selected},
  picture: {
    width: '100%',
    height: sizes.ring,
    borderRadius: 0,
    backgroundColor: colors.surface,
  },
  footer: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  tickedFooter: {backgroundColor: colors.selected},
  tick: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: space.hair,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.selected,
  },
  // Beside the name, since some drawings reach every corner of their frame.
  about: {
    position: 'absolute',
    top: sizes.ring,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    paddingRight: space.sm - space.hair,
  },
});
