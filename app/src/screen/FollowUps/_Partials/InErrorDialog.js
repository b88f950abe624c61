import {enteredInErrorSchema} from '#domain/follow-ups/schemas.js';
import {
  Button,
  Dialog,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../components';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';

export default function InErrorDialog({patient, followUp, onClose}) {
  const {t} = useTranslation('followUps');
  const edits = useFollowUpEdits();
  const form = useSchemaForm(enteredInErrorSchema, {reason: ''});

  async function mark(values) {
    await edits.markInError(patient, followUp, values);
    onClose();
  }

  return (
    <Dialog
      title={t('inError.title')}
      message={t('inError.message')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            tone="danger"
            title={t('inError.confirm')}
            onSubmit={mark}
          />
          <Button variant="text" title={t('cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        optional
        control={form.control}
        name="reason"
        label={t('inError.reason')}
      />
    </Dialog>
  );
}
