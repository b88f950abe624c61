import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {itemsOfPhase, phaseIndexNear} from '#domain/plans/phases.js';
import {layout, sizes} from '../../assets/styles';
import {Button, Card, Section, Text, useActionSheet} from '../../components';
import Figure from '../../components/Figure';
import {useTranslation} from '../../hook/useTranslation';
import {joined} from '../../utils/planWords';
import {DraftRow, PublishedRow} from './_Partials/PlanRows';
import {PlanBadges} from './_Partials/StatusBadge';
import {planHeadings} from './_Partials/timing';
import usePhaseSteps from './_Partials/usePhaseSteps';
import {usePatientPlans, usePublishedPlan} from './_Partials/usePlans';

const PICTURES_SHOWN = 4;

function LatestPlan({patientId, heading, plan, today}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const isAhead = plan && heading.standing !== 'ended';
  const phase = isAhead ? phaseIndexNear(plan, today) : null;
  const items = isAhead ? itemsOfPhase(plan.items, phase) : [];
  return (
    <Card
      onPress={() =>
        navigation.navigate('PlanDetail', {patientId, planId: heading.id})
      }
    >
      <View style={layout.tight}>
        <View>
          <Text variant="subheading">
            {joined([heading.title, plan?.phases[phase]?.title])}
          </Text>
          <Text variant="caption" tone="muted">
            {heading.timing}
          </Text>
        </View>
        <PlanBadges heading={heading} />
      </View>
      {items.length > 0 && (
        <View style={layout.wrap}>
          {items.slice(0, PICTURES_SHOWN).map((item) => (
            <Figure
              key={item.id}
              item={{...item, side: null}}
              size={sizes.control}
            />
          ))}
          <Text variant="caption" tone="muted">
            {t('itemCount', {count: items.length})}
          </Text>
        </View>
      )}
    </Card>
  );
}

function PlanButtons({patientId, heading, plan, today, care}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const showActions = useActionSheet();
  const steps = usePhaseSteps(plan, heading, today, care);
  const write = (params) => () =>
    navigation.navigate('PlanEditor', {patientId, ...params});
  const buttons = [
    heading?.status === 'active' && {
      title: t('changePlan'),
      onPress: write({changeOf: heading.id}),
    },
    heading?.standing === 'ended' && {
      title: t('renewPlan'),
      onPress: write({copyOf: heading.id}),
    },
    steps.length > 0 && {
      title: t('phases.move'),
      onPress: () => showActions({title: heading.timing, actions: steps}),
    },
    {title: t('newPlan'), onPress: write()},
  ];
  return (
    <View style={layout.wrap}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.title} compact variant="outline" {...button} />
      ))}
    </View>
  );
}

/** The profile's plan: the latest, any that runs until it starts, and the drafts. */
export default function PlanSection({patientId}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const {patient, today, drafts, otherDrafts} = usePatientPlans(patientId);
  const [heading, ...earlier] = patient
    ? planHeadings(patient.care, today)
    : [];
  const {plan} = usePublishedPlan(patientId, heading?.id);
  if (!patient) return null;

  const latest = {patientId, heading, plan, today, care: patient.care};
  const outgoing = earlier.filter(({standing}) => standing !== 'ended');
  const allPlans = (heading || otherDrafts.length > 0) && {
    title: t('section.all'),
    onPress: () => navigation.navigate('PatientPlans', {patientId}),
  };
  return (
    <Section flush title={t('section.title')} action={allPlans}>
      {outgoing.map((each) => (
        <PublishedRow key={each.id} patientId={patientId} heading={each} />
      ))}
      {drafts.map((draft) => (
        <DraftRow key={draft.id} patientId={patientId} draft={draft} />
      ))}
      <View style={[layout.padded, layout.stack]}>
        {heading ? (
          <LatestPlan {...latest} />
        ) : (
          <Text tone="muted">{t('section.none')}</Text>
        )}
        {!patient.dischargedAt && <PlanButtons {...latest} />}
      </View>
    </Section>
  );
}
