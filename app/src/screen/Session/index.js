import {View} from 'react-native';
import {
  acknowledgementsOf,
  correctedPain,
  versionOf,
} from '#domain/sessions/alerts.js';
import {layout} from '../../assets/styles';
import {
  Fact,
  PatientStrip,
  Screen,
  Section,
  SubmitButton,
} from '../../components';
import {useRecord, useRecords} from '../../hook/data';
import {useSessionRecord} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';
import {formatDateTime} from '../../utils/format';
import {joined} from '../../utils/planWords';
import {alertTitle, readingWords} from '../../utils/sessionWords';
import AlertsSection from '../Progress/AlertsSection';
import DeviceLog from './_Partials/DeviceLog';
import Feedback from './_Partials/Feedback';
import Heading from './_Partials/Heading';
import PainReading from './_Partials/PainReading';
import PatientWords from './_Partials/PatientWords';
import Prescribed from './_Partials/Prescribed';
import useFeedback from './_Partials/useFeedback';

function Acknowledged({alerts}) {
  const {t} = useTranslation('progress');
  const closed = alerts.flatMap((alert) =>
    acknowledgementsOf(alert).map((each) => ({kind: alert.kind, ...each})),
  );
  if (closed.length === 0) return null;
  return (
    <Section title={t('session.acknowledged')}>
      {closed.map(({kind, reading, occurrence, acknowledgedAt, note}) => (
        <Fact
          key={`${kind} ${versionOf({reading, occurrence})}`}
          label={joined([
            alertTitle(kind),
            readingWords(kind, reading),
            formatDateTime(acknowledgedAt),
          ])}
          value={note ?? t('session.noNote')}
        />
      ))}
    </Section>
  );
}

function Report({patient, session, alerts}) {
  const {t} = useTranslation('progress');
  const feedback = useFeedback(patient, session);
  const open = useRecords('alert').filter(
    ({sessionId}) => sessionId === session.id,
  );
  return (
    <Screen
      title={t('session.title')}
      pinned={<PatientStrip callable patient={patient} />}
      footer={
        feedback.isDirty && (
          <SubmitButton
            form={feedback.form}
            title={t(feedback.saved ? 'feedback.update' : 'feedback.send')}
            onSubmit={feedback.send}
          />
        )
      }
    >
      <View style={[layout.padded, layout.stack]}>
        {session.comment ? <PatientWords {...{patient, session}} /> : null}
        <Heading patient={patient} session={session} />
        <Prescribed session={session} />
      </View>
      <AlertsSection patientId={patient.id} sessionId={session.id} />
      <DeviceLog session={session} timeZone={patient.timeZone} />
      <Section title={t('session.pain')}>
        <PainReading
          session={session}
          firstScore={correctedPain(session, [...open, ...alerts])}
        />
      </Section>
      <Acknowledged alerts={alerts} />
      <Feedback {...feedback} sentAt={session.feedbackAt} />
    </Screen>
  );
}

export default function SessionDetail({route}) {
  const {t} = useTranslation('progress');
  const {patientId, sessionId} = route.params;
  const patient = useRecord('patient', patientId);
  const {session, alerts, error, retry} = useSessionRecord(
    patientId,
    sessionId,
  );
  if (!patient || !session) {
    return (
      <Screen
        title={t('session.title')}
        loading={!error}
        error={error}
        onRetry={retry}
      />
    );
  }
  return <Report key={sessionId} {...{patient, session, alerts}} />;
}
