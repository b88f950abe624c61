import {phoneChange} from '#domain/accounts/schemas.js';
import {
  Button,
  PasswordField,
  showServerError,
  Text,
  useSchemaForm,
  useToast,
} from '../../components';
import {useAccount} from '../../hook/data';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import {useRemovePhoneMutation} from '../../services/account';
import PhoneField from '../Auth/PhoneField';
import AddressForm from './_Partials/AddressForm';

export default function ChangePhone({navigation}) {
  const {t} = useTranslation('security');
  const toast = useToast();
  const {email, phone, hasPassword} = useAccount();
  const spaced = useSpacedPhone(phone);
  const [removePhone, {isLoading}] = useRemovePhoneMutation();
  const form = useSchemaForm(phoneChange, {phone: '', password: ''});

  const remove = async () => {
    form.clearErrors();
    const {error} = await removePhone({password: form.getValues('password')});
    if (error) return showServerError(form, error);
    toast(t('phone.removed'));
    navigation.goBack();
  };

  return (
    <AddressForm kind="phone" form={form} action={t('account:code.send')}>
      <Text>
        {phone ? t('phone.present', {phone: spaced}) : t('phone.none')}
      </Text>
      <PhoneField
        control={form.control}
        label={t('phone.new')}
        hint={t('phone.hint')}
      />
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('password.yours')}
        />
      )}
      {Boolean(phone && email) && (
        <Button
          variant="text"
          title={t('phone.remove')}
          loading={isLoading}
          onPress={remove}
        />
      )}
    </AddressForm>
  );
}
