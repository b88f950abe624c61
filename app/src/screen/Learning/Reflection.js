import {zodResolver} from '@hookform/resolvers/zod';
import {reflectionSchema} from '#domain/learning/schemas.js';
import {
  Banner,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
} from '../../components';
import {useDraftForm, useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import useLearningEdits from './_Partials/useLearningEdits';

const resolver = zodResolver(reflectionSchema);

export default function Reflection({navigation, route}) {
  const {t} = useTranslation('learning');
  const {activityId: id} = route.params;
  const {reflect} = useLearningEdits();
  const title = useRecord('myActivity', id)?.title ?? '';
  const reflection = useRecord('activityReflection', id)?.reflection ?? '';
  const {form, restored, clearDraft} = useDraftForm(`reflection ${id}`, {
    resolver,
    defaultValues: {reflection},
  });
  useLeaveGuard(form, clearDraft);

  async function save(values) {
    await reflect({id, title}, values, form.formState.defaultValues);
    await clearDraft();
    navigation.goBack();
  }

  return (
    <Screen
      padded
      title={t('reflection.title')}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      {restored && <Banner message={t('restored')} />}
      <Text variant="subheading">{title}</Text>
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="reflection"
        label={t('reflection.prompt')}
        hint={t('reflection.private')}
      />
    </Screen>
  );
}
