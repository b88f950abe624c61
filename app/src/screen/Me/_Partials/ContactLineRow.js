import {useState} from 'react';
import {preferences} from '#domain/accounts/schemas.js';
import {
  Button,
  Dialog,
  Row,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import usePreferences from './usePreferences';

function ContactLineDialog({onClose}) {
  const {t} = useTranslation('exercises');
  const {account, change} = usePreferences();
  const form = useSchemaForm(preferences, {
    contactLine: account.contactLine ?? '',
  });
  const save = (values) => change(t('contact.title'), values).then(onClose);
  const buttons = (
    <>
      <SubmitButton form={form} title={t('save')} onSubmit={save} />
      <Button variant="text" title={t('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog
      title={t('contact.title')}
      message={t('contact.message')}
      onClose={onClose}
      footer={buttons}
    >
      <TextField
        control={form.control}
        name="contactLine"
        label={t('contact.label')}
      />
    </Dialog>
  );
}

export default function ContactLineRow() {
  const {t} = useTranslation('exercises');
  const {contactLine} = usePreferences().account;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="card-account-phone-outline"
        title={t('contact.title')}
        subtitle={contactLine}
        ruled={false}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ContactLineDialog onClose={() => setOpen(false)} />}
    </>
  );
}
