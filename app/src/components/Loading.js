import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, space} from '../assets/styles';
import {useTranslation} from '../hook/useTranslation';

export default function Loading({size = 'large'}) {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={size}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: space.md}});
