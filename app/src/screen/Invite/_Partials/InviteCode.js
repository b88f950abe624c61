import {useEffect, useState} from 'react';
import {openInvite} from '#domain/patients/invites.js';
import {
  Banner,
  Button,
  EmptyState,
  Loading,
  Screen,
  Text,
  useToast,
} from '../../../components';
import {shareText} from '../../../device/share';
import {useAccount, useNow} from '../../../hook/data';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {useActOnPatientMutation} from '../../../services/patients';
import {formatDateTime} from '../../../utils/format';
import SignInAdvice from '../../Me/SignInAdvice';
import CodeCard from './CodeCard';
import WithdrawButton from './WithdrawButton';

function Linked({patient: {id: patientId, name}, navigation}) {
  const {t} = useTranslation('patients');
  return (
    <Screen title={t('invite.title')}>
      <EmptyState
        icon="account-check-outline"
        title={t('invite.linked', {name})}
        message={t('invite.linkedHelp')}
        action={{
          title: t('invite.openProfile'),
          onPress: () => navigation.popTo('PatientProfile', {patientId}),
        }}
      />
    </Screen>
  );
}

export default function InviteCode({patient, navigation}) {
  const {t} = useTranslation('patients');
  const toast = useToast();
  const therapist = useAccount().name;
  const {whyNotVerified} = useServerAccess();
  const [act, {isLoading, error}] = useActOnPatientMutation();
  const {id: patientId, name, linkedAppUserId} = patient;
  const invite = openInvite(patient, useNow());
  const [atFirst] = useState({
    linkedAppUserId,
    wantsCode: !linkedAppUserId && !invite && !whyNotVerified,
  });

  useEffect(() => {
    if (atFirst.wantsCode) act({patientId, action: 'invites'});
  }, [atFirst, act, patientId]);

  if (linkedAppUserId && linkedAppUserId !== atFirst.linkedAppUserId) {
    return <Linked {...{patient, navigation}} />;
  }

  async function share() {
    const time = formatDateTime(invite.expiresAt);
    const outcome = await shareText(
      t('invite.message', {therapist, code: invite.code, time}),
    ).catch(() => 'failed');
    if (outcome === 'copied') toast(t('invite.copied'));
    if (outcome === 'failed') toast(t('invite.shareFailed'), {tone: 'danger'});
  }

  // The code may have been made, and then shows as soon as it is downloaded.
  const isUnanswered = error?.code === 'unanswered';
  const footer = (
    <>
      {invite && (
        <Button
          icon="share-variant-outline"
          title={t('invite.share')}
          onPress={share}
        />
      )}
      <Button
        variant={invite ? 'text' : 'solid'}
        title={t(invite ? 'invite.replace' : 'invite.create')}
        loading={isLoading}
        disabledReason={whyNotVerified}
        onPress={() => act({patientId, action: 'invites'})}
      />
    </>
  );

  return (
    <Screen padded title={t('invite.title')} footer={footer}>
      <SignInAdvice />
      {invite && <CodeCard invite={invite} name={name} />}
      {!invite && isLoading && <Loading />}
      {error && !isUnanswered && (
        <Banner
          tone="danger"
          title={t('invite.failed')}
          message={error.message}
        />
      )}
      {isUnanswered && !invite && (
        <Banner tone="warning" message={error.message} />
      )}
      {invite && <Text>{t('invite.howTo')}</Text>}
      {!invite && !isLoading && !linkedAppUserId && (
        <Text>{t('invite.noCode', {name})}</Text>
      )}
      {linkedAppUserId ? (
        <Banner
          title={t('invite.lostTitle')}
          message={t('invite.lostHelp', {name})}
        />
      ) : null}
      {invite && <WithdrawButton patient={patient} what="invites" />}
    </Screen>
  );
}
