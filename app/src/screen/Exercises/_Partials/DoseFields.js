import {StyleSheet, View} from 'react-native';
import {DOSE} from '#domain/plans/dose.js';
import {layout, sizes} from '../../../assets/styles';
import {NumberField} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';

export default function DoseFields({control, fields}) {
  const {t} = useTranslation('exercises');
  const isCramped = useIsCramped();
  return (
    <View style={[layout.wrap, styles.fields]}>
      {fields.map((field) => (
        <NumberField
          key={field}
          control={control}
          name={field}
          label={t(`dose.${field}`)}
          unit={DOSE.exercise[field].unit}
          style={isCramped ? styles.whole : styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  whole: {width: '100%'},
  field: {flexGrow: 1, flexBasis: sizes.thumbnail},
});
