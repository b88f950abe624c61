import {useWatch} from 'react-hook-form';
import {DOSE} from '#domain/plans/dose.js';
import {ChipsField, SelectField, TextField} from '../../../components';
import {useEditor} from './EditorContext';
import {FieldRow, PlanField, RangeField, widths} from './PlanField';

function DoseField({name, described}) {
  const {label, unit, range, isDecimal, choices, isRequired} = described;
  if (range) {
    return <RangeField {...{name, label, unit, range}} decimal={isDecimal} />;
  }
  if (!choices) {
    return <PlanField as={TextField} {...{name, label}} style={widths.whole} />;
  }
  return (
    <PlanField
      as={isRequired ? SelectField : ChipsField}
      {...{name, label}}
      options={choices.map((value) => ({value, label: value}))}
      style={widths.whole}
    />
  );
}

/** The common fields of an item's dose, or the folded ones, as the dose table describes them. */
export default function DoseFields({path, type, isFolded = false}) {
  const {form, isTemplate} = useEditor();
  const fields = useWatch({
    control: form.control,
    name: path,
    compute: (item) =>
      Object.entries(DOSE[type])
        .filter(([, field]) => Boolean(field.isFolded) === isFolded)
        .filter(([, field]) => !(isTemplate && field.isPersonal))
        .filter(([, field]) => field.appliesTo?.(item ?? {}) ?? true)
        .map(([name]) => name),
  });
  if (fields.length === 0) return null;
  return (
    <FieldRow>
      {fields.map((field) => (
        <DoseField
          key={field}
          name={`${path}.${field}`}
          described={DOSE[type][field]}
        />
      ))}
    </FieldRow>
  );
}
