import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {planIdOn} from '#domain/care/index.js';
import {layout} from '../../assets/styles';
import {Button, Card, Section, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {nameOf, summaryOf} from '../../utils/planWords';
import ItemLine from './_Partials/ItemLine';
import {DraftRow, PublishedRow} from './_Partials/PlanRows';
import StatusBadge from './_Partials/StatusBadge';
import {planHeadings} from './_Partials/timing';
import {usePatientPlans, usePublishedPlan} from './_Partials/usePlans';

const ITEMS_SHOWN = 4;

function LatestPlan({patientId, heading}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const {plan} = usePublishedPlan(patientId, heading.id);
  const items = heading.status === 'active' ? (plan?.items ?? []) : [];
  return (
    <Card
      onPress={() =>
        navigation.navigate('PlanDetail', {patientId, planId: heading.id})
      }
    >
      <View>
        <View style={layout.columns}>
          <Text variant="subheading" style={layout.fill}>
            {heading.title}
          </Text>
          <StatusBadge status={heading.status} />
        </View>
        <Text variant="caption" tone="muted">
          {heading.timing}
        </Text>
      </View>
      {items.slice(0, ITEMS_SHOWN).map((item) => (
        <ItemLine
          key={item.id}
          type={item.type}
          name={nameOf(item)}
          summary={summaryOf(item)}
        />
      ))}
      {items.length > ITEMS_SHOWN && (
        <Text variant="label" tone="info">
          {t('section.more', {count: items.length - ITEMS_SHOWN})}
        </Text>
      )}
    </Card>
  );
}

/** The profile's plan: the latest, any that runs until it starts, and the drafts. */
export default function PlanSection({patientId}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const {patient, today, drafts} = usePatientPlans(patientId);
  if (!patient) return null;

  const [latest, ...earlier] = planHeadings(patient.care, today);
  const runningId = planIdOn(patient.care, today);
  const outgoing = earlier.find(({id}) => id === runningId);
  const write = (params) =>
    navigation.navigate('PlanEditor', {patientId, ...params});
  const allPlans = {
    title: t('section.all'),
    onPress: () => navigation.navigate('PatientPlans', {patientId}),
  };
  return (
    <Section flush title={t('section.title')} action={latest && allPlans}>
      {outgoing && <PublishedRow patientId={patientId} heading={outgoing} />}
      {drafts.map((draft) => (
        <DraftRow key={draft.id} patientId={patientId} draft={draft} />
      ))}
      <View style={[layout.padded, layout.stack]}>
        {latest ? (
          <LatestPlan patientId={patientId} heading={latest} />
        ) : (
          <Text tone="muted">{t('section.none')}</Text>
        )}
        {!patient.dischargedAt && (
          <View style={layout.wrap}>
            {latest && (
              <Button
                compact
                variant="outline"
                icon="trending-up"
                title={t('progressPlan')}
                onPress={() => write({copyOf: latest.id})}
              />
            )}
            <Button
              compact
              variant="outline"
              icon="plus"
              title={t('newPlan')}
              onPress={() => write()}
            />
          </View>
        )}
      </View>
    </Section>
  );
}
