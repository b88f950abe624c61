import {zodResolver} from '@hookform/resolvers/zod';
import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
  List,
  PatientStrip,
  Screen,
  Segments,
  SubmitButton,
  useToast,
} from '../../components';
import {
  useDraftForm,
  useIsOnline,
  useRecord,
  useRefresh,
  useToday,
} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useSendReminderMutation} from '../../services/reminders';
import withCase from '../PatientProfile/withCase';
import ComposeFields from './_Partials/ComposeFields';
import NudgeSettings from './_Partials/NudgeSettings';
import ReminderCard from './_Partials/ReminderCard';
import {blankReminder, reminderFormSchema} from './_Partials/reminderForm';

const VIEWS = ['compose', 'status', 'nudge'];

function useBlockedReason(patient) {
  const {t} = useTranslation('reminders');
  const isOnline = useIsOnline();
  if (patient.dischargedAt) return t('blocked.discharged');
  if (!patient.linkedAppUserId) return t('blocked.unlinked');
  return isOnline ? undefined : t('needsConnection');
}

function SendButton({form, ...props}) {
  const {t} = useTranslation('reminders');
  const timing = useWatch({control: form.control, name: 'timing'});
  return (
    <SubmitButton
      form={form}
      title={t(timing === 'now' ? 'compose.send' : 'compose.schedule')}
      {...props}
    />
  );
}

function StatusList({reminders, timeZone}) {
  const {t} = useTranslation('reminders');
  const {onRefresh} = useRefresh();
  return (
    <List
      cards
      sections={[
        {title: t('status.scheduled'), data: reminders?.scheduled ?? []},
        {title: t('status.earlier'), data: reminders?.earlier ?? []},
      ]}
      renderItem={({item}) => (
        <ReminderCard reminder={item} timeZone={timeZone} />
      )}
      loading={reminders === undefined}
      onRefresh={onRefresh}
      empty={{
        icon: 'bell-outline',
        title: t('status.emptyTitle'),
        message: t('status.emptyMessage'),
      }}
    />
  );
}

function SendReminder({patient}) {
  const {t} = useTranslation('reminders');
  const toast = useToast();
  const [view, setView] = useState(useRoute().params.view ?? 'compose');
  const reminders = useRecord('patientReminders', patient.id);
  const blockedReason = useBlockedReason(patient);
  const [sendReminder] = useSendReminderMutation();
  const blank = blankReminder(useToday(patient.timeZone));
  const {form, clearDraft} = useDraftForm(`reminder ${patient.id}`, {
    resolver: zodResolver(reminderFormSchema(patient.timeZone)),
    defaultValues: blank,
  });

  async function send(body) {
    const {status} = await sendReminder({patientId: patient.id, body}).unwrap();
    form.reset(blank);
    clearDraft();
    setView('status');
    toast(t(status === 'sent' ? 'compose.sent' : 'compose.scheduled'));
  }

  return (
    <Screen
      title={t('compose.title')}
      scroll={view !== 'status'}
      pinned={
        <View>
          <PatientStrip patient={patient} />
          <Segments
            label={t('compose.title')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </View>
      }
      footer={
        view === 'compose' && (
          <SendButton
            form={form}
            disabledReason={blockedReason}
            onSubmit={send}
          />
        )
      }
    >
      {view === 'compose' && <ComposeFields form={form} patient={patient} />}
      {view === 'status' && (
        <StatusList reminders={reminders} timeZone={patient.timeZone} />
      )}
      {view === 'nudge' && reminders !== undefined && (
        <NudgeSettings
          patientId={patient.id}
          savedText={reminders?.nudgeText}
          blockedReason={blockedReason}
        />
      )}
    </Screen>
  );
}

export default withCase(SendReminder);
