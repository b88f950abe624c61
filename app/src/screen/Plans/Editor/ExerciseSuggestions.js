import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {exerciseList, matchingExercises} from '#domain/plans/exercises.js';
import {fold} from '#domain/search.js';
import {layout, space} from '../../../assets/styles';
import {Chip} from '../../../components';
import {useAccount, useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useEditor} from './EditorContext';
import {asText} from './values';

const MOST_SUGGESTIONS = 5;
const DOSE = ['sets', 'reps', 'holdSec'];
const EXTRAS = ['instructions', 'videoUrl'];

/**
 * Offers names while one is typed. The last instructions and video may have been
 * made for another patient, so they come only when asked for.
 */
export default function ExerciseSuggestions({index}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  const used = useRecords('exercise');
  const {specialties} = useAccount();
  const list = useMemo(
    () => exerciseList(used, specialties ?? []),
    [used, specialties],
  );
  const pathOf = (field) => `items.${index}.${field}`;
  const [name, ...extras] = useWatch({
    control: form.control,
    name: ['name', ...EXTRAS].map(pathOf),
    exact: true,
  });

  function fillIn(exercise, fields) {
    for (const field of fields) {
      const isTyped = field !== 'name' && form.getValues(pathOf(field));
      if (isTyped || exercise[field] == null) continue;
      form.setValue(pathOf(field), asText(exercise[field]), {
        shouldDirty: true,
        shouldValidate: form.getFieldState(pathOf(field)).invalid,
      });
    }
  }

  const typed = fold(name ?? '');
  const known = list.find(({foldedName}) => foldedName === typed);
  const offers = known
    ? []
    : matchingExercises(list, typed)
        .slice(0, MOST_SUGGESTIONS)
        .map((exercise) => ({
          title: exercise.name,
          icon: exercise.uses ? 'history' : undefined,
          onPress: () => fillIn(exercise, ['name', ...DOSE]),
        }));
  if (EXTRAS.some((field) => known?.[field]) && !extras.some(Boolean)) {
    offers.push({
      title: t('editor.reuse'),
      icon: 'history',
      onPress: () => fillIn(known, EXTRAS),
    });
  }
  if (offers.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('editor.suggestions')}
      style={[layout.wrap, styles.chips]}
    >
      {offers.map((offer) => (
        <Chip key={offer.title} {...offer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({chips: {rowGap: 0, columnGap: space.xs}});
