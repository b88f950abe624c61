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

const choicesOf = (options, chosen, choose) =>
  options.map(({value, label}) => ({
    title: label,
    icon: value === chosen ? 'radiobox-marked' : 'radiobox-blank',
    onPress: () => choose(value),
  }));

export default function ListControls({cases, counts, view, onChange}) {
  const {t} = useTranslation('patients');
  const showActions = useActionSheet();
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

  function offerChoices() {
    const orders = CASE_ORDERS.map((value) => ({
      value,
      label: t(`list.orders.${value}`),
    }));
    const places = [
      {value: null, label: t('list.allSites')},
      ...sites.map((site) => ({value: site, label: site})),
    ];
    showActions({
      title: t('list.arrange'),
      groups: [
        {
          title: t('list.sortBy'),
          actions: choicesOf(orders, view.order, (order) =>
            onChange({...view, order}),
          ),
        },
        {
          title: t('fields.site'),
          actions:
            sites.length > 0
              ? choicesOf(places, view.site, (site) =>
                  onChange({...view, site}),
                )
              : [],
        },
      ],
    });
  }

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
        <IconButton
          icon="tune-variant"
          label={t('list.arrange')}
          onPress={offerChoices}
        />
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
    paddingHorizontal: space.sm,
    borderTopWidth: sizes.rule,
    borderBottomWidth: sizes.rule,
    borderTopColor: colors.band,
    borderBottomColor: colors.rule,
  },
  statuses: {flex: 1, borderBottomWidth: 0},
  narrowing: {paddingTop: space.sm},
});
