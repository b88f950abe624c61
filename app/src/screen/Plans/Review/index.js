import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '#domain/money.js';
import {precedingPlanId} from '#domain/plans/changeover.js';
import {
  planDraft,
  publishablePlan,
  reviewProblem,
} from '#domain/plans/schemas.js';
import {space} from '../../../assets/styles';
import {
  Banner,
  Button,
  Checkbox,
  EmptyState,
  Fact,
  FieldError,
  Loading,
  PatientStrip,
  Screen,
  Section,
  Text,
  useToast,
} from '../../../components';
import {useAccount, useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {usePublishPlanMutation} from '../../../services/plans';
import Contraindications from '../_Partials/Contraindications';
import ItemDetails from '../_Partials/ItemDetails';
import Missing from '../_Partials/Missing';
import {usePatientPlans, usePublishedPlan} from '../_Partials/usePlans';
import Changeover from './Changeover';
import Changes from './Changes';

const EDITOR_AND_REVIEW = 2;

function Items({patient, draft, today}) {
  const {t} = useTranslation('plans');
  const earlierId = precedingPlanId(patient.care, draft, today);
  const {plan, isLoading, error} = usePublishedPlan(patient.id, earlierId);
  if (isLoading) return <Loading />;
  if (plan) return <Changes earlier={plan} draft={draft} />;
  return (
    <Section title={t('detail.items')}>
      {error && <Banner tone="warning" message={t('review.notCompared')} />}
      {draft.items.map((item) => (
        <ItemDetails key={item.id} item={item} />
      ))}
    </Section>
  );
}

function useObstacle(patient, draft) {
  const {t} = useTranslation('plans');
  const {status} = useAccount();
  const isOnline = useIsOnline();
  if (draft.unsent === 'refused') return t('review.refused');
  if (patient.dischargedAt) return t('review.discharged');
  if (status !== 'verified') return t('review.unverified');
  return isOnline ? null : t('review.offline');
}

function Review({patient, draft, today, publishing}) {
  const {t} = useTranslation('plans');
  const {currency} = useAccount();
  const obstacle = useObstacle(patient, draft);
  const scrollRef = useRef(null);
  // The tick holds the text that it was given for, so a change undoes it.
  const [reviewed, setReviewed] = useState(null);
  const [hasTried, setTried] = useState(false);
  const problem = reviewProblem(patient.contraindications, reviewed);

  function publish() {
    setTried(true);
    if (problem) scrollRef.current?.scrollTo({y: 0});
    else publishing.start(draft, reviewed);
  }

  return (
    <Screen
      title={t('review.title')}
      pinned={<PatientStrip patient={patient} />}
      scrollRef={scrollRef}
      footer={
        <>
          <FieldError message={publishing.error?.message} />
          <Button
            title={t('review.publish')}
            loading={publishing.isBusy}
            disabledReason={obstacle}
            onPress={publish}
          />
        </>
      }
    >
      <View style={styles.head}>
        <View>
          <Text heading={2} variant="heading">
            {draft.title}
          </Text>
          <Text tone="muted">{t('weeks', {count: draft.weeks})}</Text>
        </View>
        {Boolean(patient.contraindications) && (
          <View style={styles.tick}>
            <Contraindications patient={patient} />
            <Checkbox
              label={t('review.tick')}
              value={!problem}
              error={hasTried || reviewed ? problem : null}
              onChange={(isTicked) =>
                setReviewed(isTicked ? patient.contraindications : null)
              }
            />
          </View>
        )}
        <Changeover {...{patient, draft, today}} />
        <Fact
          label={t('labels.fee')}
          value={draft.fee ? formatMoney(draft.fee, currency) : null}
        />
      </View>
      <Items {...{patient, draft, today}} />
    </Screen>
  );
}

/** The last look before publishing. It opens over the editor, which has saved the draft. */
export default function PlanReview({navigation, route}) {
  const {t} = useTranslation('plans');
  const {patientId, planId} = route.params;
  const {patient, today, drafts} = usePatientPlans(patientId);
  const [publishPlan, {error}] = usePublishPlanMutation();
  const toast = useToast();
  // Publishing changes the records, and the screen must not follow while it closes.
  const [frozen, setFrozen] = useState(null);
  const live = {patient, draft: drafts.find(({id}) => id === planId)};
  const shown = frozen ?? live;

  async function start(draft, reviewedContraindications) {
    setFrozen(live);
    const seen = planDraft.parse(draft);
    const answer = await publishPlan({
      id: planId,
      seen,
      reviewedContraindications,
    });
    if (answer.error) return setFrozen(null);
    toast(t('review.published'));
    if (navigation.isFocused()) navigation.pop(EDITOR_AND_REVIEW);
  }

  const title = t('review.title');
  if (!shown.patient) return <Missing title={title} what="patient" />;
  if (!shown.draft) return <Missing title={title} what="draft" />;
  if (!publishablePlan.safeParse(shown.draft).success) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="clipboard-edit-outline"
          title={t('review.incomplete')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }
  return (
    <Review
      {...shown}
      today={today}
      publishing={{start, error, isBusy: frozen !== null}}
    />
  );
}

const styles = StyleSheet.create({
  head: {padding: space.md, gap: space.inset},
  tick: {gap: space.xs},
});
