import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PATIENT_STATUSES} from '#domain/care/index.js';
import {CASE_ORDERS} from '#domain/patients/caseload.js';
import {colors, layout, space} from '../../../assets/styles';
import {Chip, Segments, useActionSheet} from '../../../components/basics';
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
    <Chip
      icon={icon}
      title={chosen.label}
      label={t('list.choice', {title, chosen: chosen.label})}
      selected={chosen !== options[0]}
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
  return (
    <View style={styles.controls}>
      <Segments
        label={t('list.status')}
        value={view.status}
        onChange={(status) => onChange({...view, status})}
        options={PATIENT_STATUSES.map((value) => ({
          value,
          label: `${t(`status.${value}`)} ${counts[value]}`,
        }))}
      />
      <View style={[layout.wrap, styles.choices]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {borderTopWidth: space.sm, borderTopColor: colors.surface},
  choices: {
    rowGap: 0,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
