import xor from 'lodash/xor';
import {useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import {searchShelf} from '#domain/exercises/shelf.js';
import {layout} from '../../assets/styles';
import {Button, Screen, useToast} from '../../components';
import {useStableCallback} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import ExerciseGrid from './_Partials/ExerciseGrid';
import Filters, {ALL} from './_Partials/Filters';
import Preview from './_Partials/Preview';
import useShelf from './_Partials/useShelf';
import {handBack} from './useExercisePicker';

export default function ExercisePicker({navigation, route}) {
  const {t} = useTranslation('exercises');
  const toast = useToast();
  const {room = Infinity, side, withSide} = route.params ?? {};
  const shelf = useShelf();
  const [typed, setTyped] = useState('');
  const [region, setRegion] = useState(ALL);
  const [tickedIds, setTickedIds] = useState([]);
  const [previewed, setPreviewed] = useState(null);
  // The field and the chips answer first, and the pictures follow.
  const search = useDeferredValue(
    useMemo(
      () => ({typed, region: region === ALL ? null : region}),
      [typed, region],
    ),
  );
  const exercises = useMemo(() => searchShelf(shelf, search), [shelf, search]);

  const toggle = useStableCallback((id) => {
    if (tickedIds.length >= room && !tickedIds.includes(id)) {
      toast(t('picker.full', {count: room}), {tone: 'danger'});
    } else {
      setTickedIds((ids) => xor(ids, [id]));
    }
  });

  const doseThem = (typedName) =>
    navigation.navigate('ExerciseDose', {
      ids: tickedIds,
      typedName,
      side,
      withSide,
    });

  function writeOwn() {
    if (tickedIds.length > 0) return doseThem(typed.trim());
    handBack([{type: 'exercise', name: typed.trim()}]);
    navigation.goBack();
  }

  const own = {
    title: t('picker.writeOwn'),
    onPress: writeOwn,
    disabled: tickedIds.length >= room,
  };
  return (
    <Screen
      scroll={false}
      title={t('picker.title')}
      pinned={
        <Filters
          {...{typed, region}}
          hasOwn={Boolean(shelf[0].isOwn)}
          onType={setTyped}
          onRegion={setRegion}
        />
      }
      footer={
        <View style={layout.row}>
          <Button variant="text" {...own} style={layout.shrink} />
          <Button
            title={
              tickedIds.length
                ? t('picker.nextWith', {count: tickedIds.length})
                : t('picker.next')
            }
            disabled={tickedIds.length === 0}
            onPress={() => doseThem()}
            style={layout.fill}
          />
        </View>
      }
    >
      <ExerciseGrid
        key={`${search.region} ${search.typed}`}
        {...{exercises, tickedIds}}
        onToggle={toggle}
        onPreview={setPreviewed}
      />
      {previewed && (
        <Preview
          exercise={previewed}
          isTicked={tickedIds.includes(previewed.id)}
          onToggle={toggle}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Screen>
  );
}
