import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CATALOGUE, measureKey} from '#domain/measures/catalogue.js';
import {SIDES} from '#domain/measures/schemas.js';
import {fold, hasEveryWord, searchWords} from '#domain/search.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  Button,
  Cell,
  Chips,
  Dialog,
  SearchField,
  Text,
} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';
import {measureName} from '../../../utils/followUpWords';
import OwnMeasureDialog from './OwnMeasureDialog';
import {useSettings} from './useSettings';
import {scaleWords} from './words';

const GROUPS = ['range', 'strength', 'mobility', 'score'];
const CHOICES_IN_VIEW = 10;

/** A name and its unit always travel together. Only a therapist's own measure carries its direction. */
const chosen = ({name, unit, better, side, group}, pickedSide = side) => ({
  name,
  unit,
  ...(pickedSide && {side: pickedSide}),
  ...(better && !GROUPS.includes(group) && {better}),
});

function Choice({measure, onPick}) {
  const {t} = useTranslation('followUps');
  const scale = scaleWords(measure, t);
  const cell = (title, side) => (
    <Cell
      key={title}
      title={title}
      label={`${measureName(chosen(measure, side))}, ${scale}`}
      onPress={() => onPick(chosen(measure, side))}
      style={styles.cell}
    />
  );
  return (
    <View style={[layout.wrap, styles.choice]}>
      <View style={styles.words}>
        <Text>{measureName(measure)}</Text>
        <Text variant="caption" tone="muted">
          {scale}
        </Text>
      </View>
      <View style={[layout.row, layout.tight]}>
        {measure.isSided
          ? SIDES.map((side) => cell(t(`measure.pick.${side}`), side))
          : cell(t('choose'))}
      </View>
    </View>
  );
}

/** Picks a measure and its side, from the catalogue, the therapist's own, or the `patients`. */
export default function MeasurePicker({patients = [], onPick, onClose}) {
  const {t} = useTranslation('followUps');
  const {measures: own} = useSettings();
  const measures = [
    ...patients.map((measure) => ({...measure, group: 'patient'})),
    ...own.map((measure) => ({...measure, group: 'own'})),
    ...CATALOGUE,
  ];
  const groups = [...new Set(measures.map(({group}) => group))];
  const [group, setGroup] = useState(groups[0]);
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const words = searchWords(search);
  const shown = measures.filter((measure) =>
    words.length > 0
      ? hasEveryWord(fold(measure.name), words)
      : measure.group === group,
  );

  const drawn = useDrawnCount(shown.length, CHOICES_IN_VIEW);

  function pick(measure) {
    onPick(measure);
    onClose();
  }

  if (isAdding) {
    return (
      <OwnMeasureDialog
        name={search.trim()}
        onAdd={pick}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <Dialog
      title={t('measure.pickTitle')}
      onClose={onClose}
      closeLabel={t('cancel')}
      footer={
        <Button
          variant="outline"
          icon="plus"
          title={t('measure.own.open')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <View style={layout.tight}>
        <SearchField
          label={t('measure.search')}
          value={search}
          onChangeText={setSearch}
        />
        {words.length === 0 && (
          <Chips
            label={t('measure.group')}
            options={groups.map((value) => ({
              value,
              label: t(`measure.groups.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        )}
        <View>
          {shown.slice(0, drawn).map((measure) => (
            <Choice
              key={[measure.group, measureKey(measure), measure.side].join()}
              measure={measure}
              onPick={pick}
            />
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {t(shown.length > 0 ? 'measure.unreviewed' : 'measure.noMatch')}
        </Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: {
    rowGap: 0,
    paddingVertical: space.hair,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  cell: {paddingHorizontal: space.inset},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: sizes.ring},
});
