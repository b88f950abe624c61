import {useState} from 'react';
import {passwordChange, SHORTEST_PASSWORD} from '#domain/accounts/schemas.js';
import {
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
  useToast,
} from '../../components';
import {useAccount} from '../../hook/data';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useChangePasswordMutation} from '../../services/account';

export default function ChangePassword({navigation}) {
  const {t} = useTranslation('security');
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  // As it was on opening, so that the form does not change while it is saved.
  const [hadPassword] = useState(useAccount().hasPassword);
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChange, {
    currentPassword: '',
    password: '',
  });

  const save = async (values) => {
    await changePassword(values).unwrap();
    toast(t(hadPassword ? 'password.changed' : 'password.added'));
    navigation.goBack();
  };

  return (
    <Screen
      padded
      title={t(hadPassword ? 'password.change' : 'password.add')}
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabledReason={whyNotOnline}
          onSubmit={save}
        />
      }
    >
      {hadPassword ? (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
        />
      ) : (
        <Text>{t('password.why')}</Text>
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('account:newPassword')}
        hint={t('account:passwordHint', {count: SHORTEST_PASSWORD})}
      />
      <Text tone="muted">{t('password.effect')}</Text>
    </Screen>
  );
}
