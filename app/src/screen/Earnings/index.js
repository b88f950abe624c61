import {useState} from 'react';
import {List, Screen, Section} from '../../components';
import {usePagedRows, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useEarningsInfiniteQuery} from '../../services/earnings';
import {formatMonth} from '../../utils/format';
import EarningRow from './_Partials/EarningRow';
import MonthSummary from './_Partials/MonthSummary';

const renderItem = ({item}) => <EarningRow earning={item} />;

export default function Earnings() {
  const {t} = useTranslation('earnings');
  const thisMonth = useToday().slice(0, 7);
  const [month, setMonth] = useState(thisMonth);
  const query = useEarningsInfiniteQuery(month);
  const rows = usePagedRows(query);

  return (
    <Screen blue scroll={false} title={t('title')}>
      <List
        {...rows}
        renderItem={renderItem}
        header={
          <>
            <MonthSummary
              month={month}
              thisMonth={thisMonth}
              totals={query.currentData?.pages[0]}
              onChoose={setMonth}
            />
            {rows.data?.length > 0 && <Section title={t('entries')} />}
          </>
        }
        empty={{
          title: t('emptyTitle', {month: formatMonth(month)}),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
}
