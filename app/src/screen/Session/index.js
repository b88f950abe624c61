import {View} from 'react-native';
import {isScheduled} from '#domain/care/index.js';
import {acknowledgementsOf} from '#domain/sessions/alerts.js';
import {layout} from '../../assets/styles';
import {
  Badge,
  Fact,
  PatientStrip,
  Screen,
  Section,
  SubmitButton,
  Text,
} from '../../components';
import {useRecord} from '../../hook/data';
import {useSessionRecord} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';
import {formatDateTime, formatLongDay} from '../../utils/format';
import {fieldText, joined} from '../../utils/planWords';
import {alertTitle, readingWords} from '../../utils/sessionWords';
import AlertsSection from '../Progress/AlertsSection';
import DeviceLog from './_Partials/DeviceLog';
import Feedback from './_Partials/Feedback';
import PainReading from './_Partials/PainReading';
import Prescribed from './_Partials/Prescribed';
import useFeedback from './_Partials/useFeedback';

function Heading({patient, session}) {
  const {t} = useTranslation('progress');
  const {item, date, done, overCurrent} = session;
  return (
    <View style={[layout.padded, layout.stack]}>
      <View>
        <Text heading={2} variant="heading">
          {joined([item.name, fieldText('side', item.side)])}
        </Text>
        <Text tone="muted">{formatLongDay(date)}</Text>
      </View>
      <View style={layout.wrap}>
        <Badge
          tone={done ? 'success' : 'muted'}
          icon={done ? 'check' : 'close'}
          label={t(done ? 'states.done' : 'states.not-done')}
        />
        {overCurrent && (
          <Badge
            tone="danger"
            icon="flash-alert-outline"
            label={alertTitle('over-current')}
          />
        )}
        {!isScheduled(patient.care, item, date) && (
          <Badge label={t('session.extra')} />
        )}
      </View>
      <Prescribed session={session} />
    </View>
  );
}

function Acknowledged({alerts}) {
  const {t} = useTranslation('progress');
  const closed = alerts.flatMap((alert) =>
    acknowledgementsOf(alert).map((each) => ({kind: alert.kind, ...each})),
  );
  if (closed.length === 0) return null;
  return (
    <Section title={t('session.acknowledged')}>
      {closed.map(({kind, reading, acknowledgedAt, note}) => (
        <Fact
          key={`${kind} ${reading}`}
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
      <Heading patient={patient} session={session} />
      <AlertsSection patientId={patient.id} sessionId={session.id} />
      <DeviceLog session={session} />
      <Section title={t('session.pain')}>
        <PainReading session={session} />
      </Section>
      {session.comment ? (
        <Section title={t('session.comment')}>
          <Text selectable>{session.comment}</Text>
        </Section>
      ) : null}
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
