import {List, Screen} from '../../components';
import {useRefresh} from '../../hook/data';
import {useAttention, useCaseload} from '../../hook/useCaseload';
import {useTranslation} from '../../hook/useTranslation';
import AttentionRow from './_Partials/AttentionRow';
import {useAllClear} from './_Partials/useAllClear';

const renderRow = ({item}) => <AttentionRow {...item} />;

export default function NeedsAttention() {
  const {t} = useTranslation('patients');
  const attention = useAttention(useCaseload());
  const {onRefresh} = useRefresh();
  const {icon, title} = useAllClear();
  return (
    <Screen scroll={false} title={t('attention.title')}>
      <List
        data={attention}
        renderItem={renderRow}
        onRefresh={onRefresh}
        empty={{icon, title}}
      />
    </Screen>
  );
}
