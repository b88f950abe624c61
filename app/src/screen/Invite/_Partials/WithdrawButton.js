import {Button, useConfirm, useToast} from '../../../components';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {useWithdrawAccessMutation} from '../../../services/account';

/** `what` is the patient's `link` or `invites`. */
export default function WithdrawButton({
  patient: {id: patientId, name},
  what,
  short,
}) {
  const {t} = useTranslation('security', {keyPrefix: `access.${what}`});
  const confirm = useConfirm();
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [withdraw, {isLoading}] = useWithdrawAccessMutation();

  async function run() {
    const isSure = await confirm({
      title: t('question'),
      message: t('consequence', {name}),
      confirmTitle: t('confirm'),
      destructive: true,
    });
    if (!isSure) return;
    const {error} = await withdraw({patientId, what});
    toast(error?.message ?? t('done'), error && {tone: 'danger'});
  }

  return (
    <Button
      compact
      variant="outline"
      title={t(short ? 'confirm' : 'action')}
      label={t('action')}
      loading={isLoading}
      disabled={Boolean(whyNotOnline)}
      onPress={run}
    />
  );
}
