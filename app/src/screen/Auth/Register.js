import {registration, SHORTEST_PASSWORD} from '#domain/accounts/schemas.js';
import {
  PasswordField,
  Screen,
  SubmitButton,
  submitForm,
  Text,
  useSchemaForm,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import EmailField from './EmailField';
import useSignIn from './_Partials/useSignIn';

export default function Register({route}) {
  const {t} = useTranslation('account');
  const register = useSignIn('/auth/register');
  const form = useSchemaForm(registration, {
    email: route.params.email,
    password: '',
  });
  return (
    <Screen
      blue
      padded
      title={t('register.title')}
      footer={
        <SubmitButton
          form={form}
          title={t('register.action')}
          onSubmit={register}
        />
      }
    >
      <Text>{t('register.intro')}</Text>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', {count: SHORTEST_PASSWORD})}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form, register)}
      />
    </Screen>
  );
}
