import {useNavigation, useRoute} from '@react-navigation/native';
import moment from 'moment-timezone';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layout, sizes, space, tints} from '../../assets/styles';
import {
  useAppUpdate,
  useClockOffsetMs,
  useCopyHealth,
  useIsOnline,
  useLastUpdated,
  useLosses,
  useUnsentCounts,
} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {formatRecent} from '../../utils/format';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';

const REVIEW_SCREENS = ['UnsentEdits', 'EditConflict'];
const WRONG_CLOCK_MS = 5 * 60_000;

function Strip({tone, icon, message, onPress}) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      {...(onPress && {onPress})}
      style={[layout.row, styles.strip, tints[tone]]}
    >
      <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      <Text aria-live="polite" variant="label" tone={tone} style={layout.fill}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" tone={tone} />}
    </Frame>
  );
}

function Offline({waiting, onPress}) {
  const {t} = useTranslation();
  const lastUpdated = useLastUpdated();
  const parts = [
    lastUpdated
      ? t('connection.offlineSince', {time: formatRecent(lastUpdated)})
      : t('connection.offline'),
    waiting > 0 && t('connection.waiting', {count: waiting}),
  ];
  return (
    <Strip
      tone="warning"
      icon="cloud-off-outline"
      message={parts.filter(Boolean).join(' · ')}
      onPress={waiting > 0 ? onPress : undefined}
    />
  );
}

function AppTooOld() {
  const {t} = useTranslation('offline');
  const {stage, update} = useAppUpdate();
  if (!stage) return null;
  return (
    <Strip
      tone="warning"
      icon="update"
      message={t(`update.${stage}`)}
      onPress={update}
    />
  );
}

function CopyFaults() {
  const {t} = useTranslation();
  const {isStored, isWhole} = useCopyHealth();
  if (isStored && isWhole) return null;
  const message = t(isWhole ? 'connection.notStored' : 'connection.notWhole');
  return (
    <Strip tone="warning" icon="database-alert-outline" message={message} />
  );
}

function WrongClock() {
  const {t} = useTranslation();
  const offsetMs = useClockOffsetMs();
  if (Math.abs(offsetMs) <= WRONG_CLOCK_MS) return null;
  const amount = moment.duration(offsetMs).humanize();
  const key = offsetMs < 0 ? 'connection.clockFast' : 'connection.clockSlow';
  return (
    <Strip
      tone="warning"
      icon="clock-alert-outline"
      message={t(key, {amount})}
    />
  );
}

/** Says that the screen shows a saved copy, and leads to edits that have not been sent. */
function OfflineNotice({blue}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {waiting, refused} = useUnsentCounts();
  const {losses} = useLosses();
  const screen = useRoute().name;
  const isOverBlue = blue && screen !== 'Conversation';
  const isReviewing = REVIEW_SCREENS.includes(screen);
  const openUnsent = isReviewing
    ? undefined
    : () => navigation.navigate('UnsentEdits');
  return (
    <>
      {!isOnline && <Offline waiting={waiting} onPress={openUnsent} />}
      <AppTooOld />
      <CopyFaults />
      {screen === 'Patients' && <WrongClock />}
      {losses.length > 0 && screen !== 'ServerLosses' && (
        <Strip
          tone="danger"
          icon="backup-restore"
          message={t('connection.losses')}
          onPress={() => navigation.navigate('ServerLosses')}
        />
      )}
      {refused > 0 && openUnsent && (
        <Strip
          tone="danger"
          icon="alert-circle-outline"
          message={t('connection.refused', {count: refused})}
          onPress={openUnsent}
        />
      )}
      {isOverBlue && (!isOnline || refused > 0 || losses.length > 0) && (
        <View style={styles.blueMargin} />
      )}
    </>
  );
}

export default memo(OfflineNotice);

const styles = StyleSheet.create({
  // What continues a blue header has no margin of its own at the top.
  blueMargin: {height: space.sm, backgroundColor: colors.primary},
  strip: {paddingVertical: space.xs, paddingHorizontal: space.md},
});
