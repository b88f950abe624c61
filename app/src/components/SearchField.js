import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../assets/styles';
import useIsCramped from '../hook/useIsCramped';
import {useTranslation} from '../hook/useTranslation';
import Icon from './Icon';
import IconButton from './IconButton';
import InputLine from './InputLine';

export default function SearchField({label, value, onChangeText, ...props}) {
  const {t} = useTranslation();
  const isCramped = useIsCramped();
  const clear = value ? (
    <IconButton
      icon="close-circle"
      tone="muted"
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
    />
  ) : null;
  return (
    <InputLine
      left={<Icon name="magnify" tone="muted" />}
      right={clear}
      boxStyle={styles.box}
      role="searchbox"
      aria-label={label}
      placeholder={isCramped ? t('search') : label}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.sm,
    borderColor: colors.surface,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
});
