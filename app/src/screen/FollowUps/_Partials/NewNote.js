import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {measurementSeries} from '#domain/follow-ups/measurements.js';
import {layout} from '../../../assets/styles';
import {
  Banner,
  FormError,
  PatientStrip,
  SubmitButton,
  Text,
  useToast,
} from '../../../components';
import {useDraftForm, useToday} from '../../../hook/data';
import useFollowUpEdits from '../../../hook/useFollowUpEdits';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDay} from '../../../utils/format';
import Briefing from './Briefing';
import {blankNote, noteResolver} from './noteForm';
import NoteScreen from './NoteScreen';
import useLastChannel from './useLastChannel';

/** `round` holds the ids of the patients that "Save and next" goes through. */
function NewNote({navigation, patient, followUps, round = [], savedName}) {
  const {t} = useTranslation('followUps');
  const toast = useToast();
  const today = useToday();
  const edits = useFollowUpEdits();
  const series = useMemo(() => measurementSeries(followUps), [followUps]);
  const blank = blankNote({today, channel: useLastChannel(), usual: series[0]});
  const {form, restored, clearDraft} = useDraftForm(`follow-up ${patient.id}`, {
    resolver: noteResolver,
    context: {today, usual: series[0]},
    defaultValues: blank,
  });
  const [isRestored, setRestored] = useState(restored);
  const place = round.indexOf(patient.id);
  const nextId = round[place + 1];

  function startAgain() {
    form.reset(blank);
    clearDraft();
    setRestored(false);
  }

  async function save(values) {
    const nextDate = await edits.record(patient, values);
    clearDraft();
    return nextDate;
  }

  async function saveAndClose(values) {
    const nextDate = await save(values);
    navigation.goBack();
    toast(
      nextDate
        ? t('form.savedWithNext', {date: formatDay(nextDate)})
        : t('form.saved'),
    );
  }

  async function saveAndGoOn(values) {
    await save(values);
    navigation.setParams({patientId: nextId, savedName: patient.name});
  }

  const skip = () =>
    navigation.setParams({patientId: nextId, savedName: undefined});
  const submit = {form, quiet: true};

  return (
    <NoteScreen
      isNew
      patientId={patient.id}
      {...{form, today, series}}
      title={
        round.length > 1
          ? t('form.titleInRound', {place: place + 1, count: round.length})
          : t('title')
      }
      action={nextId && {title: t('form.skip'), onPress: skip}}
      pinned={<PatientStrip callable patient={patient} />}
      buttons={
        <>
          <FormError form={form} />
          <View style={layout.wrap}>
            <SubmitButton
              {...submit}
              variant={nextId ? 'outline' : 'solid'}
              title={t('save')}
              onSubmit={saveAndClose}
              style={styles.button}
            />
            {nextId && (
              <SubmitButton
                {...submit}
                title={t('form.saveAndNext')}
                onSubmit={saveAndGoOn}
                style={styles.main}
              />
            )}
          </View>
        </>
      }
      above={
        <>
          {savedName && (
            <Text
              role="status"
              aria-live="polite"
              variant="label"
              tone="success"
            >
              {t('form.savedFor', {name: savedName})}
            </Text>
          )}
          {isRestored && (
            <Banner
              message={t('form.restored')}
              action={{title: t('form.startAgain'), onPress: startAgain}}
            />
          )}
          <Briefing patient={patient} followUps={followUps} />
        </>
      }
    />
  );
}

export default memo(NewNote);

const styles = StyleSheet.create({button: {flexGrow: 1}, main: {flexGrow: 3}});
