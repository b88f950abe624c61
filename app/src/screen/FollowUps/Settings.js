import isEmpty from 'lodash/isEmpty';
import {useController, useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {text} from '#domain/fields.js';
import {
  LONGEST_PHRASE,
  MOST_PHRASES,
  settingsFields,
} from '#domain/follow-ups/schemas.js';
import {settingsEdits} from '#domain/follow-ups/settings.js';
import {measureKey} from '#domain/measures/catalogue.js';
import {layout} from '../../assets/styles';
import {
  Button,
  IconButton,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useSchemaForm,
  WeekdaysField,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {scaleWords} from './_Partials/words';
import {useChangeSettings, useSettings} from './_Partials/useSettings';

// A blank phrase is dropped on saving, not refused.
const schema = settingsFields.extend({
  phrases: z.array(z.object({words: text(LONGEST_PHRASE)})),
});

const settingsOf = ({phrases, ...values}) => ({
  ...values,
  phrases: [...new Set(phrases.map(({words}) => words).filter(Boolean))],
});

function Phrases({control}) {
  const {t} = useTranslation('followUps');
  const {fields, append, remove} = useFieldArray({control, name: 'phrases'});
  return (
    <Section title={t('settings.phrases')}>
      <Text variant="caption" tone="muted">
        {t('settings.phrasesHint')}
      </Text>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          multiline
          short={!field.words.includes('\n')}
          control={control}
          name={`phrases.${index}.words`}
          aria-label={t('settings.phrase', {number: index + 1})}
          right={
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('settings.removePhrase', {number: index + 1})}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MOST_PHRASES && (
        <Button
          variant="outline"
          icon="plus"
          title={t('settings.addPhrase')}
          onPress={() => append({words: ''})}
        />
      )}
    </Section>
  );
}

function OwnMeasures({control}) {
  const {t} = useTranslation('followUps');
  const {value, onChange} = useController({control, name: 'measures'}).field;
  return (
    <Section flush title={t('settings.measures')}>
      {value.map((measure) => (
        <Row
          key={measureKey(measure)}
          title={measure.name}
          subtitle={scaleWords(measure, t)}
          right={
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('settings.removeMeasure', measure)}
              onPress={() => onChange(value.filter((each) => each !== measure))}
            />
          }
        />
      ))}
      <View style={layout.padded}>
        <Text variant="caption" tone="muted">
          {t('settings.measuresHint')}
        </Text>
      </View>
    </Section>
  );
}

export default function FollowUpSettings({navigation}) {
  const {t} = useTranslation('followUps');
  const {workDays, phrases, measures} = useSettings();
  const changeSettings = useChangeSettings();
  const form = useSchemaForm(schema, {
    workDays,
    measures,
    phrases: phrases.map((words) => ({words})),
  });
  const {control} = form;
  useLeaveGuard(form);

  async function save(values) {
    const start = settingsOf(form.formState.defaultValues);
    const changes = settingsEdits.changedFields(start, settingsOf(values));
    if (!isEmpty(changes)) await changeSettings(changes, start);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('settings.title')}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      <View style={layout.padded}>
        <WeekdaysField
          control={control}
          name="workDays"
          label={t('settings.workDays')}
          hint={t('settings.workDaysHint')}
        />
      </View>
      <Phrases control={control} />
      <OwnMeasures control={control} />
    </Screen>
  );
}
