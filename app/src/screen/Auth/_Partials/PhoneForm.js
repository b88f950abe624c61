import {useNavigation} from '@react-navigation/native';
import {codeRequest} from '#domain/accounts/schemas.js';
import {SubmitButton, submitForm, useSchemaForm} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useRequestCodeMutation} from '../../../services/account';
import PhoneField from '../PhoneField';

export default function PhoneForm() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(codeRequest, {phone: ''});
  const send = async (values) => {
    const {phone} = await requestCode(values).unwrap();
    navigation.navigate('EnterCode', {phone});
  };
  return (
    <>
      <PhoneField
        control={form.control}
        hint={t('phone.hint')}
        onSubmitEditing={() => submitForm(form, send)}
      />
      <SubmitButton form={form} title={t('code.send')} onSubmit={send} />
    </>
  );
}
