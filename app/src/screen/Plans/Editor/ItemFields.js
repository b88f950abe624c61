import {useState} from 'react';
import {get, useFormState, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {exerciseById} from '#domain/exercises/lookup.js';
import {DOSE} from '#domain/plans/dose.js';
import {SIDES, TEMPLATE_SIDES} from '#domain/plans/limits.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  Chips,
  ChipsField,
  FieldFrame,
  Text,
  TextField,
  WeekdaysField,
  asField,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import ElectrodeField from '../../Exercises/ElectrodeField';
import DoseFields from './DoseFields';
import {useEditor} from './EditorContext';
import ItemVideoField from './ItemVideoField';
import {PlanField} from './PlanField';

const FOLDED = {
  exercise: ['instructions', 'videoUrl'],
  electro: ['instructions'],
};

const PhasesField = asField(({count, value, onChange, label, error}) => {
  const {t} = useTranslation('plans');
  const all = [...Array(count).keys()];
  return (
    <FieldFrame {...{label, error}}>
      <Chips
        multiple
        label={label}
        options={all.map((index) => ({
          value: index,
          label: t('phases.numbered', {number: index + 1}),
        }))}
        value={value ?? all}
        onChange={onChange}
      />
    </FieldFrame>
  );
});

/** A renamed exercise keeps its picture, which may no longer be the right one. */
function PictureNote({path}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  const pictured = useWatch({
    control: form.control,
    name: path,
    compute(item) {
      const name = exerciseById(item?.exerciseId)?.name;
      return name && name !== item.name?.trim() ? name : null;
    },
  });
  if (!pictured) return null;
  return (
    <View>
      <Text variant="caption" tone="warning">
        {t('editor.pictureShows', {name: pictured})}
      </Text>
      <RemovePicture path={path} />
    </View>
  );
}

function RemovePicture({path}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  function remove() {
    for (const field of ['exerciseId', 'photoUrl']) {
      form.setValue(`${path}.${field}`, '', {shouldDirty: true});
    }
  }
  return (
    <Button
      compact
      variant="text"
      title={t('editor.removePicture')}
      onPress={remove}
      style={layout.start}
    />
  );
}

function OwnPhoto({path}) {
  const {form} = useEditor();
  const url = useWatch({control: form.control, name: `${path}.photoUrl`});
  return url ? <RemovePicture path={path} /> : null;
}

/** The rarer fields. They unfold by themselves to show an error. */
function MoreFields({id, path, type}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  const fields = [
    ...Object.keys(DOSE[type]).filter((field) => DOSE[type][field].isFolded),
    ...FOLDED[type],
  ];
  const {errors} = useFormState({control: form.control, name: path});
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && fields.some((field) => get(errors, `${path}.${field}`))) {
    setUnfolded(true);
  }
  if (!isUnfolded) {
    return (
      <Button
        compact
        variant="text"
        icon="chevron-down"
        title={t(`editor.more.${type}`)}
        onPress={() => setUnfolded(true)}
        style={layout.start}
      />
    );
  }
  return (
    <>
      <DoseFields isFolded {...{path, type}} />
      <PlanField
        as={TextField}
        name={`${path}.instructions`}
        multiline
        optional
      />
      {type === 'exercise' && (
        <>
          <ItemVideoField path={path} itemId={id} />
          <OwnPhoto path={path} />
        </>
      )}
    </>
  );
}

function Electrodes({path}) {
  const {t} = useTranslation('plans');
  const {isTemplate} = useEditor();
  return (
    <>
      <PlanField as={ElectrodeField} name={`${path}.electrodes`} />
      {isTemplate && (
        <Text variant="caption" tone="muted">
          {t('templates.electrodes')}
        </Text>
      )}
      <PlanField
        as={TextField}
        name={`${path}.placement`}
        optional
        multiline
        short
      />
    </>
  );
}

export default function ItemFields({id, index, type, phaseCount}) {
  const {t} = useTranslation('plans');
  const {isTemplate} = useEditor();
  const path = `items.${index}`;
  const sides = ['', ...(isTemplate ? [...TEMPLATE_SIDES, 'both'] : SIDES)];
  return (
    <>
      <PlanField as={TextField} name={`${path}.name`} />
      {type === 'exercise' && <PictureNote path={path} />}
      <DoseFields {...{path, type}} />
      <PlanField as={WeekdaysField} name={`${path}.days`} />
      <PlanField
        as={ChipsField}
        name={`${path}.side`}
        options={sides.map((value) => ({
          value,
          label: t(`sides.${value || 'none'}`),
        }))}
      />
      {phaseCount > 1 && (
        <PlanField
          as={PhasesField}
          name={`${path}.phases`}
          count={phaseCount}
        />
      )}
      {type === 'electro' && <Electrodes path={path} />}
      <MoreFields {...{id, path, type}} />
    </>
  );
}
