import {View} from 'react-native';
import {activityFilter} from '#domain/activities/schema.js';
import {FIELDS_OF_PRACTICE} from '#domain/fields.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  ChipsField,
  DateField,
  Dialog,
  SelectField,
  SubmitButton,
  SwitchField,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

// The form holds what a query string would, so that the route's own schema reads it.
const asTyped = ({field, online, from, to, seatsFree}) => ({
  field: field ?? '',
  online: String(online ?? ''),
  from: from ?? null,
  to: to ?? null,
  seatsFree: Boolean(seatsFree),
});

export default function FilterDialog({filter, onApply, onClose}) {
  const {t} = useTranslation('activities');
  const form = useSchemaForm(activityFilter, asTyped(filter));
  const {control} = form;
  const apply = (chosen) =>
    onApply({...chosen, seatsFree: chosen.seatsFree || null});

  return (
    <Dialog
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            title={t('filter.apply')}
            onSubmit={apply}
          />
          <Button
            variant="text"
            title={t('filter.clear')}
            onPress={() => onApply({})}
          />
        </>
      }
    >
      <View style={layout.stack}>
        <SelectField
          control={control}
          name="field"
          label={t('filter.field')}
          options={[
            {value: '', label: t('filter.any')},
            ...FIELDS_OF_PRACTICE.map((value) => ({
              value,
              label: t(`fields.${value}`),
            })),
          ]}
        />
        <ChipsField
          control={control}
          name="online"
          label={t('filter.format')}
          options={[
            {value: '', label: t('filter.any')},
            {value: 'true', label: t('online')},
            {value: 'false', label: t('inPerson')},
          ]}
        />
        <DateField
          clearable
          control={control}
          name="from"
          label={t('filter.from')}
        />
        <DateField
          clearable
          control={control}
          name="to"
          label={t('filter.to')}
        />
        <SwitchField
          control={control}
          name="seatsFree"
          label={t('filter.seatsFree')}
        />
      </View>
    </Dialog>
  );
}
