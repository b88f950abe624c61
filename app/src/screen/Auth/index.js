import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../assets/styles';
import {Banner, Button, Screen, Segments} from '../../components';
import {useSession} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useSignInMethodsQuery} from '../../services/account';
import EmailForm from './_Partials/EmailForm';
import PhoneForm from './_Partials/PhoneForm';
import Welcome from './_Partials/Welcome';

const FORMS = {email: EmailForm, phone: PhoneForm};

export default function SignIn({navigation}) {
  const {t} = useTranslation('account');
  const {expired, deleted} = useSession();
  const {data: methods, error, refetch} = useSignInMethodsQuery();
  const [method, setMethod] = useState('email');
  const Form = FORMS[method];
  return (
    <Screen blue title={t('appName')}>
      <Welcome />
      {methods?.phone && (
        <Segments
          label={t('signIn.method')}
          value={method}
          onChange={setMethod}
          options={Object.keys(FORMS).map((value) => ({
            value,
            label: t(`signIn.${value}`),
          }))}
        />
      )}
      <View style={[layout.padded, layout.loose]}>
        {expired && (
          <Banner title={t('signIn.expired')} message={t('signIn.editsKept')} />
        )}
        {deleted && <Banner title={t('signIn.deleted')} />}
        {error && (
          <Banner
            tone="warning"
            message={error.message}
            action={{title: t('retry'), onPress: refetch}}
          />
        )}
        <Form />
        <Button
          variant="text"
          title={t('privacy')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </View>
    </Screen>
  );
}
