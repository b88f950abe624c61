import {useNavigation} from '@react-navigation/native';
import {Section, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import EntryRow from './_Partials/EntryRow';
import {useRecentEntries} from './_Partials/useTimeline';

const SHOWN = 1;

/** Sessions are left out, since the profile shows them by day. */
export default function RecentHistorySection({patientId}) {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const entries = useRecentEntries(patientId)?.slice(0, SHOWN);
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
        entries?.map((entry) => (
          <EntryRow
            key={entry.id}
            dated
            entry={entry}
            patientId={patientId}
            ruled={entry !== entries.at(-1)}
          />
        ))
      )}
    </Section>
  );
}
