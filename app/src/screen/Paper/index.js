import {useCallback, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {addDays, datesFrom} from '#domain/calendar.js';
import {weekAround} from '#domain/progress/periods.js';
import {
  cellsOf,
  paperRows,
  paperSessions,
  weekToEnter,
} from '#domain/sessions/paper.js';
import {layout} from '../../assets/styles';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  Loading,
  PatientStrip,
  Screen,
  SubmitButton,
  Text,
  useLeaveGuard,
  useToast,
} from '../../components';
import {useDraftForm} from '../../hook/data';
import {useJournal, useRecentJournal} from '../../hook/useJournal';
import {useTranslation} from '../../hook/useTranslation';
import {formatShortDate} from '../../utils/format';
import withCase from '../PatientProfile/withCase';
import Grid from './Grid';
import useEnterSessions from './useEnterSessions';

const DAYS = 7;
const NO_TICKS = {ticks: {}};

const unbroken = (date) => formatShortDate(date).replace(' ', '\u00a0');

function WeekBar({period: {from, to}, today, isLocked, onMove}) {
  const {t} = useTranslation('progress');
  return (
    <View style={layout.spread}>
      <IconButton
        icon="chevron-left"
        label={t('week.earlier')}
        disabled={isLocked}
        onPress={() => onMove(addDays(to, -DAYS))}
      />
      <Text center variant="strong" style={layout.fill}>
        {t('range', {from: unbroken(from), to: unbroken(to)})}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('week.later')}
        disabled={isLocked || to >= today}
        onPress={() => onMove(addDays(to, DAYS))}
      />
    </View>
  );
}

/** Monday to Sunday, as on a printed sheet. It is saved before another week is opened. */
function Week({patient, today, lastDay, onMove, navigation}) {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const toast = useToast();
  const enterSessions = useEnterSessions(patient, today);
  const {form, clearDraft} = useDraftForm(`paper/${patient.id}/${lastDay}`, {
    defaultValues: NO_TICKS,
  });
  useLeaveGuard(form, clearDraft);
  const ticks = useWatch({control: form.control, name: 'ticks'});
  const period = useMemo(() => weekAround(lastDay), [lastDay]);
  const dates = useMemo(() => datesFrom(period.from, period.to), [period]);
  const {journal, isWhole, error, retry} = useJournal(patient, period);
  const rows = useMemo(
    () => paperRows(patient.care, journal, dates, today),
    [patient.care, journal, dates, today],
  );
  const cells = cellsOf(rows);
  const sessions = paperSessions(cells, ticks);

  const setCounts = useCallback(
    (chosen, countOf) => {
      const counts = Object.fromEntries(
        chosen.map((cell) => [cell.key, countOf(cell)]),
      );
      form.setValue(
        'ticks',
        {...form.getValues('ticks'), ...counts},
        {shouldDirty: true},
      );
    },
    [form],
  );

  async function save() {
    await enterSessions(sessions);
    clearDraft();
    toast(t('saved'));
    navigation.goBack();
  }

  // Today is not over, and what was entered before is not overwritten.
  const blank = cells.filter(({date, saved}) => date < today && saved === null);
  let content = <Grid {...{rows, dates, ticks}} onSet={setCounts} />;
  if (!isWhole)
    content = error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <Loading />
    );
  else if (rows.length === 0)
    content = <EmptyState icon="calendar-blank-outline" title={t('nothing')} />;
  return (
    <Screen
      noTyping
      title={t('title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabled={sessions.length === 0}
          onSubmit={save}
        />
      }
    >
      <View style={[layout.padded, layout.stack]}>
        <WeekBar {...{period, today, onMove}} isLocked={sessions.length > 0} />
        {blank.length > 0 && (
          <Button
            variant="outline"
            icon="check-all"
            title={t(lastDay >= today ? 'tickToYesterday' : 'tickAll')}
            onPress={() => setCounts(blank, ({bouts}) => bouts)}
          />
        )}
        <Text variant="caption" tone="muted">
          {t('hint')}
        </Text>
      </View>
      {content}
    </Screen>
  );
}

function PaperWeek(props) {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const {patient, today} = props;
  const recent = useRecentJournal(patient.id);
  // Chosen once, so that the days do not move under a finger.
  const [lastDay, setLastDay] = useState(null);
  if (!lastDay) {
    if (recent) setLastDay(weekToEnter(patient.care, recent, today).to);
    return <Screen loading title={t('title')} />;
  }
  return (
    <Week key={lastDay} {...props} lastDay={lastDay} onMove={setLastDay} />
  );
}

export default withCase(PaperWeek);
