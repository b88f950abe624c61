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
function NewNoteScreen({
  navigation,
  patient,
  followUps,
  round = [],
  savedName,
  today,
  series,
  blank,
  form,
  restored,
  clearDraft,
}) {
  const {t} = useTranslation('followUps');
  const toast = useToast();
  const edits = useFollowUpEdits();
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

// A form draws its owner again as soon as it is ready, so the screen is kept apart.
const SteadyScreen = memo(NewNoteScreen);

function NewNote(props) {
  const {patient, followUps} = props;
  const today = useToday();
  const channel = useLastChannel();
  const series = useMemo(() => measurementSeries(followUps), [followUps]);
  const [usual] = series;
  const blank = useMemo(
    () => blankNote({today, channel, usual}),
    [today, channel, usual],
  );
  const draft = useDraftForm(`follow-up ${patient.id}`, {
    resolver: noteResolver,
    context: {today, usual},
    defaultValues: blank,
  });
  return <SteadyScreen {...props} {...draft} {...{today, series, blank}} />;
}

export default memo(NewNote);

const styles = StyleSheet.create({button: {flexGrow: 1}, main: {flexGrow: 3}});
