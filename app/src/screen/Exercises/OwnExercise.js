import {useEffect, useReducer, useState} from 'react';
import {REGIONS} from '#domain/exercises/catalogue/index.js';
import {ownExercise} from '#domain/exercises/schemas.js';
import {
  Banner,
  CheckboxField,
  FieldFrame,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
  useConfirm,
  useLeaveGuard,
  useSchemaForm,
  useToast,
} from '../../components';
import {useIsOnline, useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {
  useDeleteExerciseMutation,
  useSaveExerciseMutation,
} from '../../services/exercises';
import DoseFields from './_Partials/DoseFields';
import {PhotoField, VideoField} from './MediaFields';

const DOSE = ['sets', 'reps', 'holdSec', 'minutes'];
const TYPED = [
  'name',
  'equipment',
  'instructions',
  'photoUrl',
  'videoUrl',
  ...DOSE,
];

const valuesOf = (exercise) => ({
  ...Object.fromEntries(
    TYPED.map((field) => [field, String(exercise?.[field] ?? '')]),
  ),
  region: exercise?.region ?? null,
  isSided: exercise?.isSided ?? true,
});

export default function OwnExercise({navigation, route}) {
  const {t} = useTranslation('exercises');
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const exercise = useRecord('exercise', route.params?.exerciseId);
  const [saveExercise] = useSaveExerciseMutation();
  const [deleteExercise] = useDeleteExerciseMutation();
  const [uploads, countUploads] = useReducer((sum, change) => sum + change, 0);
  const form = useSchemaForm(ownExercise, valuesOf(exercise));
  const {control} = form;
  useLeaveGuard(form);
  // It leaves a render later, when the guard has no changes to ask about.
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function save(values) {
    await saveExercise({...values, id: exercise?.id}).unwrap();
    navigation.goBack();
  }

  async function remove() {
    const isSure = await confirm({
      title: t('own.deleteTitle', {name: exercise.name}),
      message: t('own.deleteMessage'),
      confirmTitle: t('own.confirmDelete'),
      destructive: true,
    });
    if (!isSure) return;
    const {error} = await deleteExercise(exercise.id);
    if (error) return toast(error.message, {tone: 'danger'});
    form.reset();
    setDeleted(true);
  }

  const obstacle =
    (!isOnline && t('needsConnection')) || (uploads > 0 && t('own.uploading'));
  return (
    <Screen
      padded
      title={t(exercise ? 'own.edit' : 'own.new')}
      action={
        exercise && {
          icon: 'trash-can-outline',
          label: t('own.delete'),
          onPress: remove,
        }
      }
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabledReason={obstacle}
          onSubmit={save}
        />
      }
    >
      {exercise && !exercise.isSaved && (
        <Banner tone="info" message={t('own.checkFirst')} />
      )}
      <TextField control={control} name="name" label={t('own.name')} />
      <PhotoField control={control} name="photoUrl" onBusy={countUploads} />
      <TextField
        multiline
        optional
        control={control}
        name="instructions"
        label={t('own.instructions')}
      />
      <VideoField control={control} name="videoUrl" onBusy={countUploads} />
      <SelectField
        optional
        control={control}
        name="region"
        label={t('region')}
        options={REGIONS.map((value) => ({
          value,
          label: t(`regions.${value}`),
        }))}
      />
      <TextField
        optional
        control={control}
        name="equipment"
        label={t('own.equipment')}
      />
      <CheckboxField
        control={control}
        name="isSided"
        label={t('own.isSided')}
      />
      <FieldFrame hint={t('own.doseHint')}>
        <DoseFields control={control} fields={DOSE} />
      </FieldFrame>
    </Screen>
  );
}
