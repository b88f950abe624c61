import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {
  FieldError,
  Icon,
  Section,
  Tappable,
  Text,
  TextField,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {fieldName} from '../../../utils/errorWords';
import {valueInWords} from './fieldWords';

function Version({title, words, isChosen, onPress}) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[layout.columns, styles.version, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isChosen ? 'info' : 'muted'}
      />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text>{words}</Text>
      </View>
    </Tappable>
  );
}

/** Both values of one field. Two texts can also be merged by hand. */
export default function VersionChoice({
  control,
  field,
  mine,
  theirs,
  canMerge,
}) {
  const {t} = useTranslation('offline');
  const {field: keep, fieldState} = useController({
    control,
    name: `${field}.keep`,
    rules: {required: t('conflict.required')},
  });
  const name = fieldName(field);
  const versions = {
    mine: valueInWords(field, mine),
    theirs: valueInWords(field, theirs),
    ...(canMerge && {merged: t('conflict.mergedHint')}),
  };
  return (
    <Section title={name}>
      <View role="radiogroup" aria-label={name} style={layout.stack}>
        {Object.entries(versions).map(([version, words]) => (
          <Version
            key={version}
            title={t(`conflict.${version}`)}
            words={words}
            isChosen={keep.value === version}
            onPress={() => keep.onChange(version)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      {keep.value === 'merged' && (
        <TextField
          multiline
          control={control}
          name={`${field}.merged`}
          label={t('conflict.mergedLabel', {field: name})}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  version: {
    padding: space.inset,
    borderWidth: sizes.rule,
    borderColor: colors.rule,
    borderRadius: radius.card,
  },
  chosen: {borderColor: colors.selected, backgroundColor: colors.blueTint},
});
