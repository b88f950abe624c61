import {memo, useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import {PERIOD_NAMES, periodNamed} from '#domain/progress/periods.js';
import {layout} from '../../assets/styles';
import {
  Button,
  List,
  Loading,
  PatientStrip,
  Row,
  Screen,
  Section,
  Segments,
  Text,
} from '../../components';
import {useRecord, useToday} from '../../hook/data';
import {useProgress} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';
import {formatDate, formatDay, formatShortDate} from '../../utils/format';
import {fieldText, joined} from '../../utils/planWords';
import OutcomesSection from '../FollowUps/Outcomes/OutcomesSection';
import AdherenceRow from './_Partials/AdherenceRow';
import {dayInWords} from './_Partials/dayWords';
import Figures from './_Partials/Figures';
import MissingDays from './_Partials/MissingDays';
import ProgressChart from './_Partials/ProgressChart';

const dateOf = ({date}) => date;

function Breakdown({progress: {items, weeks}, isWhole, error}) {
  const {t} = useTranslation('progress');
  const weekTitle = ({from, to}) =>
    from === to
      ? formatShortDate(to)
      : t('range', {from: formatShortDate(from), to: formatShortDate(to)});
  return (
    <>
      {!isWhole && !error && <Loading size="small" />}
      {isWhole && items.length > 0 && (
        <Section title={t('byItem')}>
          {items.map((item) => (
            <AdherenceRow
              key={item.id}
              title={joined([item.name, fieldText('side', item.side)])}
              adherence={item}
            />
          ))}
        </Section>
      )}
      {weeks.length > 1 && (
        <Section title={t('byWeek')}>
          {weeks.map((week) => (
            <AdherenceRow
              key={week.to}
              title={weekTitle(week)}
              adherence={week}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const SteadyOutcomes = memo(OutcomesSection);
const SteadyBreakdown = memo(Breakdown);

function PeriodReport({patient, periodName, onOpenDay}) {
  const {t} = useTranslation('progress');
  const today = useToday(patient.timeZone);
  const period = useMemo(
    () => periodNamed(periodName, patient.care, today),
    [periodName, patient.care, today],
  );
  const {progress, ...reading} = useProgress(patient, period);
  const [asText, setAsText] = useState(false);
  const days = useMemo(() => [...progress.days].reverse(), [progress]);

  // It is below the fold, so it is drawn a moment later, also when the server's days arrive.
  const {isWhole, error} = reading;
  const breakdown = useDeferredValue(
    useMemo(() => ({progress, isWhole, error}), [progress, isWhole, error]),
    null,
  );

  const header = (
    <View style={[layout.padded, layout.loose]}>
      <Text variant="strong">
        {t('range', {
          from: formatDate(period.from),
          to: formatDate(period.to),
        })}
      </Text>
      <Figures progress={progress} isWhole={isWhole} />
      {error && <MissingDays {...reading} />}
      {!asText && <ProgressChart progress={progress} onOpenDay={onOpenDay} />}
      {/* Below while it loads, so that the chart does not jump. */}
      {!error && <MissingDays {...reading} />}
      <Button
        compact
        variant="outline"
        icon={asText ? 'chart-bar' : 'format-list-bulleted'}
        title={t(asText ? 'chart.show' : 'chart.asText')}
        onPress={() => setAsText(!asText)}
      />
    </View>
  );
  return (
    <List
      data={asText ? days : []}
      keyExtractor={dateOf}
      header={header}
      footer={
        breakdown && (
          <>
            <SteadyOutcomes patientId={patient.id} period={period} />
            <SteadyBreakdown {...breakdown} />
          </>
        )
      }
      renderItem={({item: day}) => (
        <Row
          title={formatDay(day.date)}
          subtitle={dayInWords(day)}
          tone={day.flagged ? 'danger' : undefined}
          onPress={() => onOpenDay(day.date)}
        />
      )}
    />
  );
}

export default function Progress({navigation, route}) {
  const {t} = useTranslation('progress');
  const {patientId} = route.params;
  const patient = useRecord('patient', patientId);
  const [periodName, setPeriodName] = useState('month');
  return (
    <Screen
      scroll={false}
      title={t('title')}
      pinned={<PatientStrip patient={patient} />}
      action={{
        icon: 'email-edit-outline',
        label: t('history:letter.title'),
        onPress: () => navigation.navigate('Letter', {patientId}),
      }}
      error={!patient && {message: t('patientGone')}}
    >
      <Segments
        label={t('period')}
        options={PERIOD_NAMES.map((value) => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={periodName}
        onChange={setPeriodName}
      />
      <PeriodReport
        patient={patient}
        periodName={periodName}
        onOpenDay={(date) =>
          navigation.navigate('ProgressDay', {patientId, date})
        }
      />
    </Screen>
  );
}
