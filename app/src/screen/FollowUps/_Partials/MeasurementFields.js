import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Chip, TextField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';
import {amountWords} from './words';

export default function MeasurementFields({form, series}) {
  const {t} = useTranslation('followUps');
  const {control} = form;
  const typedName = useWatch({control, name: 'measurement.name'});
  const current = series.find(({name}) => name === typedName);
  const last = current?.points.at(-1);
  const suggestions =
    series.length > 0 ? series : t('measurement.common', {returnObjects: true});

  function pick({name, unit}) {
    form.setValue('measurement.name', name, {shouldDirty: true});
    form.setValue('measurement.unit', unit, {shouldDirty: true});
    form.setFocus('measurement.value');
  }

  return (
    <View style={layout.stack}>
      <TextField
        optional
        control={control}
        name="measurement.name"
        label={t('measurement.name')}
      />
      {(!typedName || series.length > 1) && (
        <View style={[layout.wrap, styles.suggestions]}>
          {suggestions.map((each) => (
            <Chip
              key={each.name + each.unit}
              title={each.name}
              onPress={() => pick(each)}
            />
          ))}
        </View>
      )}
      <View style={layout.columns}>
        <TextField
          control={control}
          name="measurement.value"
          label={t('measurement.value')}
          // The decimal pad has no minus, which a lack of extension needs.
          keyboardType="numbers-and-punctuation"
          hint={
            last &&
            t('measurement.last', {
              amount: amountWords({...current, ...last}),
              date: formatShortDate(last.date),
            })
          }
          style={layout.fill}
        />
        <TextField
          control={control}
          name="measurement.unit"
          label={t('measurement.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {rowGap: 0, columnGap: space.xs},
});
