import {useEffect} from 'react';
import {EmptyState, Screen} from '../../components';
import {
  useAccount,
  useHasConversations,
  useRecord,
  useSocket,
} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {requestCall} from '../Call/callRequests';
import ConsultationBar from './_Partials/ConsultationBar';
import Thread from './_Partials/Thread';

/** Why chat and calls are off, if they are. */
function obstacleTo({patient, status, account, live}) {
  if (patient.dischargedAt) return 'discharged';
  if (!patient.linkedAppUserId) return 'unlinked';
  if (status !== 'open' && account.status !== 'verified') return 'unverified';
  if (!live) return 'offline';
  return status === 'requested' ? 'requested' : null;
}

function WithPatient({patient, navigation, wantsCall}) {
  const {t} = useTranslation('consult');
  const account = useAccount();
  const {live} = useSocket();
  const conversation = useRecord('conversation', patient.id);
  const consultation = conversation?.consultation;
  const status = consultation?.status;
  const obstacle = obstacleTo({patient, status, account, live});
  const hint = status === 'open' ? null : t('chat.startsFree');

  useEffect(() => {
    if (!wantsCall) return;
    navigation.setParams({call: false});
    if (!obstacle) requestCall(patient.id, consultation);
  }, [wantsCall, navigation, obstacle, patient.id, consultation]);

  return (
    <Screen
      blue
      scroll={false}
      title={patient.name}
      action={{
        icon: 'video-outline',
        label: t('call.start'),
        disabled: Boolean(obstacle),
        onPress: () => requestCall(patient.id, consultation),
      }}
    >
      <ConsultationBar patient={patient} consultation={consultation} />
      <Thread
        patient={patient}
        conversation={conversation}
        note={obstacle ? t(`blocked.${obstacle}`) : hint}
        disabled={Boolean(obstacle)}
      />
    </Screen>
  );
}

export default function Conversation({navigation, route: {params}}) {
  const {t} = useTranslation('consult');
  const patient = useRecord('patient', params.patientId);
  const hasConversations = useHasConversations();
  if (!patient) {
    return (
      <Screen title={t('tabs.Consult')}>
        <EmptyState icon="account-off-outline" title={t('chat.gone')} />
      </Screen>
    );
  }
  if (!hasConversations) return <Screen blue loading title={patient.name} />;
  return (
    <WithPatient
      key={patient.id}
      patient={patient}
      navigation={navigation}
      wantsCall={params.call}
    />
  );
}
