import {zodResolver} from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {yearOf} from '#domain/learning/record.js';
import {
  ENTRY_DEFAULTS,
  ENTRY_FIELDS,
  LEARNING_TYPES,
  entryDateErrors,
  entrySchema,
} from '#domain/learning/schemas.js';
import {layout} from '../../assets/styles';
import {
  Banner,
  DateField,
  NumberField,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
  useConfirm,
  useToast,
} from '../../components';
import {useDraftForm, useRecord, useToday} from '../../hook/data';
import useIsCramped from '../../hook/useIsCramped';
import {useTranslation} from '../../hook/useTranslation';
import {newId} from '../../utils/newId';
import EvidenceField, {
  NO_PHOTO_CHANGES,
  photosAfter,
} from './_Partials/EvidenceField';
import useLearningEdits from './_Partials/useLearningEdits';

const resolver = zodResolver(entrySchema);

function EntryFields({control, today, evidence}) {
  const {t} = useTranslation('learning');
  const isCramped = useIsCramped();
  const field = (name) => ({control, name, label: t(`entry.fields.${name}`)});
  return (
    <>
      <TextField {...field('title')} />
      <View style={isCramped ? layout.loose : layout.columns}>
        <DateField
          {...field('date')}
          max={today}
          style={!isCramped && styles.date}
        />
        <NumberField
          {...field('hours')}
          decimal
          style={!isCramped && layout.fill}
        />
      </View>
      <SelectField
        {...field('type')}
        options={LEARNING_TYPES.map((value) => ({
          value,
          label: t(`types.${value}`),
        }))}
      />
      <TextField {...field('provider')} optional />
      {evidence}
      <TextField
        {...field('reflection')}
        optional
        multiline
        placeholder={t('reflection.prompt')}
        hint={t('reflection.private')}
      />
    </>
  );
}

/** With no `entryId`, it adds one. What is left unsaved waits here as a draft. */
export default function LearningEntry({navigation, route}) {
  const {t} = useTranslation('learning');
  const toast = useToast();
  const confirm = useConfirm();
  const today = useToday();
  const edits = useLearningEdits();
  const entryId = route.params?.entryId;
  const [id] = useState(() => entryId ?? newId());
  const entry = useRecord('learningEntry', id);
  const saved = entry?.photos ?? [];
  const draftName = `learning ${entryId ?? 'new'}`;
  const {form, restored, clearDraft} = useDraftForm(draftName, {
    resolver,
    defaultValues: entry
      ? pick(entry, ENTRY_FIELDS)
      : {...ENTRY_DEFAULTS, title: '', date: today, hours: ''},
  });
  // A draft of their own, so that typing does not write them to disk again and again.
  const evidence = useDraftForm(`${draftName} photos`, {
    defaultValues: NO_PHOTO_CHANGES,
  });
  const clearDrafts = () => Promise.all([clearDraft(), evidence.clearDraft()]);

  async function save(values) {
    const fields = entryDateErrors(values, today);
    if (fields) throw {code: 'invalid', message: t('form.checkFields'), fields};
    const edited = {...values, id};
    // One that was deleted on another device meanwhile is added again.
    if (entry) await edits.editEntry(edited, form.formState.defaultValues);
    else await edits.addEntry(edited);
    const photos = photosAfter(saved, evidence.form.getValues());
    await edits.changePhotos(edited, saved, photos);
    await clearDrafts();
    navigation.popTo('LearningRecord', {year: yearOf(values.date)});
    toast(t('entry.saved'));
  }

  async function remove() {
    const isSure = await confirm({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage', {title: entry.title}),
      confirmTitle: t('delete'),
      destructive: true,
    });
    if (!isSure) return;
    await edits.deleteEntry(entry);
    await clearDrafts();
    navigation.goBack();
  }

  async function discard() {
    await clearDrafts();
    navigation.goBack();
  }

  const deletion = {
    icon: 'trash-can-outline',
    label: t('entry.delete'),
    onPress: () =>
      remove().catch(({message}) => toast(message, {tone: 'danger'})),
  };
  return (
    <Screen
      padded
      title={t(entryId ? 'entry.title' : 'entry.add')}
      action={entryId && entry ? deletion : undefined}
      footer={<SubmitButton form={form} title={t('save')} onSubmit={save} />}
    >
      {(restored || evidence.restored) && (
        <Banner
          message={t('restored')}
          action={{title: t('form.discard'), onPress: discard}}
        />
      )}
      <EntryFields
        control={form.control}
        today={today}
        evidence={
          <EvidenceField control={evidence.form.control} saved={saved} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({date: {flex: 2}});
