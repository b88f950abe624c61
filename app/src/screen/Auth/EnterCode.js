import {useState} from 'react';
import {CODE_LENGTH, codeSignIn} from '#domain/accounts/schemas.js';
import {
  PasswordField,
  Screen,
  SubmitButton,
  submitForm,
  Text,
  useSchemaForm,
} from '../../components';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import {useRequestCodeMutation} from '../../services/account';
import CodeField from './CodeField';
import ResendButton from './ResendButton';
import useSignIn from './_Partials/useSignIn';

export default function EnterCode({route}) {
  const {phone} = route.params;
  const spaced = useSpacedPhone(phone);
  const {t} = useTranslation('account');
  const signIn = useSignIn('/auth/verify');
  const [requestCode] = useRequestCodeMutation();
  const [needsPassword, setNeedsPassword] = useState(false);
  const form = useSchemaForm(
    codeSignIn,
    {phone, code: '', password: ''},
    {reValidateMode: 'onSubmit'},
  );

  const verify = (values) =>
    signIn(values).catch((error) => {
      if (error.fields?.code) form.setValue('code', '');
      if (error.code !== 'password-needed' || needsPassword) throw error;
      setNeedsPassword(true);
    });

  const submitWhenFull = (code) => {
    form.clearErrors();
    if (code.length === CODE_LENGTH && !needsPassword) submitForm(form, verify);
  };

  return (
    <Screen
      blue
      padded
      title={t('code.title')}
      footer={
        <SubmitButton form={form} title={t('code.confirm')} onSubmit={verify} />
      }
    >
      <Text>{t('code.sentTo', {phone: spaced})}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('code.label')}
        onChange={submitWhenFull}
      />
      {needsPassword && (
        <PasswordField
          autoFocus
          control={form.control}
          name="password"
          label={t('password')}
          hint={t('code.passwordToo')}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm(form, verify)}
        />
      )}
      <ResendButton onResend={() => requestCode({phone}).unwrap()} />
    </Screen>
  );
}
