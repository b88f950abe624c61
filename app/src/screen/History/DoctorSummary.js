import isEqual from 'lodash/isEqual';
import {useWatch} from 'react-hook-form';
import {
  daysEndingOn,
  periodSchema,
  wholePlan,
} from '#domain/progress/periods.js';
import {
  Banner,
  Chips,
  DateField,
  PatientStrip,
  Screen,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../components';
import {openLink} from '../../device/links';
import {useIsOnline, useRecord, useToday} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useShortLinkMutation} from '../../services/files';

const schema = periodSchema();

function presetsFor(patient, today) {
  const plan = patient && wholePlan(patient.care, today);
  return {
    // To today, so that a follow-up after the plan's end is in it.
    ...(plan && {plan: {from: plan.from, to: today}}),
    month: daysEndingOn(today, 28),
    quarter: daysEndingOn(today, 84),
  };
}

export default function DoctorSummary({route}) {
  const {t} = useTranslation('history');
  const {patientId} = route.params;
  const patient = useRecord('patient', patientId);
  const today = useToday();
  const isOnline = useIsOnline();
  const [makeLink] = useShortLinkMutation();
  const presets = presetsFor(patient, today);
  const form = useSchemaForm(schema, presets.plan ?? presets.month);
  const period = useWatch({control: form.control});
  const names = Object.keys(presets);

  async function openSummary({from, to}) {
    const path = `/patients/${patientId}/summary?from=${from}&to=${to}`;
    const {url} = await makeLink(path).unwrap();
    await openLink(url);
  }

  return (
    <Screen
      padded
      title={t('summary.title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <SubmitButton
          form={form}
          icon="printer-outline"
          title={t('summary.open')}
          disabledReason={!isOnline && t('needsConnection')}
          onSubmit={openSummary}
        />
      }
    >
      <Text tone="muted">{t('summary.contents')}</Text>
      <Chips
        label={t('progress:period')}
        options={names.map((value) => ({
          value,
          label: t(`summary.periods.${value}`),
        }))}
        value={names.find((name) => isEqual(presets[name], period))}
        onChange={(name) => form.reset(presets[name])}
      />
      {['from', 'to'].map((name) => (
        <DateField
          key={name}
          control={form.control}
          name={name}
          label={t(`summary.${name}`)}
          max={today}
        />
      ))}
      <Banner message={t('summary.how')} />
    </Screen>
  );
}
