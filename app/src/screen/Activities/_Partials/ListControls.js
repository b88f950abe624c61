import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Chip, Chips, IconButton, SearchField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';
import FilterDialog from './FilterDialog';

const VIEWS = ['upcoming', 'mine', 'past'];
const LONGEST_SEARCH = 200;

const FILTER_NAMES = {
  field: (t, field) => t(`fields.${field}`),
  online: (t, online) => t(online ? 'online' : 'inPerson'),
  from: (t, date) => t('filter.fromDate', {date: formatShortDate(date)}),
  to: (t, date) => t('filter.toDate', {date: formatShortDate(date)}),
  seatsFree: (t) => t('filter.seatsFree'),
};

/** `filter` holds only what is set, and is the query of the list as it stands. */
export default function ListControls({view, onView, filter, onFilter}) {
  const {t} = useTranslation('activities');
  const [isChoosing, setChoosing] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const showsSearch = isSearching || Boolean(filter.q);
  const active = Object.keys(FILTER_NAMES).filter((key) => key in filter);
  const change = (next) =>
    onFilter(omitBy(next, (value) => value == null || value === ''));

  return (
    <View style={layout.tight}>
      <View style={styles.bar}>
        <Chips
          label={t('views.label')}
          options={VIEWS.map((value) => ({value, label: t(`views.${value}`)}))}
          value={view}
          onChange={(chosen) => {
            setSearching(false);
            onView(chosen);
          }}
          style={layout.fill}
        />
        <IconButton
          icon={showsSearch ? 'magnify-close' : 'magnify'}
          label={t(showsSearch ? 'closeSearch' : 'openSearch')}
          onPress={() => {
            setSearching(!showsSearch);
            if (filter.q) change(omit(filter, 'q'));
          }}
        />
        <IconButton
          icon={active.length > 0 ? 'filter-check' : 'filter-outline'}
          label={t('filter.open', {count: active.length})}
          onPress={() => setChoosing(true)}
        />
      </View>
      {showsSearch && (
        <SearchField
          autoFocus={isSearching}
          label={t('search')}
          maxLength={LONGEST_SEARCH}
          value={filter.q ?? ''}
          onFocus={() => setSearching(true)}
          onChangeText={(q) => change({...filter, q})}
        />
      )}
      {active.length > 0 && (
        <View style={[layout.wrap, styles.active]}>
          {active.map((key) => {
            const name = FILTER_NAMES[key](t, filter[key]);
            return (
              <Chip
                key={key}
                icon="close"
                title={name}
                label={t('filter.remove', {name})}
                onPress={() => change(omit(filter, key))}
              />
            );
          })}
        </View>
      )}
      {isChoosing && (
        <FilterDialog
          filter={filter}
          onClose={() => setChoosing(false)}
          onApply={(chosen) => {
            setChoosing(false);
            change({...chosen, q: filter.q});
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', marginRight: -space.sm},
  active: {rowGap: 0, columnGap: space.xs},
});
