import {StyleSheet, TextInput, View} from 'react-native';
import {colors, inputs, radius, space} from '../assets/styles';
import {useTranslation} from '../hook/useTranslation';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...props
}) {
  const {t} = useTranslation();
  return (
    <View style={[inputs.box, styles.box, style]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={inputs.text}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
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
