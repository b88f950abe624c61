import {useWatch} from 'react-hook-form';
import {emailChange} from '#domain/accounts/schemas.js';
import {PasswordField, Text, useSchemaForm} from '../../components';
import {useAccount} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useSignInMethodsQuery} from '../../services/account';
import EmailField from '../Auth/EmailField';
import AddressForm from './_Partials/AddressForm';

function standingOf({email, emailConfirmed}, sendsMail) {
  if (!sendsMail) return 'noMail';
  if (!email) return 'none';
  return emailConfirmed ? 'isConfirmed' : 'notConfirmed';
}

export default function ChangeEmail() {
  const {t} = useTranslation('security');
  const account = useAccount();
  const sendsMail = useSignInMethodsQuery().data?.passwordReset ?? true;
  const form = useSchemaForm(emailChange, {
    email: account.email ?? '',
    password: '',
  });
  const {control} = form;
  const typed = useWatch({control, name: 'email'});
  const isNew = emailChange.shape.email.safeParse(typed).data !== account.email;
  return (
    <AddressForm
      kind="email"
      form={form}
      action={t(sendsMail ? 'account:code.send' : 'save')}
    >
      <Text>{t(`email.${standingOf(account, sendsMail)}`)}</Text>
      <EmailField control={control} />
      {isNew && (
        <PasswordField
          control={control}
          name="password"
          label={t('password.yours')}
        />
      )}
    </AddressForm>
  );
}
