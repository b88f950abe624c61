import {useState} from 'react';
import {View} from 'react-native';
import {formatMoney} from '#domain/money.js';
import {isPlanHeld} from '#domain/plans/changeover.js';
import {weekAtAGlance} from '#domain/plans/week.js';
import {layout} from '../../assets/styles';
import {
  Button,
  Fact,
  List,
  PatientStrip,
  Screen,
  Section,
  Text,
  useActionSheet,
} from '../../components';
import {useAccount, useIsOnline} from '../../hook/data';
import useOpenDocument from '../../hook/useOpenDocument';
import {useTranslation} from '../../hook/useTranslation';
import {formatDateTime} from '../../utils/format';
import ItemDetails from './_Partials/ItemDetails';
import Missing from './_Partials/Missing';
import StatusBadge from './_Partials/StatusBadge';
import TemplateDialog from './_Partials/TemplateDialog';
import WeekAtAGlance from './_Partials/WeekAtAGlance';
import {datesText, planHeadings} from './_Partials/timing';
import {usePatientPlans, usePublishedPlan} from './_Partials/usePlans';

function Overview({heading, plan}) {
  const {t} = useTranslation('plans');
  return (
    <>
      <View style={[layout.padded, layout.loose]}>
        <View style={layout.tight}>
          <StatusBadge status={heading.status} />
          <Text heading={2} variant="heading">
            {plan.title}
          </Text>
          <Text tone="muted">{heading.timing}</Text>
        </View>
        <WeekAtAGlance week={weekAtAGlance(plan.items)} />
      </View>
      <Section title={t('detail.items')} />
    </>
  );
}

function Provenance({heading, plan}) {
  const {t} = useTranslation('plans');
  const {currency} = useAccount();
  const publishedAt = formatDateTime(plan.publishedAt);
  return (
    <View style={[layout.padded, layout.stack]}>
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
  const openDocument = useOpenDocument();
  const isOnline = useIsOnline();
  const showActions = useActionSheet();
  if (!patient) return <Missing title={t('detail.title')} what="patient" />;

  const heading = planHeadings(patient.care, today).find(
    ({id}) => id === planId,
  );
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

  const print = () => openDocument(`/plans/${planId}/handout`);
  const actions = [
    {
      title: t('detail.print'),
      icon: 'printer-outline',
      disabledReason: !isOnline && t('needsConnection'),
      onPress: print,
    },
    {
      title: t('templates.saveAs'),
      icon: 'bookmark-plus-outline',
      onPress: () => setNaming(true),
    },
  ];
  const isHeld = isPlanHeld(patient.care, heading, today);
  const held = {label: t('onHold'), tone: 'warning', icon: 'pause'};
  return (
    <Screen
      title={t('detail.title')}
      pinned={<PatientStrip patient={patient} />}
      scroll={false}
      action={{
        icon: 'dots-horizontal',
        label: t('moreActions'),
        onPress: () => showActions({title: plan.title, actions}),
      }}
      footer={
        !patient.dischargedAt && (
          <Button
            title={t(heading.status === 'active' ? 'progressPlan' : 'copyPlan')}
            onPress={() =>
              navigation.replace('PlanEditor', {patientId, copyOf: planId})
            }
          />
        )
      }
    >
      <List
        cards
        data={plan.items}
        header={<Overview {...{heading, plan}} />}
        footer={<Provenance {...{heading, plan}} />}
        renderItem={({item}) => (
          <ItemDetails
            item={item}
            badge={isHeld && item.type === 'electro' && held}
          />
        )}
      />
      {isNaming && (
        <TemplateDialog plan={plan} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
