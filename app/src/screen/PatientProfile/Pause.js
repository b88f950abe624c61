import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {addDays} from '#domain/calendar.js';
import {isPausedOn, pausesOf} from '#domain/care/index.js';
import {pauseSchema} from '#domain/patients/schemas.js';
import {layout} from '../../assets/styles';
import {
  Button,
  Chips,
  DateField,
  PatientStrip,
  Row,
  Screen,
  Section,
  SubmitButton,
  Text,
  useConfirm,
  useLeaveGuard,
  useSchemaForm,
  useToast,
} from '../../components';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useActOnPatientMutation} from '../../services/patients';
import {changedWords} from '../../utils/careWords';
import {formatDay} from '../../utils/format';
import ChangeEffect from '../Progress/ChangeEffect';
import useAskAboutPhase from './_Partials/useAskAboutPhase';
import withCase from './withCase';

const USUAL_WEEKS = [1, 2, 4];

const datesOf = (t, {from, until}) =>
  t(until ? 'dates' : 'datesOpen', {
    from: formatDay(from),
    until: until && formatDay(until),
  });

function Pauses({patient, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'pause'});
  const change = ({from}) =>
    navigation.replace('PausePatient', {patientId: patient.id, from});
  return (
    <Section flush title={t('list')}>
      {pausesOf(patient.care)
        .reverse()
        .map((pause) => (
          <Row
            key={pause.from}
            icon="pause-circle-outline"
            title={datesOf(t, pause)}
            onPress={() => change(pause)}
          />
        ))}
    </Section>
  );
}

function RemoveButton({pause, onRemove}) {
  const {t} = useTranslation('patients', {keyPrefix: 'pause'});
  const confirm = useConfirm();
  const {whyNotOnline} = useServerAccess();
  const question = {
    title: t('removeQuestion'),
    message: t('removeConsequence', {dates: datesOf(t, pause)}),
    confirmTitle: t('removeConfirm'),
    destructive: true,
  };
  return (
    <Button
      variant="text"
      tone="danger"
      title={t('remove')}
      disabled={Boolean(whyNotOnline)}
      onPress={async () => (await confirm(question)) && onRemove()}
    />
  );
}

/** Adds a pause, or with `from` changes the one that starts then. */
function PausePatient({patient, today, navigation, route}) {
  const {t} = useTranslation('patients', {keyPrefix: 'pause'});
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [act] = useActOnPatientMutation();
  const askAboutPhase = useAskAboutPhase(patient, today);
  const pauses = pausesOf(patient.care);
  const changed = pauses.find((pause) => pause.from === route.params.from);
  const form = useSchemaForm(
    pauseSchema,
    changed
      ? {...changed, replaces: changed.from}
      : {from: isPausedOn(patient.care, today) ? null : today, until: null},
  );
  useLeaveGuard(form);
  const {control} = form;
  const [from, until, replaces] = useWatch({
    control,
    name: ['from', 'until', 'replaces'],
  });
  const change = useMemo(() => {
    const {data} = pauseSchema.safeParse({from, until, replaces});
    return data && {kind: 'pause', ...data};
  }, [from, until, replaces]);

  async function send(action, body, done) {
    await act({patientId: patient.id, action, body}).unwrap();
    toast(changedWords(t(done), patient));
    navigation.goBack();
    if (action === 'pause') askAboutPhase({kind: action, ...body});
  }

  function remove() {
    form.reset();
    send('remove-pause', {from: changed.from}, 'removed').catch(({message}) =>
      toast(message, {tone: 'danger'}),
    );
  }

  const lengths = USUAL_WEEKS.map((count) => ({
    value: addDays(from || today, count * 7 - 1),
    label: t('weeks', {count}),
  }));
  const isListed = !route.params.from && pauses.length > 0;
  return (
    <Screen
      title={t(route.params.from ? 'changeTitle' : 'title')}
      pinned={<PatientStrip patient={patient} />}
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabledReason={whyNotOnline}
          onSubmit={(body) => send('pause', body, 'done')}
        />
      }
    >
      {isListed && <Pauses {...{patient, navigation}} />}
      {isListed && <Section title={t('another')} />}
      <View style={[layout.padded, layout.loose]}>
        <Text>{t('intro')}</Text>
        <DateField control={control} name="from" label={t('from')} />
        <DateField
          optional
          control={control}
          name="until"
          label={t('until')}
          hint={t(until ? 'returns' : 'openEnded')}
        />
        <Chips
          label={t('length')}
          options={lengths}
          value={until}
          onChange={(date) =>
            form.setValue('until', date, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
        {change && <ChangeEffect patient={patient} change={change} />}
        {changed && <RemoveButton pause={changed} onRemove={remove} />}
      </View>
    </Screen>
  );
}

export default withCase(PausePatient);
