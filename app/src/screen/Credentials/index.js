import {View} from 'react-native';
import {FIELDS_OF_PRACTICE} from '#domain/fields.js';
import {layout} from '../../assets/styles';
import {
  ChipsField,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../components';
import {useAccount} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import LicencePhotoField from './_Partials/LicencePhotoField';
import RejectionNotice from './_Partials/RejectionNotice';
import SiteFields from './_Partials/SiteFields';
import useCredentialsForm from './_Partials/useCredentialsForm';

export default function Credentials({navigation}) {
  const {t} = useTranslation('account');
  const toast = useToast();
  const account = useAccount();
  const {form, save, clearDraft} = useCredentialsForm(account, ({status}) => {
    toast(t(status === 'verified' ? 'credentials.saved' : 'credentials.sent'));
    navigation.goBack();
  });
  useLeaveGuard(form, clearDraft);
  const {control} = form;
  const isVerified = account.status === 'verified';

  return (
    <Screen
      title={t('credentials.title')}
      footer={
        <SubmitButton
          form={form}
          title={t(isVerified ? 'save' : 'credentials.submit')}
          onSubmit={save}
        />
      }
    >
      {account.status === 'rejected' && (
        <RejectionNotice reason={account.rejectReason} />
      )}
      {!account.status && (
        <View style={layout.padded}>
          <Text>{t('credentials.intro')}</Text>
        </View>
      )}
      <Section title={t('credentials.about')}>
        <TextField
          control={control}
          name="name"
          label={t('credentials.name')}
          hint={t('credentials.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="title"
          label={t('credentials.jobTitle')}
          placeholder={t('credentials.jobTitleExample')}
        />
        <ChipsField
          multiple
          control={control}
          name="specialties"
          label={t('credentials.specialties')}
          options={FIELDS_OF_PRACTICE.map((value) => ({
            value,
            label: t(`fields.${value}`),
          }))}
        />
      </Section>
      <Section title={t('credentials.sites')}>
        <SiteFields control={control} />
      </Section>
      <Section title={t('credentials.licence')}>
        <TextField
          control={control}
          name="licenceNo"
          label={t('credentials.licenceNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <LicencePhotoField control={control} name="licencePhotoUrl" />
      </Section>
    </Screen>
  );
}
