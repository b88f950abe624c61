import {Row, Screen, Section} from '../../components';
import {useAccount} from '../../hook/data';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import {useSignInMethodsQuery} from '../../services/account';
import SignInAdvice from './SignInAdvice';

export default function Security({navigation}) {
  const {t} = useTranslation('security');
  const {email, hasPassword, phone} = useAccount();
  const spaced = useSpacedPhone(phone);
  const {data: methods} = useSignInMethodsQuery();
  const opening = (name) => () => navigation.navigate(name);
  return (
    <Screen title={t('title')}>
      <SignInAdvice flush />
      <Section flush title={t('ways')}>
        {hasPassword && (
          <Row
            icon="email-outline"
            title={t('email.title')}
            subtitle={email ?? t('notSet')}
            onPress={opening('ChangeEmail')}
          />
        )}
        {Boolean(phone || methods?.phone) && (
          <Row
            icon="phone-outline"
            title={t('phone.title')}
            subtitle={phone ? spaced : t('notSet')}
            onPress={opening('ChangePhone')}
          />
        )}
        {hasPassword && (
          <Row
            icon="lock-outline"
            title={t('password.change')}
            onPress={opening('ChangePassword')}
          />
        )}
        <Row
          icon="cellphone-link"
          title={t('account:devices.title')}
          ruled={false}
          onPress={opening('Devices')}
        />
      </Section>
      <Section flush title={t('leaving')}>
        <Row
          icon="account-remove-outline"
          title={t('deletion.title')}
          ruled={false}
          onPress={opening('DeleteAccount')}
        />
      </Section>
    </Screen>
  );
}
