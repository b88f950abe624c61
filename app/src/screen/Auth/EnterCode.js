import {CODE_LENGTH, codeSignIn} from '#domain/accounts/schemas.js';
import {
  Screen,
  SubmitButton,
  submitForm,
  Text,
  useSchemaForm,
} from '../../components';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import {useRequestCodeMutation} from '../../services/account';
import CodeField from './_Partials/CodeField';
import ResendButton from './_Partials/ResendButton';
import useSignIn from './_Partials/useSignIn';

export default function EnterCode({route}) {
  const {phone} = route.params;
  const spaced = useSpacedPhone(phone);
  const {t} = useTranslation('account');
  const signIn = useSignIn('/auth/verify');
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(
    codeSignIn,
    {phone, code: ''},
    {reValidateMode: 'onSubmit'},
  );

  const verify = (values) =>
    signIn(values).catch((error) => {
      if (error.fields?.code) form.setValue('code', '');
      throw error;
    });

  const submitWhenFull = (code) => {
    form.clearErrors();
    if (code.length === CODE_LENGTH) submitForm(form, verify);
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
      <ResendButton onResend={() => requestCode({phone}).unwrap()} />
    </Screen>
  );
}
