import uniqBy from 'lodash/uniqBy';
import {View} from 'react-native';
import {oneOf, optional} from '#domain/fields.js';
import {MOST_OWN_MEASURES} from '#domain/follow-ups/schemas.js';
import {GRADE_UNIT, measureKey} from '#domain/measures/catalogue.js';
import {ownMeasureSchema, SIDES} from '#domain/measures/schemas.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  Chip,
  ChipsField,
  Dialog,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useChangeSettings, useSettings} from './useSettings';

const USUAL_UNITS = ['°', GRADE_UNIT, 'cm', 'kg', 's'];
const NEITHER = '';

const schema = ownMeasureSchema.extend({side: optional(oneOf(SIDES))});

/** A measure that the catalogue lacks. It is kept for the therapist's other patients. */
export default function OwnMeasureDialog({name, onAdd, onClose}) {
  const {t} = useTranslation('followUps');
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const form = useSchemaForm(schema, {
    name,
    unit: '',
    better: NEITHER,
    side: NEITHER,
  });
  const {control} = form;
  const optionsOf = (values, list) =>
    [...values, NEITHER].map((value) => ({
      value,
      label: t(`measure.${list}.${value || 'neither'}`),
    }));

  async function add({side, ...measure}) {
    const kept = {...measure, isSided: Boolean(side)};
    const measures = uniqBy([kept, ...settings.measures], measureKey);
    if (measures.length <= MOST_OWN_MEASURES)
      await changeSettings({measures}, settings);
    onAdd({...measure, ...(side && {side})});
  }

  return (
    <Dialog
      title={t('measure.own.open')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('measure.own.add')}
            onSubmit={add}
          />
          <Button variant="text" title={t('back')} onPress={onClose} />
        </>
      }
    >
      <TextField control={control} name="name" label={t('measure.own.name')} />
      <View style={layout.tight}>
        <TextField
          optional
          control={control}
          name="unit"
          label={t('measure.own.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <View style={[layout.wrap, layout.tight]}>
          {USUAL_UNITS.map((unit) => (
            <Chip
              key={unit}
              title={
                {
                  '°': t('measure.units.degrees'),
                  [GRADE_UNIT]: t('measure.grade'),
                }[unit] ?? unit
              }
              onPress={() => form.setValue('unit', unit)}
            />
          ))}
        </View>
      </View>
      <ChipsField
        control={control}
        name="better"
        label={t('measure.own.better')}
        options={optionsOf(['higher', 'lower'], 'own')}
      />
      <ChipsField
        control={control}
        name="side"
        label={t('measure.own.side')}
        options={optionsOf(SIDES, 'pick')}
      />
    </Dialog>
  );
}
