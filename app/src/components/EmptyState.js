import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../assets/styles';
import {useTranslation} from '../hook/useTranslation';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

export default function EmptyState({icon, title, message, action, children}) {
  return (
    <View style={styles.page}>
      {icon && (
        <View style={[layout.centered, styles.disc]}>
          <Icon name={icon} tone="info" size={sizes.iconLarge} />
        </View>
      )}
      <Text center variant="heading">
        {title}
      </Text>
      {message ? (
        <Text center tone="muted">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  if (error?.status === 404) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('gone.title')}
        message={t('gone.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('loadFailed')}
      message={error?.message ?? t('unexpected')}
      action={
        onRetry && {title: t('retry'), variant: 'outline', onPress: onRetry}
      }
    />
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.blueTint,
  },
  action: {marginTop: space.sm, minWidth: '60%', maxWidth: '100%'},
});
