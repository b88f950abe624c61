import {useWatch} from 'react-hook-form';
import {addDays} from '#domain/calendar.js';
import {comingPause} from '#domain/care/index.js';
import {pauseSchema} from '#domain/patients/schemas.js';
import {
  Chips,
  DateField,
  Screen,
  SubmitButton,
  Text,
  useLeaveGuard,
  useSchemaForm,
  useToast,
} from '../../components';
import useServerAccess from '../../hook/useServerAccess';
import {useTranslation} from '../../hook/useTranslation';
import {useActOnPatientMutation} from '../../services/patients';
import withCase from './withCase';

const USUAL_WEEKS = [1, 2, 4];

function PausePatient({patient, today, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'pause'});
  const toast = useToast();
  const {whyNotOnline} = useServerAccess();
  const [act] = useActOnPatientMutation();
  const current = comingPause(patient.care, today);
  const form = useSchemaForm(
    pauseSchema,
    current ? {...current, replaces: current.from} : {from: today, until: null},
  );
  useLeaveGuard(form);
  const {control} = form;
  const [from, until] = useWatch({control, name: ['from', 'until']});

  async function save(body) {
    await act({patientId: patient.id, action: 'pause', body}).unwrap();
    toast(t('done'));
    navigation.goBack();
  }

  const lengths = USUAL_WEEKS.map((count) => ({
    value: addDays(from || today, count * 7 - 1),
    label: t('weeks', {count}),
  }));
  return (
    <Screen
      padded
      title={t('title')}
      footer={
        <SubmitButton
          form={form}
          title={t('save')}
          disabledReason={whyNotOnline}
          onSubmit={save}
        />
      }
    >
      <Text>{t('intro', {name: patient.name})}</Text>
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
    </Screen>
  );
}

export default withCase(PausePatient);
