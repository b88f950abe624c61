import {targetSchema} from '#domain/learning/schemas.js';
import {
  Button,
  Dialog,
  NumberField,
  SubmitButton,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import useLearningEdits from './useLearningEdits';

export default function TargetDialog({year, target, onClose}) {
  const {t} = useTranslation('learning');
  const {setTarget} = useLearningEdits();
  const form = useSchemaForm(targetSchema, {year, hours: target ?? ''});

  async function save({hours}) {
    await setTarget(year, hours);
    onClose();
  }

  return (
    <Dialog
      title={t('target.title', {year})}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} title={t('save')} onSubmit={save} />
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <NumberField
        autoFocus
        decimal
        control={form.control}
        name="hours"
        label={t('target.hours')}
        hint={t('target.hint')}
      />
    </Dialog>
  );
}
