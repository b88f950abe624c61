import {memo, useContext, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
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
import {whenWords} from '../../../utils/followUpWords';
import useQuickDates from '../_Partials/useQuickDates';
import Briefing from './Briefing';
import {blankNote, noteResolver} from './noteForm';
import NoteScreen from './NoteScreen';
import useFirstChannel from './useFirstChannel';
import {RoundContext} from './useRound';

function NewNoteScreen({
  navigation,
  notice,
  blank,
  restored,
  clearDraft,
  ...note
}) {
  const {form, patient, followUps} = note;
  const {t} = useTranslation('followUps');
  const toast = useToast();
  const edits = useFollowUpEdits();
  const {place, count, nextId, goOn} = useContext(RoundContext);
  const [isRestored, setRestored] = useState(restored);

  function startAgain() {
    form.reset(blank);
    clearDraft();
    setRestored(false);
  }

  async function save(values) {
    const state = await edits.record(patient, values);
    clearDraft();
    return state;
  }

  async function saveAndClose(values) {
    const state = await save(values);
    navigation.goBack();
    toast(
      state.nextDate
        ? t('form.savedWithNext', {date: whenWords(state)})
        : t('form.saved'),
    );
  }

  async function saveAndGoOn(values) {
    await save(values);
    goOn(t('form.savedFor', {name: patient.name}));
  }

  const submit = {form, quiet: true};

  return (
    <NoteScreen
      {...note}
      title={count > 1 ? t('form.titleInRound', {place, count}) : t('title')}
      action={nextId && {title: t('form.skip'), onPress: () => goOn()}}
      pinned={
        <PatientStrip
          callable
          patient={patient}
          onCall={() => form.setValue('channel', 'phone', {shouldDirty: true})}
        />
      }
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
          {notice && (
            <Text role="status" aria-live="polite" variant="label" tone="info">
              {notice}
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

function NewNote({channel: asked, ...props}) {
  const {patient} = props;
  const today = useToday();
  const channel = useFirstChannel(patient.id, today, asked);
  const quickDates = useQuickDates(patient);
  const blank = useMemo(() => blankNote({today, channel}), [today, channel]);
  const draft = useDraftForm(`follow-up ${patient.id}`, {
    resolver: noteResolver,
    context: {today, quickDates},
    defaultValues: blank,
  });
  return <SteadyScreen {...props} {...draft} {...{today, quickDates, blank}} />;
}

export default memo(NewNote);

const styles = StyleSheet.create({button: {flexGrow: 1}, main: {flexGrow: 3}});
