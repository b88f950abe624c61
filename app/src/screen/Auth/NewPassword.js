import {useRef} from 'react';
import {passwordReset, SHORTEST_PASSWORD} from '#domain/accounts/schemas.js';
import {
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {
  useRequestResetMutation,
  useResetPasswordMutation,
} from '../../services/account';
import CodeField from './CodeField';
import ResendButton from './ResendButton';
import useSignIn, {keyIfAny} from './_Partials/useSignIn';

export default function NewPassword({route}) {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const [requestReset] = useRequestResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const signIn = useSignIn('/auth/sign-in');
  const form = useSchemaForm(passwordReset, {email, code: '', password: ''});
  const savedPassword = useRef(null);

  const save = async (values) => {
    const {password} = values;
    // The code works once, so a retry after a failed sign-in must not send it again.
    if (savedPassword.current !== password)
      await resetPassword({...values, deviceKey: await keyIfAny()}).unwrap();
    savedPassword.current = password;
    await signIn({email, password});
  };

  return (
    <Screen
      blue
      padded
      title={t('reset.title')}
      footer={
        <SubmitButton form={form} title={t('reset.action')} onSubmit={save} />
      }
    >
      <Text>{t('reset.sentTo', {email})}</Text>
      <CodeField control={form.control} name="code" label={t('code.label')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint', {count: SHORTEST_PASSWORD})}
      />
      <ResendButton onResend={() => requestReset({email}).unwrap()} />
    </Screen>
  );
}
