import {memo} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {sizes} from '../../../assets/styles';
import {DateField, TextField} from '../../../components';
import {FieldRow, PlanField, RangeField} from './PlanField';

function PlanHead() {
  return (
    <>
      <PlanField as={TextField} field="title" />
      <FieldRow>
        <PlanField as={DateField} field="startDate" style={styles.date} />
        <RangeField field="weeks" />
      </FieldRow>
    </>
  );
}

export default memo(PlanHead);

const styles = StyleSheet.create({
  date: {
    flexGrow: 2,
    // On iOS the calendar opens under its field, and needs the whole line.
    flexBasis: Platform.OS === 'ios' ? '100%' : sizes.ring + sizes.dateBlock,
  },
});
