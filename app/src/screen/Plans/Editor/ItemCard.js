import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {Button, Card, Icon, IconButton, Tappable} from '../../../components';
import {nameOf, summaryOf} from '../../../utils/planWords';
import ItemLine from '../_Partials/ItemLine';
import {useEditor} from './EditorContext';
import {ElectroFields, ExerciseFields} from './ItemFields';

const FIELDS = {exercise: ExerciseFields, electro: ElectroFields};

/** Read by id, since the index is a render behind while items move. */
function useItemWords(id, index) {
  const {form} = useEditor();
  return useWatch({
    control: form.control,
    name: `items.${index}`,
    compute() {
      const item = form.getValues('items').find((each) => each.id === id);
      return item ? {name: nameOf(item), summary: summaryOf(item)} : {};
    },
  });
}

function MovableItem({id, type, index, isLast, actions}) {
  const {t} = useTranslation('plans');
  const {name, summary} = useItemWords(id, index);
  return (
    <View style={[layout.row, styles.head]}>
      <ItemLine {...{type, name, summary}} style={layout.fill} />
      <View style={styles.arrows}>
        <IconButton
          icon="arrow-up"
          label={t('editor.moveUp', {name})}
          disabled={index === 0}
          onPress={() => actions.move(id, -1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('editor.moveDown', {name})}
          disabled={isLast}
          onPress={() => actions.move(id, 1)}
        />
      </View>
    </View>
  );
}

function ItemHead({id, type, index, isOpen, actions}) {
  const {name, summary} = useItemWords(id, index);
  return (
    <Tappable
      aria-expanded={isOpen}
      onPress={() => actions.toggle(id)}
      style={[layout.row, styles.head, isOpen && styles.openHead]}
    >
      <ItemLine {...{type, name, summary}} style={layout.fill} />
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Tappable>
  );
}

function ItemActions({id, isFull, actions}) {
  const {t} = useTranslation('plans');
  return (
    <View style={[layout.wrap, styles.actions]}>
      <Button
        compact
        variant="text"
        icon="content-copy"
        title={t('editor.duplicate')}
        disabled={isFull}
        onPress={() => actions.duplicate(id)}
      />
      <Button
        compact
        variant="text"
        tone="muted"
        icon="trash-can-outline"
        title={t('remove')}
        onPress={() => actions.remove(id)}
      />
    </View>
  );
}

/** Closed, it mounts no inputs, which keeps a plan of 50 items light. */
function ItemCard({isOpen, isMovable, isLast, isFull, ...item}) {
  const {anchor} = useEditor();
  const Fields = FIELDS[item.type];
  return (
    <View ref={anchor(item.id)} collapsable={false}>
      <Card flush style={isOpen && styles.open}>
        {isMovable ? (
          <MovableItem {...item} isLast={isLast} />
        ) : (
          <ItemHead {...item} isOpen={isOpen} />
        )}
        {isOpen && (
          <>
            <View style={styles.fields}>
              <Fields key={item.index} id={item.id} index={item.index} />
            </View>
            <ItemActions {...item} isFull={isFull} />
          </>
        )}
      </Card>
    </View>
  );
}

export default memo(ItemCard);

const styles = StyleSheet.create({
  head: {paddingVertical: space.sm, paddingHorizontal: space.inset},
  // From edge to edge, so that seven weekdays fit on one line of a narrow phone.
  open: {
    marginHorizontal: -space.md,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  openHead: {paddingHorizontal: space.md, backgroundColor: colors.blueTint},
  arrows: {flexDirection: 'row', marginRight: -space.sm},
  fields: {padding: space.md, gap: space.inset},
  actions: {
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.band,
  },
});
