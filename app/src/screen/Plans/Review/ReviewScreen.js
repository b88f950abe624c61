import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '#domain/money.js';
import {lastDayOf} from '#domain/plans/changeover.js';
import {withLineages} from '#domain/plans/lineage.js';
import {cautionsOf, publishingObstacle} from '#domain/plans/review.js';
import {reviewProblem} from '#domain/plans/schemas.js';
import {space} from '../../../assets/styles';
import {
  Banner,
  Button,
  Checkbox,
  Fact,
  FieldError,
  PatientStrip,
  Screen,
  Text,
} from '../../../components';
import {useAccount, useIsOnline} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import {joined} from '../../../utils/planWords';
import ChangeEffect from '../../Progress/ChangeEffect';
import PublishOptions from '../../Progress/PublishOptions';
import Contraindications from '../_Partials/Contraindications';
import Items from './Items';
import SideClashes from './SideClashes';

const NO_OPTIONS = {stop: [], release: []};
const NEWS = ['unlinked', 'paper'];

function Heading({plan, today}) {
  const {t} = useTranslation('plans');
  const {title, startDate, weeks, phases} = plan;
  return (
    <View>
      <Text heading={2} variant="heading">
        {title}
      </Text>
      <Text tone="muted">
        {joined([
          startDate > today && t('timing.starts', {day: formatDay(startDate)}),
          t('weeks', {count: weeks}),
          phases.length > 0 && t('phases.count', {count: phases.length}),
          t('timing.ends', {day: formatDay(lastDayOf(plan))}),
        ])}
      </Text>
    </View>
  );
}

/** The last look before publishing. `publishing` comes from `usePublishing`. */
export default function ReviewScreen({
  title,
  patient,
  draft,
  today,
  publishing,
}) {
  const {t} = useTranslation('plans');
  const account = useAccount();
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  // The tick holds the text that it was given for, so a change undoes it.
  const [reviewed, setReviewed] = useState(null);
  const [hasTried, setTried] = useState(false);
  const [options, setOptions] = useState(NO_OPTIONS);
  const plan = useMemo(
    () => ({...draft, items: withLineages(draft.items)}),
    [draft],
  );
  const change = useMemo(
    () => ({kind: 'publish', plan, ...options}),
    [plan, options],
  );
  const problem = reviewProblem(patient.contraindications, reviewed);
  const obstacle = publishingObstacle({draft, patient, account, isOnline});

  function publish() {
    setTried(true);
    if (problem) scrollRef.current?.scrollTo({y: 0});
    else publishing.start({...options, reviewedContraindications: reviewed});
  }

  return (
    <Screen
      noTyping
      title={title}
      pinned={<PatientStrip patient={patient} />}
      scrollRef={scrollRef}
      footer={
        <>
          <FieldError message={publishing.error?.message} />
          <Button
            title={t('review.publish')}
            loading={publishing.isBusy}
            disabledReason={
              obstacle &&
              t(`review.${obstacle}`, {
                context: publishing.isSaved ? undefined : 'unsaved',
              })
            }
            onPress={publish}
          />
        </>
      }
    >
      <View style={styles.head}>
        <Heading {...{plan, today}} />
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
        <SideClashes draft={plan} diagnosis={patient.diagnosis} />
        {cautionsOf(plan, patient, today).map((caution) => (
          <Banner
            key={caution}
            tone={NEWS.includes(caution) ? 'info' : 'warning'}
            message={t(`review.cautions.${caution}`, {
              day: formatDay(plan.startDate),
            })}
          />
        ))}
        <ChangeEffect patient={patient} change={change} />
        <PublishOptions
          patient={patient}
          draft={plan}
          value={options}
          onChange={setOptions}
        />
        <Fact
          label={t('labels.fee')}
          value={plan.fee ? formatMoney(plan.fee, account.currency) : null}
        />
      </View>
      <Items {...{patient, today}} draft={plan} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: {padding: space.md, gap: space.inset},
  tick: {gap: space.xs},
});
