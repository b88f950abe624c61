import {zodResolver} from '@hookform/resolvers/zod';
import {memo, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {letterEntry} from '#domain/letters/history.js';
import {
  distinctPeriods,
  LETTER_PERIODS,
  letterPeriod,
} from '#domain/letters/periods.js';
import {letterSchema} from '#domain/letters/schemas.js';
import {layout, space} from '../../assets/styles';
import {
  Button,
  ChipsField,
  DateField,
  PatientStrip,
  Screen,
  SubmitButton,
  SwitchField,
  Text,
  TextField,
  useToast,
} from '../../components';
import {
  useDraftForm,
  useIsOnline,
  useQueueEdit,
  useRecord,
  useToday,
} from '../../hook/data';
import useOpenDocument from '../../hook/useOpenDocument';
import {useTranslation} from '../../hook/useTranslation';
import {nowInstant} from '../../utils/clock';
import {formatDate} from '../../utils/format';
import {newId} from '../../utils/newId';
import OutcomesSummary from '../FollowUps/Outcomes/OutcomesSummary';
import {useFollowUpRecord} from '../FollowUps/useFollowUps';
import withCase from '../PatientProfile/withCase';

const OWN_DATES = 'other';

// A named period is kept by its name, so that a draft finished next week reaches to then.
const periodOf = ({period, from, to}, facts) =>
  period === OWN_DATES ? {from, to} : letterPeriod(period, facts);

const resolver = (values, facts, options) =>
  zodResolver(
    z.preprocess(
      (typed) => ({...typed, ...periodOf(typed, facts)}),
      letterSchema,
    ),
  )(values, facts, options);

function Figures({control, patientId, facts}) {
  const {t} = useTranslation('history');
  const openDocument = useOpenDocument();
  const isOnline = useIsOnline();
  const [period, ownFrom, ownTo, withNotes] = useWatch({
    control,
    name: ['period', 'from', 'to', 'withNotes'],
  });
  const {from, to} = periodOf({period, from: ownFrom, to: ownTo}, facts);
  return (
    <View style={layout.stack}>
      <ChipsField
        control={control}
        name="period"
        label={t('progress:period')}
        hint={t('status.between', {
          from: formatDate(from),
          until: formatDate(to),
        })}
        options={[...distinctPeriods(period, facts), OWN_DATES].map(
          (value) => ({
            value,
            label: t(`letter.periods.${value}`),
          }),
        )}
      />
      {period === OWN_DATES &&
        ['from', 'to'].map((name) => (
          <DateField
            key={name}
            control={control}
            name={name}
            label={t(`letter.${name}`)}
            max={facts.today}
          />
        ))}
      <OutcomesSummary
        patientId={patientId}
        period={{from, to}}
        style={styles.flush}
      />
      <Text variant="caption" tone="muted">
        {t('letter.contents')}
      </Text>
      <SwitchField
        control={control}
        name="withNotes"
        label={t('letter.withNotes')}
      />
      <Button
        variant="outline"
        icon="eye-outline"
        title={t('letter.preview')}
        disabledReason={!isOnline && t('needsConnection')}
        onPress={() =>
          openDocument(
            `/patients/${patientId}/summary?from=${from}&to=${to}&withNotes=${withNotes}`,
          )
        }
      />
    </View>
  );
}

const SteadyFigures = memo(Figures);

function Form({navigation, patient, facts, recipient, refused}) {
  const {t} = useTranslation('history');
  const toast = useToast();
  const isOnline = useIsOnline();
  const queueEdit = useQueueEdit();
  const openDocument = useOpenDocument();
  const {form, clearDraft} = useDraftForm(`letter ${patient.id}`, {
    resolver,
    context: facts,
    defaultValues: {
      recipient,
      opinion: '',
      recommendation: '',
      withNotes: false,
      period: refused ? OWN_DATES : LETTER_PERIODS[0],
      ...letterPeriod(LETTER_PERIODS[0], facts),
      ...refused,
    },
  });
  const {control} = form;

  async function issue({id = newId(), ...values}) {
    const letter = {...values, id};
    await queueEdit({
      label: t('letter.unsent', {name: patient.name}),
      method: 'POST',
      path: `/patients/${patient.id}/letters`,
      body: letter,
      shows: [
        {
          kind: 'patientHistory',
          id: patient.id,
          list: 'items',
          put: letterEntry(letter, nowInstant()),
        },
      ],
      fix: {name: 'Letter', params: {patientId: patient.id, refused: letter}},
    });
    clearDraft();
    navigation.goBack();
    toast(t(isOnline ? 'letter.issued' : 'letter.waiting'));
    if (isOnline) openDocument(`/letters/${id}`);
  }

  return (
    <Screen
      padded
      title={t(patient.dischargedAt ? 'letter.dischargeTitle' : 'letter.title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <SubmitButton
          form={form}
          icon={isOnline ? 'printer-outline' : undefined}
          title={t(isOnline ? 'letter.issueAndPrint' : 'letter.issue')}
          onSubmit={issue}
        />
      }
    >
      <TextField
        optional
        control={control}
        name="recipient"
        label={t('letter.recipient')}
        autoFocus={!recipient}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('opinion')}
      />
      <TextField
        multiline
        control={control}
        name="opinion"
        label={t('letter.opinion')}
        autoFocus={Boolean(recipient)}
      />
      <TextField
        optional
        multiline
        short
        control={control}
        name="recommendation"
        label={t('letter.recommendation')}
      />
      <SteadyFigures {...{control, facts}} patientId={patient.id} />
    </Screen>
  );
}

function Letter({navigation, route, patient}) {
  const {t} = useTranslation('history');
  const {measured: followUps, isRead} = useFollowUpRecord(patient.id);
  const history = useRecord('patientHistory', patient.id);
  const today = useToday(patient.timeZone);
  const {care} = patient;
  const facts = useMemo(
    () => ({care, followUps, today}),
    [care, followUps, today],
  );
  if (!isRead || history === undefined)
    return <Screen loading title={t('letter.title')} />;
  const last = history?.items.find(({kind}) => kind === 'letter');
  return (
    <Form
      {...{navigation, patient, facts}}
      recipient={patient.referrer || last?.data.recipient || ''}
      refused={route.params.refused}
    />
  );
}

export default withCase(Letter);

const styles = StyleSheet.create({
  flush: {paddingLeft: 0, paddingRight: 0, paddingVertical: space.xs},
});
