import {zodResolver} from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
  GOAL_FIELDS,
  goalEdits,
  newGoalSchema,
  readTarget,
} from '#domain/goals/schemas.js';
import {seriesKey} from '#domain/measures/catalogue.js';
import {amountWords} from '#domain/measures/values.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  DateField,
  IconButton,
  PatientStrip,
  Screen,
  SubmitButton,
  Text,
  TextField,
} from '../../../components';
import {useDraftForm, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {dotted, measureName} from '../../../utils/followUpWords';
import withCase from '../../PatientProfile/withCase';
import MeasurePicker from '../_Partials/MeasurePicker';
import {keypadFor, nearDate, signWords} from '../_Partials/words';
import useOutcomes from './useOutcomes';

const BLANK = {text: '', measure: null, target: null, date: null};

const resolver = zodResolver(
  newGoalSchema.transform((goal, context) => {
    const {target, problems = {}} = readTarget(goal);
    for (const [field, message] of Object.entries(problems)) {
      context.addIssue({code: 'custom', path: [field], message});
    }
    return {...goal, target};
  }),
);

function Aim({form, outcomes}) {
  const {t} = useTranslation('followUps');
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const measure = useWatch({control: form.control, name: 'measure'});
  const last =
    measure && outcomes.find(({key}) => key === seriesKey(measure))?.latest;

  // A target means nothing in another measure's unit.
  function setMeasure(chosen) {
    form.setValue('measure', chosen, {shouldDirty: true});
    form.setValue('target', null, {shouldDirty: true});
  }

  return (
    <View style={layout.tight}>
      {measure ? (
        <>
          <View style={layout.spread}>
            <Text variant="strong" style={layout.shrink}>
              {measureName(measure)}
            </Text>
            <IconButton
              icon="close"
              tone="muted"
              label={t('goal.removeMeasure')}
              onPress={() => setMeasure(null)}
            />
          </View>
          <TextField
            optional
            {...keypadFor(measure)}
            control={form.control}
            name="target"
            label={t('goal.target')}
            unit={measure.unit}
            hint={dotted([
              last &&
                t('measure.last', {
                  amount: amountWords({...measure, ...last}),
                  date: nearDate(last.date, today),
                }),
              signWords(measure, t),
            ])}
          />
        </>
      ) : (
        <Button
          variant="outline"
          icon="ruler"
          title={t('goal.addMeasure')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <MeasurePicker
          patients={outcomes}
          onPick={setMeasure}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

function Form({navigation, patient, goal, outcomes}) {
  const {t} = useTranslation('followUps');
  const edits = useFollowUpEdits();
  const {form, clearDraft} = useDraftForm(`goal ${goal?.id ?? patient.id}`, {
    resolver,
    defaultValues: goal ? pick(goal, GOAL_FIELDS) : BLANK,
  });
  const {control} = form;

  async function save(values) {
    const start = form.formState.defaultValues;
    const changes = goalEdits.changedFields(start, values);
    if (!goal) await edits.setGoal(patient, values);
    else if (!isEmpty(changes))
      await edits.changeGoal(patient, goal, changes, start);
    clearDraft();
    navigation.goBack();
  }

  return (
    <Screen
      padded
      title={t(goal ? 'goal.edit' : 'goal.new')}
      pinned={<PatientStrip patient={patient} />}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      <TextField
        multiline
        short
        autoFocus={!goal}
        control={control}
        name="text"
        label={t('goal.text')}
        hint={t('goal.textHint')}
      />
      <Aim form={form} outcomes={outcomes} />
      <DateField
        optional
        control={control}
        name="date"
        label={t('goal.date')}
      />
    </Screen>
  );
}

function GoalForm({navigation, route, patient}) {
  const {t} = useTranslation('followUps');
  const {outcomes, goals, isRead} = useOutcomes(patient.id);
  if (!isRead) return <Screen loading title={t('goal.title')} />;
  const goal = goals.find(({id}) => id === route.params.goalId);
  return <Form {...{navigation, patient, goal, outcomes}} />;
}

export default withCase(GoalForm);
