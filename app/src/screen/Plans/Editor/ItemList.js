import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {MOST_ITEMS_A_PHASE as MOST_ITEMS} from '#domain/plans/limits.js';
import {weekAtAGlance} from '#domain/plans/week.js';
import {layout} from '../../../assets/styles';
import {Button, FieldError, Section, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import TemplateRow from '../_Partials/TemplateRow';
import WeekAtAGlance from '../_Partials/WeekAtAGlance';
import {useTemplates} from '../_Partials/useTemplates';
import {useEditor} from './EditorContext';
import ItemCard from './ItemCard';

const TEMPLATES_SHOWN = 3;
const FIRST_SCREENFUL = 5;

function TemplateStart({onChoose}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const templates = useTemplates();
  if (templates.length === 0) return null;
  const all = {
    title: t('templates.all'),
    onPress: () => navigation.navigate('PlanTemplates'),
  };
  return (
    <Section flush title={t('templates.start')} action={all}>
      {templates.slice(0, TEMPLATES_SHOWN).map((template) => (
        <TemplateRow key={template.id} {...{template, onChoose}} />
      ))}
    </Section>
  );
}

function LiveWeek() {
  const {control} = useEditor().form;
  const week = useWatch({control, name: 'items', compute: weekAtAGlance});
  return <WeekAtAGlance week={week} />;
}

function NoItemsError() {
  const {form, anchor} = useEditor();
  const {items} = useFormState({control: form.control, name: 'items'}).errors;
  const message = items?.message ?? items?.root?.message;
  if (!message) return null;
  return (
    <View ref={anchor('items')} collapsable={false}>
      <FieldError message={message} />
    </View>
  );
}

function AddButtons({isFull, onAdd}) {
  const {t} = useTranslation('plans');
  if (isFull) {
    return <Text tone="muted">{t('editor.full', {count: MOST_ITEMS})}</Text>;
  }
  return (
    <View style={layout.wrap}>
      {['exercise', 'electro'].map((type) => (
        <Button
          key={type}
          compact
          variant="outline"
          icon="plus"
          title={t(`types.${type}`)}
          label={t(`editor.add.${type}`)}
          onPress={() => onAdd(type)}
        />
      ))}
    </View>
  );
}

export default function ItemList({fields, openIds, actions}) {
  const {t} = useTranslation('plans');
  const [wantsReorder, setReorder] = useState(false);
  const isMovable = wantsReorder && openIds.length === 0 && fields.length > 1;
  // A tap is answered first, and the rest of a long plan is drawn behind it.
  const drawnCount = useDeferredValue(MOST_ITEMS, FIRST_SCREENFUL);
  const hasArrows = useDeferredValue(isMovable);
  const isFull = fields.length >= MOST_ITEMS;
  const reorder = {
    title: t(isMovable ? 'done' : 'editor.reorder'),
    onPress() {
      actions.closeAll();
      setReorder(!isMovable);
    },
  };
  function add(type) {
    setReorder(false);
    actions.add(type);
  }

  return (
    <>
      {fields.length === 0 && <TemplateStart onChoose={actions.addTemplate} />}
      <Section title={t('editor.items')} action={fields.length > 1 && reorder}>
        {fields.length > 0 && <LiveWeek />}
        {fields.length === 0 && <NoItemsError />}
        {fields.length > 0 && (
          <View style={layout.stack}>
            {fields.slice(0, drawnCount).map(({id, type}, index) => (
              <ItemCard
                key={id}
                {...{id, type, index, actions, isFull}}
                isMovable={hasArrows}
                isOpen={openIds.includes(id)}
                isLast={index === fields.length - 1}
              />
            ))}
          </View>
        )}
        <AddButtons isFull={isFull} onAdd={add} />
      </Section>
    </>
  );
}
