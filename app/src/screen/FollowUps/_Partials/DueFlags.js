import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Badge} from '../../../components';
import {useNow} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';
import UnsentMark from './UnsentMark';

function SnoozeBadge({until}) {
  const {t} = useTranslation('followUps');
  if (until <= useNow()) return null;
  return (
    <Badge
      icon="alarm-snooze"
      label={t('due.snoozed', {time: formatRecent(until)})}
    />
  );
}

/** What is unusual about a booking. Most have nothing. */
export default function DueFlags({
  patient,
  state: {nextDate, snoozedUntil, unsent},
  clashes,
}) {
  const {t} = useTranslation('followUps');
  const isCheckIn = Boolean(nextDate && patient.dischargedAt);
  if (!(snoozedUntil || unsent || clashes || isCheckIn)) return null;
  return (
    <View style={[layout.wrap, layout.tight]}>
      {clashes && (
        <Badge tone="warning" icon="calendar-alert" label={t('due.clash')} />
      )}
      {snoozedUntil && <SnoozeBadge until={snoozedUntil} />}
      {isCheckIn && <Badge tone="info" label={t('due.checkIn')} />}
      {unsent && <UnsentMark state={unsent} />}
    </View>
  );
}
