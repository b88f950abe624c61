import orderBy from 'lodash/orderBy';
import {
  Badge,
  Button,
  List,
  Row,
  Screen,
  useConfirm,
  useToast,
} from '../../components';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutEverywhereMutation,
} from '../../services/account';
import {formatDateTime} from '../../utils/format';

function DeviceRow({device}) {
  const {t} = useTranslation('account');
  const confirm = useConfirm();
  const toast = useToast();
  const [signOutDevice, {isLoading}] = useSignOutDeviceMutation();
  const name = device.name ?? t('devices.unnamed');

  const signOut = async () => {
    const isSure = await confirm({
      title: t('devices.question', {name}),
      message: t('devices.effect'),
      confirmTitle: t('signOut.action'),
    });
    if (!isSure) return;
    const {error} = await signOutDevice(device.id);
    if (error) toast(error.message, {tone: 'danger'});
  };

  return (
    <Row
      title={name}
      subtitle={t('devices.times', {
        first: formatDateTime(device.firstSignInAt ?? device.createdAt),
        last: formatDateTime(device.lastUsedAt),
      })}
      right={
        device.current ? (
          <Badge tone="info" label={t('devices.current')} />
        ) : (
          <Button
            compact
            variant="outline"
            title={t('signOut.action')}
            label={t('devices.signOut', {name})}
            loading={isLoading}
            onPress={signOut}
          />
        )
      }
    />
  );
}

function SignOutEverywhere() {
  const {t} = useTranslation('account');
  const confirm = useConfirm();
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [signOutEverywhere, {isLoading}] = useSignOutEverywhereMutation();

  const signOut = async () => {
    const isSure = await confirm({
      title: t('devices.everywhereQuestion'),
      message: t('devices.everywhereEffect'),
      confirmTitle: t('signOut.action'),
    });
    if (!isSure) return;
    const {error} = await signOutEverywhere();
    toast(
      error?.message ?? t('devices.everywhereDone'),
      error && {tone: 'danger'},
    );
  };

  return (
    <Button
      variant="outline"
      title={t('devices.everywhere')}
      loading={isLoading}
      disabledReason={whyNotOnline}
      onPress={signOut}
    />
  );
}

const renderDevice = ({item}) => <DeviceRow device={item} />;

export default function Devices() {
  const {t} = useTranslation('account');
  const {data, isLoading, error, refetch} = useDevicesQuery();
  return (
    <Screen
      title={t('devices.title')}
      scroll={false}
      footer={<SignOutEverywhere />}
    >
      <List
        data={orderBy(data?.items, ['current', 'lastUsedAt'], ['desc', 'desc'])}
        renderItem={renderDevice}
        loading={isLoading}
        error={error}
        onRefresh={refetch}
      />
    </Screen>
  );
}
