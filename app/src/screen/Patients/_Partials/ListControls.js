import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PATIENT_STATUSES} from '#domain/care/index.js';
import {CASE_ORDERS} from '#domain/patients/caseload.js';
import {colors, layout, sizes, space} from '../../../assets/styles';
import {
  IconButton,
  Segments,
  Text,
  useActionSheet,
} from '../../../components/basics';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

function Choice({title, icon, options, value, onChange}) {
  const {t} = useTranslation('patients');
  const showActions = useActionSheet();
  const chosen = options.find((option) => option.value === value) ?? {
    label: value,
  };
  const actions = options.map((option) => ({
    title: option.label,
    icon: option === chosen ? 'radiobox-marked' : 'radiobox-blank',
    onPress: () => onChange(option.value),
  }));
  return (
    <IconButton
      icon={icon}
      tone={chosen === options[0] ? 'muted' : 'info'}
      label={t('list.choice', {title, chosen: chosen.label})}
      onPress={() => showActions({title, actions})}
    />
  );
}

export default function ListControls({cases, counts, view, onChange}) {
  const {t} = useTranslation('patients');
  const ownSites = useAccount()?.sites;
  // A site that the therapist has left stays on offer while a record names it.
  const sites = useMemo(
    () =>
      [
        ...new Set([
          ...(ownSites ?? []),
          ...cases.map(({patient}) => patient.site),
        ]),
      ].filter(Boolean),
    [ownSites, cases],
  );
  const narrowing = [
    view.site,
    view.order !== CASE_ORDERS[0] && t(`list.orders.${view.order}`),
  ].filter(Boolean);
  return (
    <>
      <View style={styles.controls}>
        <Segments
          style={styles.statuses}
          label={t('list.status')}
          value={view.status}
          onChange={(status) => onChange({...view, status})}
          options={PATIENT_STATUSES.map((value) => ({
            value,
            label: `${t(`status.${value}`)} ${counts[value]}`,
          }))}
        />
        <Choice
          title={t('list.sortBy')}
          icon="sort"
          value={view.order}
          onChange={(order) => onChange({...view, order})}
          options={CASE_ORDERS.map((value) => ({
            value,
            label: t(`list.orders.${value}`),
          }))}
        />
        {sites.length > 0 && (
          <Choice
            title={t('fields.site')}
            icon="map-marker-outline"
            value={view.site}
            onChange={(site) => onChange({...view, site})}
            options={[
              {value: null, label: t('list.allSites')},
              ...sites.map((site) => ({value: site, label: site})),
            ]}
          />
        )}
      </View>
      {narrowing.length > 0 && (
        <Text
          variant="label"
          tone="info"
          style={[layout.gutters, styles.narrowing]}
        >
          {narrowing.join(' · ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    borderTopWidth: sizes.rule,
    borderBottomWidth: sizes.rule,
    borderTopColor: colors.band,
    borderBottomColor: colors.rule,
  },
  statuses: {flexGrow: 1, flexShrink: 1, borderBottomWidth: 0},
  narrowing: {paddingTop: space.sm},
});
