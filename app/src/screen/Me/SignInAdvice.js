import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../components';
import {useAccount} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useSignInMethodsQuery} from '../../services/account';

function Advice({words, screen, flush}) {
  const {t} = useTranslation('security', {keyPrefix: `advice.${words}`});
  const navigation = useNavigation();
  return (
    <Banner
      flush={flush}
      icon="shield-key-outline"
      title={t('title')}
      message={t('message')}
      action={{title: t('action'), onPress: () => navigation.navigate(screen)}}
    />
  );
}

function ConfirmationAdvice(props) {
  const {data: methods} = useSignInMethodsQuery();
  if (!methods?.passwordReset) return null;
  return <Advice words="email" screen="ChangeEmail" {...props} />;
}

/** The one step that this account most needs, to stay its owner's. */
export default function SignInAdvice(props) {
  const {hasPassword, email, emailConfirmed} = useAccount();
  if (!hasPassword)
    return <Advice words="password" screen="ChangePassword" {...props} />;
  return email && !emailConfirmed ? <ConfirmationAdvice {...props} /> : null;
}
