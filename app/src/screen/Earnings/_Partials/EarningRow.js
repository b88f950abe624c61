import {memo} from 'react';
import {formatMoney} from '#domain/money.js';
import {NamesakeNote, Row, Text} from '../../../components';
import {useAccount, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';

const ICONS = {
  consultation: 'message-text-outline',
  plan: 'clipboard-text-outline',
};

function EarningRow({earning: {patientId, source, amount, earnedAt}}) {
  const {t} = useTranslation('earnings');
  const {currency} = useAccount();
  const patient = useRecord('patient', patientId);
  return (
    <Row
      icon={ICONS[source]}
      title={patient?.name ?? t('deletedPatient')}
      subtitle={`${t(`source.${source}`)} · ${formatShortDate(earnedAt)}`}
      right={<Text variant="strong">{formatMoney(amount, currency)}</Text>}
    >
      <NamesakeNote patient={patient} />
    </Row>
  );
}

export default memo(EarningRow);
