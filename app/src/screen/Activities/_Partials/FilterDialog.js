import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FIELDS_OF_PRACTICE} from '#domain/fields.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  Chips,
  DateBox,
  Dialog,
  FieldFrame,
  SelectBox,
  Switch,
} from '../../../components';

const FORMATS = {any: null, online: true, inPerson: false};

export default function FilterDialog({filter, onApply, onClose}) {
  const {t} = useTranslation('activities');
  const [chosen, setChosen] = useState(filter);
  const choose = (changes) => setChosen({...chosen, ...changes});
  const {
    field = null,
    online = null,
    from = null,
    to = null,
    seatsFree,
  } = chosen;

  return (
    <Dialog
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <>
          <Button title={t('filter.apply')} onPress={() => onApply(chosen)} />
          <Button
            variant="text"
            title={t('filter.clear')}
            onPress={() => onApply({})}
          />
        </>
      }
    >
      <View style={layout.stack}>
        <SelectBox
          label={t('filter.field')}
          options={[
            {value: 'any', label: t('filter.any')},
            ...FIELDS_OF_PRACTICE.map((value) => ({
              value,
              label: t(`fields.${value}`),
            })),
          ]}
          value={field ?? 'any'}
          onChange={(value) => choose({field: value === 'any' ? null : value})}
        />
        <FieldFrame label={t('filter.format')}>
          <Chips
            label={t('filter.format')}
            options={Object.keys(FORMATS).map((value) => ({
              value,
              label: t(value === 'any' ? 'filter.any' : value),
            }))}
            value={Object.keys(FORMATS).find((key) => FORMATS[key] === online)}
            onChange={(value) => choose({online: FORMATS[value]})}
          />
        </FieldFrame>
        {/* A date that would leave the range backwards takes the other end along. */}
        <DateBox
          clearable
          label={t('filter.from')}
          value={from}
          onChange={(date) =>
            choose({from: date, to: date && to && to < date ? date : to})
          }
        />
        <DateBox
          clearable
          label={t('filter.to')}
          value={to}
          onChange={(date) =>
            choose({to: date, from: date && from && from > date ? date : from})
          }
        />
        <Switch
          label={t('filter.seatsFree')}
          value={seatsFree}
          onChange={(isOn) => choose({seatsFree: isOn || null})}
        />
      </View>
    </Dialog>
  );
}
