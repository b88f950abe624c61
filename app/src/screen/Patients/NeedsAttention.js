import partition from 'lodash/partition';
import {List, Screen} from '../../components';
import {useRefresh} from '../../hook/data';
import {useAllClear} from '../../hook/useAllClear';
import {isWaiting, useCaseload, useReasons} from '../../hook/useCaseload';
import {useTranslation} from '../../hook/useTranslation';
import AttentionRow from './_Partials/AttentionRow';

const renderRow = ({item}) => <AttentionRow {...item} />;

export default function NeedsAttention() {
  const {t} = useTranslation('patients');
  const [waiting, attention] = partition(useReasons(useCaseload()), isWaiting);
  const {onRefresh} = useRefresh();
  const {icon, title} = useAllClear();
  return (
    <Screen scroll={false} title={t('attention.title')}>
      <List
        sections={[
          {key: 'now', data: attention},
          {key: 'waiting', title: t('attention.waiting'), data: waiting},
        ]}
        renderItem={renderRow}
        onRefresh={onRefresh}
        empty={{icon, title}}
      />
    </Screen>
  );
}
