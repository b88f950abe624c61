import {useState} from 'react';
import {NOTIFICATION_TOPICS} from '#domain/accounts/schemas.js';
import {
  Row,
  Screen,
  Section,
  Switch,
  Text,
  TimeBox,
  useToast,
} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import PermissionNotice from '../Reminders/PermissionNotice';
import ClosedAppNotice from './_Partials/ClosedAppNotice';
import usePreferences from './_Partials/usePreferences';

export default function NotificationSettings({navigation}) {
  const {t} = useTranslation('account');
  const toast = useToast();
  const {account, change} = usePreferences();
  const [typedTime, setTypedTime] = useState(null);
  const showFailure = (error) => toast(error.message, {tone: 'danger'});

  const setTopic = (topic, isOn) =>
    change(
      t(`notifications.topics.${topic}`),
      {notifications: {[topic]: isOn}},
      {notifications: {...account.notifications, [topic]: isOn}},
    ).catch(showFailure);

  const setTime = (reminderTime) => {
    setTypedTime(reminderTime);
    if (reminderTime)
      change(t('notifications.time'), {reminderTime}).catch(showFailure);
  };

  return (
    <Screen title={t('notifications.title')}>
      <PermissionNotice />
      <Section title={t('notifications.tellMe')}>
        {NOTIFICATION_TOPICS.map((topic) => (
          <Switch
            key={topic}
            label={t(`notifications.topics.${topic}`)}
            hint={t(`notifications.hints.${topic}`)}
            value={account.notifications[topic]}
            onChange={(isOn) => setTopic(topic, isOn)}
          />
        ))}
        <Text variant="caption" tone="muted">
          {t('notifications.privacy')}
        </Text>
        <ClosedAppNotice />
      </Section>
      <Section title={t('notifications.reminders')}>
        <TimeBox
          label={t('notifications.time')}
          hint={t('notifications.timeHint', {
            zone: account.timeZone.replace(/_/g, ' '),
          })}
          value={typedTime ?? account.reminderTime}
          onChange={setTime}
        />
      </Section>
      <Row
        icon="bell-ring-outline"
        title={t('notifications.list')}
        onPress={() => navigation.navigate('Reminders')}
      />
    </Screen>
  );
}
