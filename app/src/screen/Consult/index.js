import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {useMemo} from 'react';
import {Banner, List, Screen} from '../../components';
import {
  useHasConversations,
  useHasSynced,
  useRecords,
  useRefresh,
  useSocket,
} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import ConversationRow, {lastActivity} from './_Partials/ConversationRow';
import RequestRow from './_Partials/RequestRow';

const isRequest = ({consultation}) => consultation?.status === 'requested';

const renderItem = ({item}) =>
  isRequest(item) ? (
    <RequestRow conversation={item} />
  ) : (
    <ConversationRow conversation={item} />
  );

export default function Consult({navigation}) {
  const {t} = useTranslation('consult');
  const conversations = useRecords('conversation');
  const hasSynced = useHasSynced();
  const hasConversations = useHasConversations();
  const {onRefresh} = useRefresh();
  const {live} = useSocket();

  const sections = useMemo(() => {
    const [requests, others] = partition(conversations, isRequest);
    return [
      {
        title: t('inbox.requests'),
        data: orderBy(requests, 'consultation.expiresAt'),
      },
      {
        title: requests.length > 0 ? t('inbox.conversations') : null,
        data: orderBy(others, lastActivity, 'desc'),
      },
    ];
  }, [conversations, t]);

  return (
    <Screen reviewBanner scroll={false} title={t('tabs.Consult')}>
      {!live && <Banner flush tone="muted" message={t('blocked.offline')} />}
      <List
        sections={sections}
        renderItem={renderItem}
        loading={!hasSynced || !hasConversations}
        onRefresh={onRefresh}
        empty={{
          icon: 'message-text-outline',
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
          action: {
            title: t('inbox.emptyAction'),
            variant: 'outline',
            onPress: () => navigation.navigate('Patients'),
          },
        }}
      />
    </Screen>
  );
}
