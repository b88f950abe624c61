import {z} from 'zod';
import {planTemplate} from '#domain/plans/schemas.js';
import {
  Button,
  Dialog,
  SubmitButton,
  TextField,
  useSchemaForm,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useTemplateEdits} from './useTemplates';

const naming = z.object({title: planTemplate.shape.title});

export default function TemplateDialog({plan, onClose}) {
  const {t} = useTranslation('plans');
  const toast = useToast();
  const {saveTemplate} = useTemplateEdits();
  const form = useSchemaForm(naming, {title: plan.title});

  async function save({title}) {
    await saveTemplate({...plan, title});
    onClose();
    toast(t('templates.saved'));
  }

  return (
    <Dialog
      title={t('templates.saveAs')}
      message={t('templates.explanation')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} title={t('save')} onSubmit={save} />
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="title"
        label={t('templates.name')}
      />
    </Dialog>
  );
}
