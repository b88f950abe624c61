import chunk from 'lodash/chunk';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {List} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import ExerciseCard from './ExerciseCard';

const FIRST_ROWS = 3;
const keyOfRow = ([first]) => first.id;

function ExerciseGrid({exercises, tickedIds, onToggle, onPreview, ...list}) {
  const columns = useIsCramped() ? 1 : 2;
  const rows = useMemo(() => chunk(exercises, columns), [exercises, columns]);
  const renderRow = ({item: row}) => (
    <View style={styles.row}>
      {row.map((exercise) => (
        <ExerciseCard
          key={exercise.id}
          isTicked={tickedIds.includes(exercise.id)}
          {...{exercise, onToggle, onPreview}}
        />
      ))}
      {row.length < columns && <View style={layout.fill} />}
    </View>
  );
  return (
    <List
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      initialNumToRender={FIRST_ROWS}
      // A row of pictures a frame keeps scrolling smooth on a slow phone.
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      {...list}
    />
  );
}

export default memo(ExerciseGrid);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
});
