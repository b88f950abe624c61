import {zodResolver} from '@hookform/resolvers/zod';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {formatMoney} from '#domain/money.js';
import {dischargeSchema, isDeath} from '#domain/patients/schemas.js';
import {layout} from '../../assets/styles';
import {
  Banner,
  Checkbox,
  CheckboxField,
  Chips,
  Icon,
  PatientStrip,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../components';
import {useAccount, useDraftForm, useRecord} from '../../hook/data';
import useMayBeReminded from '../../hook/useMayBeReminded';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useActOnPatientMutation} from '../../services/patients';
import {remindedWords} from '../../utils/followUpWords';
import {formatDay} from '../../utils/format';
import ChangeEffect from '../Progress/ChangeEffect';
import useOpenGoals from './_Partials/useOpenGoals';
import withCase from './withCase';

const resolver = zodResolver(dischargeSchema);
const USUAL_REASONS = [
  'goalsMet',
  'ownChoice',
  'referred',
  'lostContact',
  'deceased',
];
const CONSEQUENCES = [
  ['plan', 'flag-checkered'],
  ['link', 'link-off'],
  ['history', 'history'],
];

const DISCHARGE = {kind: 'discharge'};

/** Discharge settles the consultation, which can book its fee. */
function ConsultationNotice({patient}) {
  const {t} = useTranslation('patients', {keyPrefix: 'discharge.consultation'});
  const {currency} = useAccount();
  const {status, fee} =
    useRecord('conversation', patient.id)?.consultation ?? {};
  if (status === 'requested')
    return <Banner tone="warning" message={t('declined')} />;
  if (status !== 'open') return null;
  return (
    <Banner
      tone="warning"
      message={t(fee > 0 ? 'paid' : 'free', {fee: formatMoney(fee, currency)})}
    />
  );
}

function DischargePatient({patient, summary, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'discharge'});
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [act] = useActOnPatientMutation();
  const booking = useRecord('followUpState', patient.id);
  const nextFollowUp = booking?.nextDate;
  const mayBeReminded = useMayBeReminded();
  const {form, clearDraft} = useDraftForm(`discharge ${patient.id}`, {
    resolver,
    defaultValues: {reason: '', keepFollowUp: false},
  });
  useLeaveGuard(form, clearDraft);
  const {control} = form;
  const [reason, keepsFollowUp] = useWatch({
    control,
    name: ['reason', 'keepFollowUp'],
  });
  const hasDied = isDeath({reason});
  const goals = useOpenGoals(
    patient,
    Boolean(reason?.startsWith(t('reasons.goalsMet'))),
  );
  const contexts = {
    plan: summary.activePlan ? undefined : 'none',
    history: hasDied ? 'deceased' : undefined,
  };

  async function save(body, goOn) {
    await act({patientId: patient.id, action: 'discharge', body}).unwrap();
    await goals.markTickedAsMet();
    await clearDraft();
    toast(t('done', {name: patient.name}));
    goOn();
  }

  const reasons = USUAL_REASONS.map((key) => t(`reasons.${key}`));
  return (
    <Screen
      padded
      title={t('title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <>
          {goals.tickedCount > 0 && (
            <Text center variant="label" aria-live="polite">
              {t('goalsTicked', {count: goals.tickedCount})}
            </Text>
          )}
          <SubmitButton
            form={form}
            title={t('saveAndWrite')}
            disabled={Boolean(whyNotOnline)}
            onSubmit={(body) =>
              save(body, () =>
                navigation.replace('Letter', {patientId: patient.id}),
              )
            }
          />
          <SubmitButton
            quiet
            form={form}
            variant="outline"
            title={t('save')}
            disabledReason={whyNotOnline}
            onSubmit={(body) => save(body, navigation.goBack)}
          />
        </>
      }
    >
      <Text variant="heading">{t('question', {name: patient.name})}</Text>
      <View style={layout.stack}>
        {CONSEQUENCES.filter(
          ([key]) => key !== 'link' || patient.linkedAppUserId,
        ).map(([key, icon]) => (
          <View key={key} style={layout.columns}>
            <Icon name={icon} tone="muted" />
            <Text style={layout.fill}>
              {t(`consequences.${key}`, {context: contexts[key]})}
            </Text>
          </View>
        ))}
        <ConsultationNotice patient={patient} />
        {nextFollowUp &&
          !keepsFollowUp &&
          !hasDied &&
          mayBeReminded(patient, booking) && (
            <Banner tone="warning" message={remindedWords(booking)} />
          )}
        {patient.care.plans.length > 0 && (
          <ChangeEffect
            patient={patient}
            change={DISCHARGE}
            hasDied={hasDied}
          />
        )}
      </View>
      <View style={layout.stack}>
        <TextField
          optional
          multiline
          short
          control={control}
          name="reason"
          label={t('reason')}
        />
        {(!reason || reasons.includes(reason)) && (
          <Chips
            label={t('usualReasons')}
            options={reasons.map((label) => ({value: label, label}))}
            value={reason}
            onChange={(text) =>
              form.setValue('reason', text, {shouldDirty: true})
            }
          />
        )}
      </View>
      {goals.ticks.length > 0 && (
        <View>
          <Text variant="label">{t('goals')}</Text>
          {goals.ticks.map(({id, ...tick}) => (
            <Checkbox key={id} {...tick} />
          ))}
        </View>
      )}
      {nextFollowUp && !hasDied && (
        <CheckboxField
          control={control}
          name="keepFollowUp"
          label={t('keepFollowUp', {date: formatDay(nextFollowUp)})}
        />
      )}
    </Screen>
  );
}

export default withCase(DischargePatient);
