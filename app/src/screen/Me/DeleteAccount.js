import {useState} from 'react';
import {deletion} from '#domain/accounts/schemas.js';
import {
  Banner,
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useConfirm,
  useSchemaForm,
} from '../../components';
import {
  useAccount,
  useRecords,
  useSession,
  useUnsentCounts,
} from '../../hook/data';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useRequestCodeMutation} from '../../services/account';
import CodeField from '../Auth/CodeField';
import ResendButton from '../Auth/ResendButton';

function Consequences() {
  const {t} = useTranslation('security', {keyPrefix: 'deletion'});
  const {waiting, refused} = useUnsentCounts();
  const unsent = waiting + refused;
  const inTherapy = useRecords('patient').filter(
    ({linkedAppUserId, onPaper, dischargedAt}) =>
      !dischargedAt && (linkedAppUserId || onPaper),
  ).length;
  return (
    <>
      {inTherapy > 0 && (
        <Banner
          tone="warning"
          title={t('inTherapy', {count: inTherapy})}
          message={t('handOver')}
        />
      )}
      {unsent > 0 && (
        <Banner tone="warning" message={t('unsent', {count: unsent})} />
      )}
      <Text>{t('goes')}</Text>
      <Text>{t('stays')}</Text>
    </>
  );
}

export default function DeleteAccount() {
  const {t} = useTranslation('security');
  const {hasPassword, phone} = useAccount();
  const {deleteAccount} = useSession();
  const {whyNotOnline} = useServerAccess();
  const confirm = useConfirm();
  const [requestCode] = useRequestCodeMutation();
  const [hasCode, setHasCode] = useState(false);
  const form = useSchemaForm(deletion, {password: '', code: ''});

  const sendCode = () =>
    requestCode({phone})
      .unwrap()
      .then(() => setHasCode(true));

  const remove = async (proof) => {
    const isSure = await confirm({
      title: t('deletion.question'),
      message: t('deletion.final'),
      confirmTitle: t('deletion.confirm'),
      destructive: true,
    });
    if (isSure) await deleteAccount(proof);
  };

  const step =
    hasPassword || hasCode
      ? {title: t('deletion.action'), tone: 'danger', onSubmit: remove}
      : {title: t('deletion.sendCode'), onSubmit: sendCode};

  return (
    <Screen
      padded
      title={t('deletion.title')}
      footer={
        <SubmitButton form={form} disabledReason={whyNotOnline} {...step} />
      }
    >
      <Consequences />
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('password.yours')}
        />
      )}
      {hasCode && (
        <>
          <CodeField
            control={form.control}
            name="code"
            label={t('account:code.label')}
          />
          <ResendButton onResend={sendCode} />
        </>
      )}
    </Screen>
  );
}
