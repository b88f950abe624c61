import {Platform, StyleSheet} from 'react-native';
import {sizes} from '../../../assets/styles';
import {DateField, TextField} from '../../../components';
import {FieldRow, PlanField, RangeField} from './PlanField';

export default function PlanHead() {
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

const styles = StyleSheet.create({
  date: {
    flexGrow: 2,
    // On iOS the calendar opens under its field, and needs the whole line.
    flexBasis: Platform.OS === 'ios' ? '100%' : sizes.ring + sizes.dateBlock,
  },
});
