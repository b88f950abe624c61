import pick from 'lodash/pick';
import {memo, useDeferredValue, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {phasesOf} from '#domain/plans/phase-edits.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {Button, Card, Icon, IconButton, Tappable} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {joined, nameOf, phasesText, summaryOf} from '../../../utils/planWords';
import ItemLine from '../_Partials/ItemLine';
import {useEditor} from './EditorContext';
import ItemFields from './ItemFields';
import {lacksDose} from './values';

const PICTURED = ['type', 'exerciseId', 'photoUrl', 'side', 'electrodes'];

/** Read by id, since the index is a render behind while items move. */
function useItemHead(id, index) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  return useWatch({
    control: form.control,
    name: `items.${index}`,
    compute() {
      const {items, phases} = form.getValues();
      const item = items.find((each) => each.id === id);
      if (!item) return null;
      return {
        item: {...pick(item, PICTURED), name: nameOf(item)},
        dose: joined([lacksDose(item) && t('editor.noDose'), summaryOf(item)]),
        runsIn: phasesOf(item, phases),
      };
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

const HeadLine = memo((props) => {
  const {head, id, isOpen, isMovable, phase, phaseCount, actions} = props;
  const {item, dose, runsIn} = head;
  const isOnlyHere = runsIn.length === 1 && runsIn[0] === phase;
  return (
    <View style={[styles.line, isOpen && styles.openLine]}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => (isOpen ? actions.close(id) : actions.open(id))}
        style={[layout.row, layout.fill, styles.head]}
      >
        <ItemLine
          item={item}
          summary={
            isMovable
              ? ''
              : joined([dose, !isOnlyHere && phasesText(runsIn, phaseCount)])
          }
          style={layout.fill}
        />
        {!isMovable && (
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        )}
      </Tappable>
      {isMovable && <Arrows {...props} name={item.name} />}
    </View>
  );
});

/** A keystroke shows in its field first, and then in the item's summary. */
function ItemHead(props) {
  const head = useDeferredValue(useItemHead(props.id, props.index));
  return head && <HeadLine {...props} head={head} />;
}

function ItemActions({id, index, phase, isFull, actions}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  const runsIn = useWatch({
    control: form.control,
    name: `items.${index}.phases`,
    compute: (phases) => phasesOf({phases}, form.getValues('phases')),
  });
  const isShared = runsIn.length > 1 && runsIn.includes(phase);
  const action = (icon, title, onPress, more) => (
    <Button compact variant="text" {...{icon, title, onPress}} {...more} />
  );
  return (
    <View style={[layout.wrap, styles.actions]}>
      {isShared &&
        runsIn.some((each) => each < phase) &&
        action('call-split', t('editor.split'), () => actions.split(id))}
      {action(
        'content-copy',
        t('editor.duplicate'),
        () => actions.duplicate(id),
        {disabled: isFull},
      )}
      {action(
        'trash-can-outline',
        t(isShared ? 'editor.removeFromPhase' : 'remove'),
        () => actions.remove(id),
        {tone: 'muted'},
      )}
    </View>
  );
}

/** Closed, it mounts no inputs, which keeps a plan of 50 items light. */
function ItemCard(props) {
  const {id, index, type, isOpen, phaseCount} = props;
  const {anchor} = useEditor();
  const viewRef = useRef(null);
  return (
    <View {...anchor(id, viewRef)}>
      <Card flush style={isOpen && styles.open}>
        <ItemHead {...props} />
        {isOpen && (
          <View key={index}>
            <View style={styles.fields}>
              <ItemFields {...{id, index, type, phaseCount}} />
            </View>
            <ItemActions {...props} />
          </View>
        )}
      </Card>
    </View>
  );
}

export default memo(ItemCard);

const styles = StyleSheet.create({
  head: {padding: space.sm},
  // From edge to edge, so that seven weekdays fit on one line of a narrow phone.
  open: {
    marginHorizontal: -space.md,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  openLine: {paddingHorizontal: space.sm, backgroundColor: colors.blueTint},
  fields: {padding: space.md, gap: space.inset},
  actions: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: space.sm,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.band,
  },
});
