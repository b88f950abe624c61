import {passwordChange, SHORTEST_PASSWORD} from '#domain/accounts/schemas.js';
import {
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useChangePasswordMutation} from '../../services/account';

export default function ChangePassword({navigation}) {
  const {t} = useTranslation('account');
  const toast = useToast();
  const isOnline = useIsOnline();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(passwordChange, {
    currentPassword: '',
    password: '',
  });

  const save = async (values) => {
    await changePassword(values).unwrap();
    toast(t('changePassword.done'));
    navigation.goBack();
  };

  return (
    <Screen
      padded
      title={t('changePassword.title')}
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabledReason={!isOnline && t('needsConnection')}
          onSubmit={save}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.current')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint', {count: SHORTEST_PASSWORD})}
      />
      <Text tone="muted">{t('changePassword.effect')}</Text>
    </Screen>
  );
}
