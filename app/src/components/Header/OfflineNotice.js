import {useNavigation, useRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {layout, sizes, space, tints} from '../../assets/styles';
import {useIsOnline, useLastUpdated, useUnsentCounts} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {formatRecent} from '../../utils/format';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';

const REVIEW_SCREENS = ['UnsentEdits', 'EditConflict'];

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

/** Says that the screen shows a saved copy, and leads to edits that have not been sent. */
export default function OfflineNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {waiting, refused} = useUnsentCounts();
  const isReviewing = REVIEW_SCREENS.includes(useRoute().name);
  const openUnsent = isReviewing
    ? undefined
    : () => navigation.navigate('UnsentEdits');
  return (
    <>
      {!isOnline && <Offline waiting={waiting} onPress={openUnsent} />}
      {refused > 0 && openUnsent && (
        <Strip
          tone="danger"
          icon="alert-circle-outline"
          message={t('connection.refused', {count: refused})}
          onPress={openUnsent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {paddingVertical: space.xs, paddingHorizontal: space.md},
});
