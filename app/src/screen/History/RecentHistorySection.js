import {useNavigation} from '@react-navigation/native';
import {Section, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import EntryRow from './_Partials/EntryRow';
import {useRecentEntries} from './_Partials/useTimeline';

/** The latest entry. Sessions are left out, since the profile shows them by day. */
export default function RecentHistorySection({patientId}) {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const entries = useRecentEntries(patientId);
  const isEmpty = entries?.length === 0;
  return (
    <Section
      flush={!isEmpty}
      title={t('title')}
      action={{
        title: t('seeAll'),
        label: t('seeAllLabel'),
        onPress: () => navigation.navigate('History', {patientId}),
      }}
    >
      {isEmpty ? (
        <Text tone="muted">{t('emptyHint')}</Text>
      ) : (
        entries && (
          <EntryRow
            dated
            entry={entries[0]}
            patientId={patientId}
            ruled={false}
          />
        )
      )}
    </Section>
  );
}
