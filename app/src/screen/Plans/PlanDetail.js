import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isItemHeld, nextDateOf} from '#domain/care/index.js';
import {formatMoney} from '#domain/money.js';
import {
  itemsOfPhase,
  phaseIndexNear,
  phaseSpans,
} from '#domain/plans/phases.js';
import {weekAtAGlance} from '#domain/plans/week.js';
import {layout, space} from '../../assets/styles';
import {
  BelowTheFold,
  Button,
  Fact,
  List,
  PatientStrip,
  Screen,
  Section,
  Text,
  useActionSheet,
} from '../../components';
import {useAccount} from '../../hook/data';
import useHandoutActions from '../../hook/useHandoutActions';
import {useTranslation} from '../../hook/useTranslation';
import {formatDateTime} from '../../utils/format';
import ItemDetails from './_Partials/ItemDetails';
import Missing from './_Partials/Missing';
import PhaseHeading from './_Partials/PhaseHeading';
import PhaseTabs from './_Partials/PhaseTabs';
import {PlanBadges} from './_Partials/StatusBadge';
import TemplateDialog from './_Partials/TemplateDialog';
import WeekAtAGlance from './_Partials/WeekAtAGlance';
import {datesText, planHeadings} from './_Partials/timing';
import usePhaseSteps from './_Partials/usePhaseSteps';
import {usePatientPlans, usePublishedPlan} from './_Partials/usePlans';

const CARDS_IN_VIEW = 5;

function Overview({heading, plan, phase, onPhase}) {
  const {t} = useTranslation('plans');
  const spans = phaseSpans(plan);
  return (
    <>
      <View style={[layout.padded, layout.tight]}>
        <Text heading={2} variant="heading">
          {plan.title}
        </Text>
        <Text tone="muted">{heading.timing}</Text>
        <PlanBadges heading={heading} />
      </View>
      {spans.length > 0 ? (
        <Section flush title={t('phases.title')}>
          <PhaseTabs count={spans.length} value={phase} onChange={onPhase} />
          <View style={[layout.gutters, styles.phase]}>
            <PhaseHeading phase={spans[phase]} />
          </View>
        </Section>
      ) : (
        <Section title={t('detail.items')} />
      )}
    </>
  );
}

function Provenance({heading, plan, items}) {
  const {t} = useTranslation('plans');
  const {currency} = useAccount();
  const publishedAt = formatDateTime(plan.publishedAt);
  return (
    <View style={[layout.padded, layout.stack]}>
      <WeekAtAGlance week={weekAtAGlance(items)} />
      <Fact
        label={t('detail.writtenFor')}
        value={datesText(heading.startDate, heading.endDate)}
      />
      <Fact label={t('detail.published')} value={publishedAt} />
      <Fact
        label={t('labels.fee')}
        value={plan.fee ? formatMoney(plan.fee, currency) : null}
      />
      <Fact
        label={t('detail.reviewed')}
        value={plan.reviewedContraindications}
      />
    </View>
  );
}

export default function PlanDetail({navigation, route}) {
  const {t} = useTranslation('plans');
  const {patientId, planId} = route.params;
  const {patient, today} = usePatientPlans(patientId);
  const {plan, isLoading, error, retry} = usePublishedPlan(patientId, planId);
  const [isNaming, setNaming] = useState(false);
  const handoutActions = useHandoutActions();
  const showActions = useActionSheet();
  const [chosenPhase, setPhase] = useState(route.params.phase);
  const heading =
    patient && planHeadings(patient.care, today).find(({id}) => id === planId);
  const steps = usePhaseSteps(plan, heading, today, patient?.care);
  if (!patient) return <Missing title={t('detail.title')} what="patient" />;
  if (!plan || !heading) {
    return (
      <Screen
        title={t('detail.title')}
        loading={isLoading || !error}
        error={error}
        onRetry={retry}
      />
    );
  }

  const write = (params) => () =>
    navigation.replace('PlanEditor', {patientId, ...params});
  const isActive = heading.status === 'active';
  const renew = {title: t('renewPlan'), onPress: write({copyOf: planId})};
  const change = {title: t('changePlan'), onPress: write({changeOf: planId})};
  const nextDate = nextDateOf(patient.care, planId, today);
  const phase =
    chosenPhase ?? phaseIndexNear(plan, nextDate ?? heading.runsUntil);
  const actions = [
    ...steps,
    heading.standing !== 'ended' && {
      title: t('care:hold.title'),
      icon: 'hand-back-left-outline',
      onPress: () => navigation.navigate('HoldTreatment', {patientId}),
    },
    isActive && {...renew, icon: 'autorenew'},
    ...handoutActions(plan, phase),
    {
      title: t('templates.saveAs'),
      icon: 'bookmark-plus-outline',
      onPress: () => setNaming(true),
    },
  ];
  const items = itemsOfPhase(plan.items, phase);
  const isHeld = (item) =>
    nextDate !== null &&
    isItemHeld(
      patient.care,
      {planId, position: plan.items.indexOf(item)},
      nextDate,
    );
  const held = {label: t('onHold'), tone: 'warning', icon: 'pause'};
  return (
    <Screen
      title={t('detail.title')}
      noTyping
      pinned={<PatientStrip patient={patient} />}
      scroll={false}
      action={{
        icon: 'dots-horizontal',
        label: t('moreActions'),
        onPress: () => showActions({title: plan.title, actions}),
      }}
      footer={
        !patient.dischargedAt && <Button {...(isActive ? change : renew)} />
      }
    >
      <List
        cards
        initialNumToRender={CARDS_IN_VIEW}
        data={items}
        header={<Overview {...{heading, plan, phase}} onPhase={setPhase} />}
        footer={
          <BelowTheFold>
            <Provenance {...{heading, plan, items}} />
          </BelowTheFold>
        }
        renderItem={({item}) => (
          <ItemDetails item={item} badge={isHeld(item) && held} />
        )}
      />
      {isNaming && (
        <TemplateDialog plan={plan} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({phase: {paddingTop: space.sm}});
