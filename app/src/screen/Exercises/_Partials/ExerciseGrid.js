import chunk from 'lodash/chunk';
import {createContext, memo, useContext, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {List, Text} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import ExerciseCard from './ExerciseCard';
import {FIRST_CARDS} from './useFirstPictures';

const FIRST_ROWS = FIRST_CARDS / 2;
const keyOfRow = ([first]) => first.id;

// It goes past the list, so that a tick redraws its card and no other part.
const TickedIds = createContext([]);

function TickableCard(props) {
  const isTicked = useContext(TickedIds).includes(props.exercise.id);
  return <ExerciseCard {...props} isTicked={isTicked} />;
}

const CardRow = memo(({row, columns, ...card}) => (
  <View style={styles.row}>
    {row.map((exercise) => (
      <TickableCard key={exercise.id} exercise={exercise} {...card} />
    ))}
    {row.length < columns && <View style={layout.fill} />}
  </View>
));

const CardList = memo(({exercises, ...handlers}) => {
  const {t} = useTranslation('exercises');
  const columns = useIsCramped() ? 1 : 2;
  const rows = useMemo(() => chunk(exercises, columns), [exercises, columns]);
  return (
    <List
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={({item: row, index}) => (
        <CardRow
          isFirst={index < FIRST_ROWS}
          {...{row, columns}}
          {...handlers}
        />
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={3}
      // A row of pictures a frame keeps scrolling smooth on a slow phone.
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      header={
        <Text variant="caption" tone="muted" style={styles.notice}>
          {t('notReviewed')}
        </Text>
      }
      empty={{
        icon: 'magnify',
        title: t('picker.noneTitle'),
        message: t('picker.noneMessage'),
      }}
    />
  );
});

export default function ExerciseGrid({tickedIds, ...list}) {
  return (
    <TickedIds.Provider value={tickedIds}>
      <CardList {...list} />
    </TickedIds.Provider>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.md, paddingBottom: space.sm},
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
});
