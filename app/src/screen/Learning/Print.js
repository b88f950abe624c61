import {useWatch} from 'react-hook-form';
import {wholeYear, yearOf} from '#domain/learning/record.js';
import {printSchema} from '#domain/learning/schemas.js';
import {
  Chips,
  DateField,
  Screen,
  SubmitButton,
  SwitchField,
  Text,
  useSchemaForm,
} from '../../components';
import {useIsOnline, useToday} from '../../hook/data';
import useOpenDocument from '../../hook/useOpenDocument';
import {useTranslation} from '../../hook/useTranslation';

const spanOfYears = (first, last) => ({
  from: wholeYear(first).from,
  to: wholeYear(last).to,
});

// Regulators look at one year or at the last two.
const presetsIn = (year) => [
  {label: `${year}`, ...wholeYear(year)},
  {label: `${year - 1}`, ...wholeYear(year - 1)},
  {label: `${year - 1}–${year}`, ...spanOfYears(year - 1, year)},
];

export default function LearningPrint({route}) {
  const {t} = useTranslation('learning');
  const isOnline = useIsOnline();
  const openDocument = useOpenDocument();
  const thisYear = yearOf(useToday());
  const presets = presetsIn(thisYear);
  const form = useSchemaForm(printSchema, {
    ...wholeYear(route.params?.year ?? thisYear),
    reflections: false,
    photos: true,
  });
  const {control} = form;
  const {from, to} = useWatch({control});

  function choose(label) {
    const preset = presets.find((each) => each.label === label);
    form.reset({...form.getValues(), from: preset.from, to: preset.to});
  }

  const opening = (path) => (query) =>
    openDocument(`${path}?${new URLSearchParams(query)}`);

  return (
    <Screen
      padded
      title={t('print.title')}
      footer={
        <>
          <SubmitButton
            form={form}
            icon="printer-outline"
            title={t('print.open')}
            disabled={!isOnline}
            onSubmit={opening('/learning/record')}
          />
          <SubmitButton
            quiet
            form={form}
            variant="outline"
            icon="table-arrow-down"
            title={t('print.csv')}
            disabledReason={!isOnline && t('needsConnection')}
            onSubmit={opening('/learning/record.csv')}
          />
        </>
      }
    >
      <Chips
        label={t('print.period')}
        options={presets.map(({label}) => ({value: label, label}))}
        value={
          presets.find((each) => each.from === from && each.to === to)?.label
        }
        onChange={choose}
      />
      {['from', 'to'].map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          label={t(`print.${name}`)}
        />
      ))}
      {['reflections', 'photos'].map((name) => (
        <SwitchField
          key={name}
          control={control}
          name={name}
          label={t(`print.${name}`)}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('print.how')}
      </Text>
    </Screen>
  );
}
