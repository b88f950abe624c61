import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '#domain/money.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  BarText,
  Button,
  IconButton,
  Text,
  useConfirm,
} from '../../../components';
import {useAccount, useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDuration, formatShortDate} from '../../../utils/format';
import RequestAnswer, {useRequestTerms} from './RequestAnswer';
import useConsultationStep from './useConsultationStep';
import {feeText} from './wording';

function CloseButton({consultation, name}) {
  const {t} = useTranslation('consult');
  const confirm = useConfirm();
  const {currency} = useAccount();
  const isOnline = useIsOnline();
  const {take, underWay} = useConsultationStep(consultation);

  async function close() {
    const isSure = await confirm({
      title: t('closing.title'),
      message: t(consultation.fee > 0 ? 'closing.paid' : 'closing.free', {
        name,
        fee: formatMoney(consultation.fee, currency),
      }),
      confirmTitle: t('closing.confirm'),
    });
    if (isSure) await take('close');
  }

  return (
    <Button
      compact
      variant="text"
      title={t('close')}
      label={t('closing.label')}
      loading={underWay !== null}
      disabled={!isOnline}
      onPress={close}
    />
  );
}

function Details({consultation}) {
  const {t} = useTranslation('consult');
  const {currency} = useAccount();
  const {openedAt, closedAt, callSeconds, status} = consultation;
  return [
    closedAt && formatShortDate(closedAt),
    openedAt && feeText(t, consultation, currency),
    status === 'expired' && t('summary.unanswered'),
    callSeconds > 0 &&
      t('summary.calls', {duration: formatDuration(callSeconds)}),
  ]
    .filter(Boolean)
    .join(' · ');
}

const RequestTerms = ({consultation}) => useRequestTerms(consultation);

/** Where the latest consultation stands, and the step that can follow. */
export default function ConsultationBar({patient, consultation}) {
  const {t} = useTranslation('consult');
  const navigation = useNavigation();
  const status = consultation?.status ?? 'none';
  const isRequest = status === 'requested';
  const Caption = isRequest ? RequestTerms : Details;
  const shared = {consultation, name: patient.name};

  return (
    <BarText>
      <View style={styles.bar}>
        <View style={styles.line}>
          <View style={layout.fill}>
            <Text
              variant="label"
              tone={status === 'open' ? 'success' : 'default'}
            >
              {t(`summary.${status}`)}
            </Text>
            {consultation && (
              <Text variant="caption" tone="muted">
                <Caption consultation={consultation} />
              </Text>
            )}
          </View>
          {status === 'open' && <CloseButton {...shared} />}
          <IconButton
            icon="card-account-details-outline"
            label={t('summary.profile')}
            onPress={() =>
              navigation.navigate(
                'PatientProfile',
                {patientId: patient.id},
                {pop: true},
              )
            }
          />
        </View>
        {isRequest && <RequestAnswer {...shared} style={styles.answer} />}
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: sizes.rule, borderBottomColor: colors.rule},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
  },
  answer: {paddingHorizontal: space.md, paddingBottom: space.sm},
});
