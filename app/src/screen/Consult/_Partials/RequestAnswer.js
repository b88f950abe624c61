import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Button, useConfirm} from '../../../components';
import {useAccount, useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';
import useConsultationStep from './useConsultationStep';
import {feeText} from './wording';

export function useRequestTerms(consultation) {
  const {t} = useTranslation('consult');
  const {currency} = useAccount();
  const time = formatRecent(consultation.expiresAt);
  return `${feeText(t, consultation, currency)} · ${t('request.expires', {time})}`;
}

export default function RequestAnswer({consultation, name, onAccepted, style}) {
  const {t} = useTranslation('consult');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const isVerified = useAccount().status === 'verified';
  const {take, underWay} = useConsultationStep(consultation);

  async function decline() {
    const isSure = await confirm({
      title: t('request.declineTitle'),
      message: t('request.declineMessage', {name}),
      confirmTitle: t('request.decline'),
    });
    if (isSure) await take('decline');
  }

  async function accept() {
    if (await take('accept')) onAccepted?.();
  }

  return (
    <View style={[layout.columns, style]}>
      <Button
        compact
        variant="outline"
        title={t('request.decline')}
        label={t('request.declineLabel', {name})}
        loading={underWay === 'decline'}
        disabled={!isOnline || underWay === 'accept'}
        onPress={decline}
        style={layout.fill}
      />
      <Button
        compact
        title={t('request.accept')}
        label={t('request.acceptLabel', {name})}
        loading={underWay === 'accept'}
        disabled={!isOnline || underWay === 'decline'}
        disabledReason={isVerified ? null : t('needsVerification')}
        onPress={accept}
        style={layout.fill}
      />
    </View>
  );
}
