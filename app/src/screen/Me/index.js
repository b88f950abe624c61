import {useState} from 'react';
import {formatMoney} from '#domain/money.js';
import {Fact, Row, Screen, Section} from '../../components';
import ReviewBanner from '../../components/Header/ReviewBanner';
import {useAccount, useRefresh, useUnsentCounts} from '../../hook/data';
import useSpacedPhone from '../../hook/useSpacedPhone';
import {useTranslation} from '../../hook/useTranslation';
import ContactLineRow from './_Partials/ContactLineRow';
import FeeDialog from './_Partials/FeeDialog';
import Identity from './_Partials/Identity';
import SignOutRow from './_Partials/SignOutRow';
import SignInAdvice from './SignInAdvice';

export default function Me({navigation}) {
  const {t} = useTranslation('account');
  const account = useAccount();
  const phone = useSpacedPhone(account.phone);
  const {onRefresh} = useRefresh();
  const {waiting, refused} = useUnsentCounts();
  const [isEditingFee, setEditingFee] = useState(false);
  const {consultationFee: fee, currency} = account;
  const unsent = waiting + refused;
  const opening = (name) => () => navigation.navigate(name);

  return (
    <Screen noTyping blue title={t('tabs.Me')} onRefresh={onRefresh}>
      <Identity account={account} />
      <ReviewBanner />
      <SignInAdvice flush />
      {account.status && (
        <Section
          title={t('me.practice')}
          action={{
            title: t('edit'),
            label: t('me.editCredentials'),
            onPress: opening('Credentials'),
          }}
        >
          <Fact
            label={t('credentials.specialties')}
            value={account.specialties
              .map((field) => t(`fields.${field}`))
              .join(', ')}
          />
          <Fact
            label={t('credentials.sites')}
            value={account.sites.join('\n')}
          />
          <Fact label={t('credentials.licenceNo')} value={account.licenceNo} />
        </Section>
      )}
      <Section flush title={t('exercises:own.section')}>
        <Row
          icon="human-handsup"
          title={t('exercises:own.title')}
          onPress={opening('OwnExercises')}
        />
        <Row
          icon="bookmark-outline"
          title={t('plans:templates.title')}
          onPress={opening('PlanTemplates')}
        />
        <ContactLineRow />
      </Section>
      <Section flush title={t('me.income')}>
        <Row
          icon="chart-box-outline"
          title={t('me.earnings')}
          onPress={opening('Earnings')}
        />
        <Row
          icon="tag-outline"
          title={t('fee.title')}
          value={fee ? formatMoney(fee, currency) : t('fee.free')}
          ruled={false}
          onPress={() => setEditingFee(true)}
        />
      </Section>
      <Section flush title={t('me.account')}>
        <Row
          icon="bell-outline"
          title={t('notifications.title')}
          onPress={opening('NotificationSettings')}
        />
        <Row
          icon="cloud-upload-outline"
          title={t('me.unsent')}
          value={unsent || t('me.nothingUnsent')}
          onPress={opening('UnsentEdits')}
        />
        <Row
          icon="shield-account-outline"
          title={t('security:title')}
          subtitle={account.email ?? phone}
          onPress={opening('Security')}
        />
        <Row
          icon="file-lock-outline"
          title={t('privacy')}
          onPress={opening('PrivacyNotice')}
        />
        <SignOutRow unsent={unsent} />
      </Section>
      {isEditingFee && <FeeDialog onClose={() => setEditingFee(false)} />}
    </Screen>
  );
}
