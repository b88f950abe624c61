import {startTransition, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../assets/styles';
import {SearchField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** Typing is answered first, and the rows follow. */
export default function SearchBar({onFocus, onSearch}) {
  const {t} = useTranslation('patients');
  const [typed, setTyped] = useState('');
  function type(text) {
    setTyped(text);
    startTransition(() => onSearch(text.trim()));
  }
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('list.search')}
        value={typed}
        onFocus={onFocus}
        onChangeText={type}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.primary,
  },
});
