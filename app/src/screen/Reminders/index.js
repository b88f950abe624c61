import partition from 'lodash/partition';
import {useMemo} from 'react';
import {View} from 'react-native';
import {earliestFirst, ringing} from '#domain/follow-ups/due.js';
import {layout} from '../../assets/styles';
import {List, Row, Screen} from '../../components';
import {useAccount, useHasSynced, useNow, useRefresh} from '../../hook/data';
import useDueList from '../../hook/useDueList';
import {useTranslation} from '../../hook/useTranslation';
import ActivityReminder, {
  useListedReminders,
} from '../Activities/ActivityReminder';
import DueRow from '../FollowUps/DueRow';
import useDueActions from '../FollowUps/useDueActions';
import PermissionNotice from './PermissionNotice';

/** The therapist's own reminders. It stands in for notifications where they are off. */
export default function Reminders({navigation}) {
  const {t} = useTranslation('reminders');
  const account = useAccount();
  const now = useNow();
  const {overdue, today, upcoming} = useDueList();
  const activities = useListedReminders();
  const {onAction, dialog} = useDueActions();
  const {onRefresh} = useRefresh();
  const hasSynced = useHasSynced();

  const sections = useMemo(() => {
    const due = earliestFirst([...overdue, ...today]);
    const rung = new Set(
      ringing(
        due.map(({state}) => state),
        account,
        now,
      ),
    );
    const [waiting, later] = partition(due, ({state}) => rung.has(state));
    return [
      {key: 'now', title: t('list.now'), data: waiting},
      {key: 'later', title: t('list.later'), data: later},
      {
        key: 'activities',
        title: t('list.activities'),
        data: activities,
      },
      {
        key: 'upcoming',
        title: t('list.upcoming'),
        data: earliestFirst(upcoming),
      },
    ];
  }, [overdue, today, upcoming, activities, account, now, t]);

  const renderItem = ({item, section}) =>
    section.key === 'activities' ? (
      <View style={layout.padded}>
        <ActivityReminder {...item} />
      </View>
    ) : (
      <DueRow
        patient={item.patient}
        state={item.state}
        onAction={onAction}
        canSnooze={section.key !== 'upcoming'}
      />
    );

  return (
    <Screen title={t('title')} scroll={false}>
      <List
        sections={sections}
        renderItem={renderItem}
        loading={!hasSynced}
        onRefresh={onRefresh}
        header={
          <>
            <PermissionNotice />
            <Row
              icon="clock-outline"
              title={t('list.time')}
              value={account.reminderTime}
              onPress={() =>
                navigation.navigate('NotificationSettings', undefined, {
                  pop: true,
                })
              }
            />
          </>
        }
        empty={{
          icon: 'bell-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
      {dialog}
    </Screen>
  );
}
