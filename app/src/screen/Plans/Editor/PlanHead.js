import {memo} from 'react';
import {Platform} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, DateField, TextField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {FieldRow, PlanField, WeeksField, widths} from './PlanField';

// On iOS the calendar opens under its field, and needs the whole line.
const DATE_WIDTH = Platform.OS === 'ios' ? widths.whole : widths.twoThirds;

function PlanHead({hasDate, hasPhases, titleLabel}) {
  return (
    <FieldRow>
      <PlanField
        as={TextField}
        name="title"
        label={titleLabel}
        style={hasDate ? widths.whole : widths.twoThirds}
      />
      {hasDate && (
        <PlanField as={DateField} name="startDate" style={DATE_WIDTH} />
      )}
      {!hasPhases && <WeeksField name="weeks" />}
    </FieldRow>
  );
}

export default memo(PlanHead);

export function SplitIntoPhases({onPress}) {
  const {t} = useTranslation('plans');
  return (
    <Button
      compact
      variant="text"
      icon="stairs-up"
      title={t('phases.start')}
      onPress={onPress}
      style={layout.start}
    />
  );
}
