import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {REGIONS} from '#domain/exercises/catalogue/index.js';
import {OWN} from '#domain/exercises/shelf.js';
import {layout, space} from '../../../assets/styles';
import {Chips, SearchField} from '../../../components';
import useDrawnCount from '../../../hook/useDrawnCount';
import {useTranslation} from '../../../hook/useTranslation';

export const ALL = 'all';

const CHIPS_IN_VIEW = 6;

const RegionChips = memo(({hasOwn, ...chips}) => {
  const {t} = useTranslation('exercises');
  const regions = [ALL, ...(hasOwn ? [OWN] : []), ...REGIONS];
  const drawnCount = useDrawnCount(regions.length, CHIPS_IN_VIEW);
  return (
    <Chips
      scroll
      label={t('region')}
      options={regions
        .slice(0, drawnCount)
        .map((value) => ({value, label: t(`regions.${value}`)}))}
      {...chips}
    />
  );
});

function Filters({typed, onType, region, onRegion, hasOwn}) {
  const {t} = useTranslation('exercises');
  return (
    <View style={styles.filters}>
      <View style={layout.gutters}>
        <SearchField
          label={t('picker.search')}
          value={typed}
          onChangeText={onType}
        />
      </View>
      <RegionChips hasOwn={hasOwn} value={region} onChange={onRegion} />
    </View>
  );
}

export default memo(Filters);

const styles = StyleSheet.create({
  filters: {gap: space.xs, paddingBottom: space.xs},
});
