import {useNavigation} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {hasSessions} from '#domain/care/index.js';
import {lastDayOfTherapy, periodNamed} from '#domain/progress/periods.js';
import {Section, Text} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useProgress} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';
import DayBrowser from './_Partials/DayBrowser';
import MissingDays from './_Partials/MissingDays';
import ProgressChart from './_Partials/ProgressChart';

const CARDS_AT_FIRST = 2;

function LastWeek({patient, period}) {
  const {t} = useTranslation('progress');
  const navigation = useNavigation();
  const {progress, ...reading} = useProgress(patient, period);
  const open = (screen, params) =>
    navigation.navigate(screen, {patientId: patient.id, ...params});
  return (
    <Section
      title={t(patient.dischargedAt ? 'finalWeek' : 'lastWeek')}
      action={{title: t('seeProgress'), onPress: () => open('Progress')}}
    >
      <ProgressChart
        progress={progress}
        onOpenDay={(date) => open('ProgressDay', {date})}
      />
      <MissingDays {...reading} />
    </Section>
  );
}

function LatestDays({patient}) {
  const {t} = useTranslation('progress');
  const today = useToday(patient.timeZone);
  const period = periodNamed('week', patient.care, today);
  // The cards and the chart are below the fold, so they are drawn a moment later.
  const hasOpened = useDeferredValue(true, false);
  return (
    <>
      <Section flush title={t('sessions')}>
        <DayBrowser
          patient={patient}
          today={today}
          startOn={lastDayOfTherapy(patient.care, period)}
          most={CARDS_AT_FIRST}
          stripOnly={!hasOpened}
        />
      </Section>
      {hasOpened && <LastWeek {...{patient, period}} />}
    </>
  );
}

export default function ProgressSection({patientId}) {
  const {t} = useTranslation('progress');
  const patient = useRecord('patient', patientId);
  if (!patient) return null;
  const hasPlan = patient.care.plans.length > 0;
  const isHeardFrom =
    patient.linkedAt || patient.onPaper || hasSessions(patient.care);
  if (hasPlan && isHeardFrom) return <LatestDays patient={patient} />;
  return (
    <Section title={t('sessions')}>
      <Text tone="muted">{t(hasPlan ? 'needsLink' : 'needsPlan')}</Text>
    </Section>
  );
}
