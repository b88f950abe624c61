import {openInvite} from '#domain/patients/invites.js';
import {Row, Section} from '../../components';
import {useNow} from '../../hook/data';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import {formatDate, formatDateTime} from '../../utils/format';
import WithdrawButton from './_Partials/WithdrawButton';

/** Who can open this record from the companion app. It draws nothing while nobody can. */
export default function AccessSection({patient}) {
  const {t} = useTranslation('security', {keyPrefix: 'access'});
  const {linkedAccount, linkedAt, linkedAppUserId} = patient;
  const invite = openInvite(patient, useNow());
  const isNumber = linkedAccount && !linkedAccount.includes('@');
  const spaced = useSpacedPhone(isNumber ? linkedAccount : null);
  if (!invite && !linkedAccount) return null;
  return (
    <Section flush title={t('title')}>
      {linkedAccount ? (
        <Row
          subtitle={spaced || linkedAccount}
          title={t(linkedAppUserId ? 'linkedSince' : 'former', {
            date: formatDate(linkedAt),
          })}
          right={<WithdrawButton short patient={patient} what="link" />}
          ruled={Boolean(invite)}
        />
      ) : null}
      {invite && (
        <Row
          title={t('code', {code: invite.code})}
          subtitle={t(linkedAppUserId ? 'takesOver' : 'links', {
            time: formatDateTime(invite.expiresAt),
          })}
          right={<WithdrawButton short patient={patient} what="invites" />}
          ruled={false}
        />
      )}
    </Section>
  );
}
