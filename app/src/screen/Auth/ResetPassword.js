import {resetRequest} from '#domain/accounts/schemas.js';
import {
  EmptyState,
  Screen,
  SubmitButton,
  submitForm,
  Text,
  useSchemaForm,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {
  useRequestResetMutation,
  useSignInMethodsQuery,
} from '../../services/account';
import EmailField from './EmailField';

export default function ResetPassword({navigation, route}) {
  const {t} = useTranslation('account');
  const {data: methods} = useSignInMethodsQuery();
  const [requestReset] = useRequestResetMutation();
  const form = useSchemaForm(resetRequest, {email: route.params.email});

  const send = async (values) => {
    await requestReset(values).unwrap();
    navigation.navigate('NewPassword', values);
  };

  if (methods?.passwordReset === false) {
    return (
      <Screen blue title={t('reset.title')}>
        <EmptyState
          icon="lock-question"
          title={t('reset.askOperator')}
          message={t('reset.noMail')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      blue
      padded
      title={t('reset.title')}
      footer={
        <SubmitButton form={form} title={t('code.send')} onSubmit={send} />
      }
    >
      <Text>{t('reset.intro')}</Text>
      <EmailField
        control={form.control}
        onSubmitEditing={() => submitForm(form, send)}
      />
    </Screen>
  );
}
