import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import * as schemas from '#domain/accounts/schemas.js';
import {layout} from '../../../assets/styles';
import {
  Button,
  PasswordField,
  SubmitButton,
  submitForm,
  useSchemaForm,
} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import EmailField from '../EmailField';
import useSignIn from './useSignIn';

export default function EmailForm() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const signIn = useSignIn('/auth/sign-in');
  const form = useSchemaForm(schemas.signIn, {email: '', password: ''});
  const openWithEmail = (name) => () =>
    navigation.navigate(name, {email: form.getValues('email')});
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form, signIn)}
      />
      <View style={layout.stack}>
        <SubmitButton
          form={form}
          title={t('signIn.action')}
          onSubmit={signIn}
        />
        <Button
          variant="outline"
          title={t('register.title')}
          onPress={openWithEmail('Register')}
        />
        <Button
          variant="text"
          title={t('reset.link')}
          onPress={openWithEmail('ResetPassword')}
        />
      </View>
    </>
  );
}
