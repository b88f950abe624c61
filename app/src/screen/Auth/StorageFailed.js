import {Button, EmptyState, useConfirm} from '../../components/basics';
import {useSession} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';

export default function StorageFailed() {
  const {t} = useTranslation('account');
  const {retry, signOut} = useSession();
  const confirm = useConfirm();

  const erase = async () => {
    const isSure = await confirm({
      title: t('storageFailed.eraseTitle'),
      message: t('storageFailed.eraseMessage'),
      confirmTitle: t('storageFailed.signOut'),
      destructive: true,
    });
    if (isSure) await signOut();
  };

  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('storageFailed.title')}
      message={t('storageFailed.message')}
      action={{title: t('retry'), onPress: retry}}
    >
      <Button
        variant="text"
        title={t('storageFailed.signOut')}
        onPress={erase}
      />
    </EmptyState>
  );
}
