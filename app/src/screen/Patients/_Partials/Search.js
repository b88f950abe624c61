import {startTransition, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {prepareSearch} from '#domain/patients/caseload.js';
import {colors, layout, space} from '../../../assets/styles';
import {SearchField} from '../../../components/basics';
import {useTranslation} from '../../../hook/useTranslation';
import SearchResults from './SearchResults';

/** A covered layer stays mounted, so that showing it again draws nothing anew. page.css reads `dataSet`. */
function Layer({isCovered, children}) {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      dataSet={{screen: isCovered ? 'covered' : 'shown'}}
      style={[
        StyleSheet.absoluteFill,
        isCovered ? styles.covered : styles.shown,
      ]}
    >
      {children}
    </View>
  );
}

/** The search field, over its children, which the results cover while it holds words. */
export default function Search({cases, children}) {
  const {t} = useTranslation('patients');
  const [typed, setTyped] = useState('');
  // The last words searched for, and null until the field is entered.
  const [query, setQuery] = useState(null);
  const isSearching = typed.trim() !== '';

  function getReady() {
    prepareSearch(cases);
    startTransition(() => setQuery((last) => last ?? ''));
  }

  function type(text) {
    setTyped(text);
    if (text.trim()) setQuery(text.trim());
  }

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label={t('list.search')}
          value={typed}
          onFocus={getReady}
          onChangeText={type}
        />
      </View>
      <View style={layout.fill}>
        <Layer isCovered={isSearching}>{children}</Layer>
        {query !== null && (
          <Layer isCovered={!isSearching}>
            <SearchResults cases={cases} query={query} />
          </Layer>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.primary,
  },
  shown: {zIndex: 1, backgroundColor: colors.white},
  covered: {zIndex: 0},
});
