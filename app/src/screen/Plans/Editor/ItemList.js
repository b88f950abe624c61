import {memo, useDeferredValue, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {exerciseById} from '#domain/exercises/lookup.js';
import {isInPhase, itemsOfPhase} from '#domain/plans/phases.js';
import {treatedSideOf} from '#domain/plans/sides.js';
import {weekAtAGlance} from '#domain/plans/week.js';
import {layout, radius, space, tints} from '../../../assets/styles';
import {
  BelowTheFold,
  Button,
  FieldError,
  Section,
  Text,
} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';
import {fullText, nameOf} from '../../../utils/planWords';
import useExercisePicker from '../../Exercises/useExercisePicker';
import WeekAtAGlance from '../_Partials/WeekAtAGlance';
import {useEditor} from './EditorContext';
import ItemCard from './ItemCard';

const FIRST_SCREENFUL = 4;

const LiveWeek = memo(({phase}) => {
  const {control} = useEditor().form;
  const week = useWatch({
    control,
    name: 'items',
    compute: (items) => weekAtAGlance(itemsOfPhase(items, phase)),
  });
  return <WeekAtAGlance week={week} />;
});

function ListError() {
  const {control} = useEditor().form;
  const {items} = useFormState({control, name: 'items'}).errors;
  return <FieldError message={items?.message ?? items?.root?.message} />;
}

/** In the list and not in a toast, so that it cannot be tapped once the draft has moved on. */
function Removed({removed, onUndo}) {
  const {t} = useTranslation('plans');
  return (
    <View role="status" style={[layout.row, tints.default, styles.removed]}>
      <Text variant="caption" style={layout.fill}>
        {t('editor.removed', {name: nameOf(removed.item)})}
      </Text>
      <Button
        compact
        variant="text"
        title={t('editor.undo')}
        onPress={() => onUndo(removed)}
      />
    </View>
  );
}

const forTreatedSide = (item) =>
  exerciseById(item.exerciseId)?.isSided ? {...item, side: 'treated'} : item;

const AddButtons = memo(({actions}) => {
  const {t} = useTranslation('plans');
  const {form, isTemplate} = useEditor();
  const pickExercises = useExercisePicker();
  const adding = {
    exercise: () =>
      pickExercises(
        {
          room: actions.room(),
          side: treatedSideOf(form.getValues('items')),
          withSide: !isTemplate,
        },
        (items) => actions.add(isTemplate ? items.map(forTreatedSide) : items),
      ),
    electro: () => actions.add([{type: 'electro', name: t('types.electro')}]),
  };
  return (
    <View style={layout.wrap}>
      {Object.entries(adding).map(([type, add]) => (
        <Button
          key={type}
          compact
          variant="outline"
          icon="plus"
          title={t(`types.${type}`)}
          label={t(`editor.add.${type}`)}
          onPress={add}
        />
      ))}
    </View>
  );
});

/** The items of the chosen phase, any that has no phase, and any that is open for an error. */
function useShownItems({items, phase, openIds}) {
  const {control} = useEditor().form;
  const placings = useWatch({
    control,
    name: 'items',
    compute: (all) => Object.fromEntries(all.map((it) => [it.id, it.phases])),
  });
  return items
    .map(({id, type, phases}, index) => ({
      id,
      type,
      index,
      phases: id in placings ? placings[id] : phases,
    }))
    .filter(
      (item) =>
        isInPhase(item, phase) ||
        item.phases.length === 0 ||
        openIds.includes(item.id),
    );
}

/** Give it the phase as its key, so that each phase is drawn from the top. */
function ItemList(content) {
  const {phases, phase, openIds, removed, actions} = content;
  const {t} = useTranslation('plans');
  const shown = useShownItems(content);
  const [wantsReorder, setReorder] = useState(false);
  const isMovable = wantsReorder && openIds.length === 0 && shown.length > 1;
  const drawnCount = Math.max(
    useDrawnCount(shown.length, FIRST_SCREENFUL),
    shown.findLastIndex(({id}) => openIds.includes(id)) + 1,
  );
  const isWhole = drawnCount >= shown.length;
  const hasArrows = useDeferredValue(isMovable);
  const isFull = actions.room() <= 0;
  const reorder = {
    title: t(isMovable ? 'done' : 'editor.reorder'),
    onPress() {
      actions.showPhase(phase);
      setReorder(!isMovable);
    },
  };

  const rows = shown
    .slice(0, drawnCount)
    .map(({id, type, index}, place) => (
      <ItemCard
        key={id}
        {...{id, type, index, phase, actions, isFull}}
        phaseCount={phases.length}
        isMovable={hasArrows}
        isOpen={openIds.includes(id)}
        isFirst={place === 0}
        isLast={place === shown.length - 1}
      />
    ));
  if (removed) {
    rows.splice(
      shown.filter(({index}) => index < removed.index).length,
      0,
      <Removed key="removed" removed={removed} onUndo={actions.bringBack} />,
    );
  }

  const title =
    phases.length > 0
      ? t('editor.itemsOfPhase', {number: phase + 1})
      : t('editor.items');
  return (
    <Section title={title} action={shown.length > 1 && reorder}>
      <ListError />
      {rows.length > 0 && <View style={layout.stack}>{rows}</View>}
      {isWhole && isFull && <Text tone="muted">{fullText()}</Text>}
      {isWhole && !isFull && <AddButtons actions={actions} />}
      {isWhole && shown.length > 0 && (
        <BelowTheFold>
          <LiveWeek phase={phase} />
        </BelowTheFold>
      )}
    </Section>
  );
}

export default memo(ItemList);

const styles = StyleSheet.create({
  removed: {paddingLeft: space.inset, borderRadius: radius.card},
});
