import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {Button, Card, Icon, IconButton, Tappable} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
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

function Arrows({id, name, isFirst, isLast, actions}) {
  const {t} = useTranslation('plans');
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('editor.moveUp', {name})}
        disabled={isFirst}
        onPress={() => actions.move(id, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('editor.moveDown', {name})}
        disabled={isLast}
        onPress={() => actions.move(id, 1)}
      />
    </>
  );
}

function ItemHead({id, type, index, isOpen, isMovable, isLast, actions}) {
  const {name, summary} = useItemWords(id, index);
  return (
    <View style={[styles.line, isOpen && styles.openLine]}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => actions.toggle(id)}
        style={[layout.row, layout.fill, styles.head]}
      >
        <ItemLine {...{type, name, summary}} style={layout.fill} />
        {!isMovable && (
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        )}
      </Tappable>
      {isMovable && (
        <Arrows {...{id, name, isLast, actions}} isFirst={index === 0} />
      )}
    </View>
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
function ItemCard(item) {
  const {anchor} = useEditor();
  const Fields = FIELDS[item.type];
  return (
    <View ref={anchor(item.id)} collapsable={false}>
      <Card flush style={item.isOpen && styles.open}>
        <ItemHead {...item} />
        {item.isOpen && (
          <>
            <View style={styles.fields}>
              <Fields key={item.index} id={item.id} index={item.index} />
            </View>
            <ItemActions {...item} />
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
  line: {flexDirection: 'row', alignItems: 'center'},
  openLine: {paddingHorizontal: space.xs, backgroundColor: colors.blueTint},
  fields: {padding: space.md, gap: space.inset},
  actions: {
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.band,
  },
});
