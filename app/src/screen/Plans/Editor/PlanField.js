import {StyleSheet, View} from 'react-native';
import {DOSE} from '#domain/plans/dose.js';
import {WEEKS} from '#domain/plans/limits.js';
import {sizes, space} from '../../../assets/styles';
import {NumberField} from '../../../components';
import useIsCramped from '../../../hook/useIsCramped';
import {useTranslation} from '../../../hook/useTranslation';
import {unitOf} from '../../../utils/planWords';
import {useEditor} from './EditorContext';

/** A field of the plan, or of the item at `index`, drawn by the kit's field `as`. */
export function PlanField({as: Field, field, index, style, ...props}) {
  const {t} = useTranslation('plans');
  const {form, anchor} = useEditor();
  const name = index === undefined ? field : `items.${index}.${field}`;
  return (
    <View ref={anchor(name)} collapsable={false} style={style}>
      <Field
        control={form.control}
        name={name}
        label={t(`labels.${field}`)}
        {...props}
      />
    </View>
  );
}

/** A number with its unit, and its allowed range under it. */
export function RangeField({field, ...props}) {
  const {t} = useTranslation('plans');
  const [least, most] =
    (DOSE.electro[field] ?? DOSE.exercise[field])?.range ?? WEEKS;
  const isCramped = useIsCramped();
  return (
    <PlanField
      as={NumberField}
      field={field}
      unit={unitOf(field)}
      hint={t('editor.range', {least, most})}
      style={isCramped ? styles.whole : styles.half}
      {...props}
    />
  );
}

export const FieldRow = ({children}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.inset,
  },
  whole: {width: '100%'},
  half: {flexGrow: 1, flexBasis: sizes.dateBlock},
});
