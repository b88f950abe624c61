import {View} from 'react-native';
import {layout} from '../../assets/styles';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Fact,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../components';
import {serverAddress} from '../../device/serverAddress';
import {shareText} from '../../device/share';
import {useIsOnline} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {
  useCalendarFeedQuery,
  useChangeCalendarFeedMutation,
} from '../../services/activities';
import useOpenLink from './_Partials/useOpenLink';

function FeedAddress({path}) {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const openLink = useOpenLink();
  const address = `${serverAddress()}${path}`;
  const share = () =>
    shareText(address).then(
      (outcome) => outcome === 'copied' && toast(t('feed.copied')),
      () => toast(t('unexpected'), {tone: 'danger'}),
    );
  return (
    <>
      <View style={layout.stack}>
        <Button
          icon="calendar-sync-outline"
          title={t('feed.subscribe')}
          onPress={() => openLink(address.replace(/^https?:/, 'webcal:'))}
        />
        <Button
          variant="outline"
          icon="share-variant-outline"
          title={t('feed.share')}
          onPress={share}
        />
        <Text variant="caption" tone="muted">
          {t('feed.elsewhere')}
        </Text>
      </View>
      <Card tone="default">
        <Fact label={t('feed.address')} value={address} />
      </Card>
      <Banner tone="warning" icon="lock-outline" message={t('feed.private')} />
    </>
  );
}

export default function CalendarFeed() {
  const {t} = useTranslation('activities');
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const {data: feed, error, refetch} = useCalendarFeedQuery();
  const [changeFeed, {isLoading, originalArgs: change}] =
    useChangeCalendarFeedMutation();
  const path = feed?.path;

  const buttonFor = (name, method) => ({
    title: t(`feed.${name}`),
    loading: isLoading && change === method,
    disabled: !isOnline,
    async onPress() {
      const ask = () =>
        confirm({
          title: t(`feed.${name}Title`),
          message: t('feed.oldStops'),
          confirmTitle: t(`feed.${name}`),
          destructive: true,
        });
      if (path && !(await ask())) return;
      const answer = await changeFeed(method);
      if (answer.error) toast(answer.error.message, {tone: 'danger'});
    },
  });
  const disabledReason = !isOnline && t('needsConnection');

  return (
    <Screen
      padded={Boolean(path)}
      title={t('feed.title')}
      loading={!feed && !error}
      error={!feed && error}
      onRetry={refetch}
    >
      {path ? (
        <>
          <Text>{t('feed.about')}</Text>
          <FeedAddress path={path} />
          <View>
            <Button variant="text" {...buttonFor('renew', 'POST')} />
            <Button
              variant="text"
              {...buttonFor('turnOff', 'DELETE')}
              disabledReason={disabledReason}
            />
          </View>
        </>
      ) : (
        <EmptyState
          icon="calendar-sync-outline"
          title={t('feed.heading')}
          message={t('feed.about')}
          action={{...buttonFor('turnOn', 'POST'), disabledReason}}
        />
      )}
    </Screen>
  );
}
