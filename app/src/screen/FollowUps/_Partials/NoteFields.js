import {memo, useDeferredValue} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {CHANNELS} from '#domain/follow-ups/schemas.js';
import {layout} from '../../../assets/styles';
import {
  DateField,
  PainField,
  SelectField,
  Text,
  TextField,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import MeasurementFields from './MeasurementFields';
import NoAnswerToggle from './NoAnswerToggle';

function NoteFields({form, today, series, isNew, children}) {
  const {t} = useTranslation('followUps');
  const {control} = form;
  const isReached = useWatch({control, name: 'outcome'}) === 'reached';
  // The fields below the fold are drawn a moment later, so that the form opens at once.
  const hasOpened = useDeferredValue(true, false);

  const findings = t('fields.findings');

  return (
    <>
      <View>
        <View style={[layout.spread, styles.findings]}>
          <Text variant="label" style={layout.shrink}>
            {isReached ? findings : t('optional', {label: findings})}
          </Text>
          <NoAnswerToggle form={form} today={today} offersRetry={isNew} />
        </View>
        <TextField
          multiline
          autoFocus={isNew}
          control={control}
          name="findings"
          aria-label={findings}
        />
      </View>
      {children}
      <SelectField
        control={control}
        name="channel"
        label={t('fields.channel')}
        options={CHANNELS.map((value) => ({
          value,
          label: t(`channels.${value}`),
        }))}
      />
      <DateField
        control={control}
        name="date"
        label={t('fields.date')}
        max={today}
      />
      {isReached && hasOpened && (
        <>
          <PainField
            optional
            control={control}
            name="painScore"
            label={t('fields.painScore')}
          />
          <MeasurementFields form={form} series={series} />
        </>
      )}
    </>
  );
}

export default memo(NoteFields);

const styles = StyleSheet.create({findings: {flexWrap: 'wrap', rowGap: 0}});
