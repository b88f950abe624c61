import {Row, useConfirm} from '../../../components';
import {useSession} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export default function SignOutRow({unsent}) {
  const {t} = useTranslation('account');
  const {signOut} = useSession();
  const confirm = useConfirm();

  const ask = async () => {
    const question = unsent
      ? {
          title: t('signOut.unsentTitle', {count: unsent}),
          message: t('signOut.unsentMessage', {count: unsent}),
          confirmTitle: t('signOut.anyway'),
          destructive: true,
        }
      : {
          title: t('signOut.title'),
          message: t('signOut.message'),
          confirmTitle: t('signOut.action'),
        };
    if (await confirm(question)) await signOut();
  };

  return (
    <Row
      icon="logout"
      title={t('signOut.action')}
      chevron={false}
      ruled={false}
      onPress={ask}
    />
  );
}
