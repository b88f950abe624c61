import {StyleSheet, View} from 'react-native';
import {WEEKS} from '#domain/plans/limits.js';
import {sizes, space} from '../../../assets/styles';
import {NumberField} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {useEditor} from './EditorContext';

/** The field at the path `name`, drawn by the kit's field `as`. */
export function PlanField({as: Field, name, label, ...props}) {
  const {t} = useTranslation('plans');
  const {form} = useEditor();
  return (
    <Field
      control={form.control}
      name={name}
      label={label ?? t(`labels.${name.split('.').pop()}`)}
      {...props}
    />
  );
}

/** A number with its allowed range under it. */
export function RangeField({range: [least, most], ...props}) {
  const {t} = useTranslation('plans');
  const isCramped = useIsCramped();
  return (
    <PlanField
      as={NumberField}
      hint={t('editor.range', {least, most})}
      style={isCramped ? widths.whole : widths.third}
      {...props}
    />
  );
}

export const WeeksField = (props) => <RangeField range={WEEKS} {...props} />;

export const FieldRow = ({children}) => (
  <View style={styles.row}>{children}</View>
);

export const widths = StyleSheet.create({
  whole: {width: '100%'},
  twoThirds: {flexGrow: 2, flexBasis: sizes.ring + sizes.dateBlock},
  third: {flexGrow: 1, flexBasis: sizes.thumbnail},
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.inset,
  },
});
