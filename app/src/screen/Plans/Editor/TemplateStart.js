import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {SIDES} from '#domain/plans/limits.js';
import {needsSide, withSides} from '#domain/plans/sides.js';
import {Section, useActionSheet} from '../../../components';
import {useStableCallback} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import TemplateRow from '../_Partials/TemplateRow';
import {useTemplate, useTemplates} from '../_Partials/useTemplates';

const TEMPLATES_SHOWN = 3;

/**
 * Gives a function that asks once for the side, where a template needs one, and then
 * calls `add`. It does the same for the template that the list of all came back with.
 */
export function useTemplateChoice(chosenId, add) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const showActions = useActionSheet();
  const choose = useStableCallback((template) => {
    if (!template.items.some(needsSide)) return add(template);
    showActions({
      title: t('templates.whichSide'),
      actions: SIDES.map((side) => ({
        title: t(`sides.${side}`),
        onPress: () =>
          add({...template, items: withSides(template.items, side)}),
      })),
    });
  });

  const chosen = useTemplate(chosenId);
  useEffect(() => {
    if (!chosen) return;
    navigation.setParams({templateId: undefined});
    choose(chosen);
  }, [chosen, navigation, choose]);
  return choose;
}

export default function TemplateStart({onChoose}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const templates = useTemplates();
  if (templates.length === 0) return null;
  const all = {
    title: t('templates.all'),
    onPress: () => navigation.navigate('PlanTemplates', {isChoosing: true}),
  };
  return (
    <Section flush title={t('templates.start')} action={all}>
      {templates.slice(0, TEMPLATES_SHOWN).map((template) => (
        <TemplateRow key={template.id} {...{template, onChoose}} />
      ))}
    </Section>
  );
}
