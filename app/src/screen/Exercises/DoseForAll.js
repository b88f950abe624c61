import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {doseForAll} from '#domain/exercises/schemas.js';
import {
  doseFieldsOf,
  prescribe,
  typedExercise,
} from '#domain/exercises/shelf.js';
import {EVERY_DAY, SIDES} from '#domain/plans/limits.js';
import {layout} from '../../assets/styles';
import {
  ChipsField,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  WeekdaysField,
  useSchemaForm,
} from '../../components';
import Figure from '../../components/Figure';
import {useTranslation} from '../../hook/useTranslation';
import {doseOf, joined, valueOf} from '../../utils/planWords';
import DoseFields from './_Partials/DoseFields';
import useShelf from './_Partials/useShelf';
import {handBack} from './useExercisePicker';

const BLANK = {sets: '', reps: '', holdSec: '', minutes: '', timesPerDay: '1'};

function Outcome({control, exercises}) {
  const {t} = useTranslation('exercises');
  const values = useWatch({control});
  const dose = doseForAll.safeParse(values).data ?? {side: values.side};
  return exercises.map((exercise) => {
    const item = prescribe(exercise, dose);
    return (
      <Row
        key={exercise.id}
        left={<Figure item={item} />}
        title={item.name || t('forAll.unnamed')}
        subtitle={joined([doseOf(item), valueOf(item, 'side')])}
      />
    );
  });
}

export default function DoseForAll({navigation, route}) {
  const {t} = useTranslation('exercises');
  const {ids = [], typedName, side = null, withSide = true} = route.params;
  const shelf = useShelf();
  const exercises = ids.flatMap((id) => shelf.filter((each) => each.id === id));
  if (typedName !== undefined) exercises.push(typedExercise(typedName));
  const form = useSchemaForm(doseForAll, {...BLANK, side, days: EVERY_DAY});
  const {control} = form;

  function add(dose) {
    handBack(exercises.map((exercise) => prescribe(exercise, dose)));
    navigation.pop(2);
  }

  return (
    <Screen
      title={t('forAll.title', {count: exercises.length})}
      footer={
        <SubmitButton
          form={form}
          title={t('forAll.add', {count: exercises.length})}
          onSubmit={add}
        />
      }
    >
      <View style={[layout.padded, layout.loose]}>
        {withSide && exercises.some(({isSided}) => isSided) && (
          <ChipsField
            control={control}
            name="side"
            label={t('forAll.side')}
            options={SIDES.map((value) => ({
              value,
              label: t(`plans:sides.${value}`),
            }))}
          />
        )}
        <DoseFields
          control={control}
          fields={[...doseFieldsOf(exercises), 'timesPerDay']}
        />
        <WeekdaysField control={control} name="days" label={t('forAll.days')} />
        {exercises.length > 1 && (
          <Text variant="caption" tone="muted">
            {t('forAll.hint')}
          </Text>
        )}
      </View>
      <Section flush title={t('forAll.outcome')}>
        <Outcome control={control} exercises={exercises} />
      </Section>
    </Screen>
  );
}
