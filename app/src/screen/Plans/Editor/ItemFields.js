import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {DOSE} from '#domain/plans/dose.js';
import {SIDES} from '#domain/plans/limits.js';
import {layout} from '../../../assets/styles';
import {
  ChipsField,
  SelectField,
  TextField,
  WeekdaysField,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useEditor} from './EditorContext';
import ExerciseSuggestions from './ExerciseSuggestions';
import {FieldRow, PlanField, RangeField} from './PlanField';
import VideoField from './VideoField';

const MODE_OPTIONS = DOSE.electro.mode.choices.map((mode) => ({
  value: mode,
  label: mode,
}));

function SharedFields({index}) {
  const {t} = useTranslation('plans');
  const sides = ['', ...SIDES].map((value) => ({
    value,
    label: t(`sides.${value || 'none'}`),
  }));
  return (
    <>
      <PlanField as={WeekdaysField} field="days" index={index} />
      <PlanField as={ChipsField} field="side" index={index} options={sides} />
      <PlanField
        as={TextField}
        field="instructions"
        index={index}
        multiline
        optional
      />
    </>
  );
}

export function ExerciseFields({id, index}) {
  const {t} = useTranslation('plans');
  return (
    <>
      <View style={layout.tight}>
        <PlanField as={TextField} field="name" index={index} />
        <ExerciseSuggestions index={index} />
      </View>
      <FieldRow>
        <RangeField field="sets" index={index} />
        <RangeField field="reps" index={index} />
        <RangeField field="holdSec" index={index} hint={t('editor.optional')} />
      </FieldRow>
      <SharedFields index={index} />
      <PlanField as={VideoField} field="videoUrl" index={index} itemId={id} />
    </>
  );
}

export function ElectroFields({index}) {
  const {form} = useEditor();
  const mode = useWatch({
    control: form.control,
    name: `items.${index}.mode`,
    exact: true,
  });
  return (
    <>
      <PlanField as={TextField} field="name" index={index} />
      <PlanField
        as={SelectField}
        field="mode"
        index={index}
        options={MODE_OPTIONS}
      />
      <FieldRow>
        <RangeField field="maxMa" index={index} decimal />
        <RangeField field="minutes" index={index} />
      </FieldRow>
      <FieldRow>
        <RangeField field="freqHz" index={index} />
        <RangeField field="pulseUs" index={index} />
      </FieldRow>
      {mode === 'NMES' && (
        <FieldRow>
          <RangeField field="onSec" index={index} optional />
          <RangeField field="offSec" index={index} optional />
        </FieldRow>
      )}
      <PlanField
        as={TextField}
        field="placement"
        index={index}
        multiline
        optional
      />
      <SharedFields index={index} />
    </>
  );
}
