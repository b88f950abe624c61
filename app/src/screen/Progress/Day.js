import {PatientStrip, Screen} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import DayBrowser from './_Partials/DayBrowser';

/** A day of the chart. Its week strip puts a tap that just missed right. */
export default function ProgressDay({route}) {
  const {t} = useTranslation('progress');
  const {patientId, date} = route.params;
  const patient = useRecord('patient', patientId);
  const today = useToday(patient?.timeZone);
  return (
    <Screen
      noTyping
      title={t('sessions')}
      pinned={<PatientStrip patient={patient} />}
      error={!patient && {message: t('patientGone')}}
    >
      <DayBrowser patient={patient} today={today} startOn={date} />
    </Screen>
  );
}
