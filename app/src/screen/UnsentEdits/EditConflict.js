import mapValues from 'lodash/mapValues';
import {useState} from 'react';
import {layout} from '../../assets/styles';
import {Screen, SubmitButton, Text} from '../../components';
import {
  useDraftForm,
  useRefusedEditActions,
  useUnsentEdits,
} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {joinedTexts} from '../../utils/joinedTexts';
import VersionChoice from './_Partials/VersionChoice';

const FREE_TEXT_FIELDS = [
  'diagnosis',
  'contraindications',
  'notes',
  'feedback',
  'reflection',
];

const canMerge = (field, mine, theirs) =>
  FREE_TEXT_FIELDS.includes(field) && Boolean(mine && theirs);

export default function EditConflict({navigation, route}) {
  const {t} = useTranslation('offline');
  const {resolveConflict} = useRefusedEditActions();
  const edits = useUnsentEdits();
  // Held, because the edit leaves the outbox while this screen is still closing.
  const [{id, label, body, error}] = useState(() =>
    edits.find((edit) => edit.id === route.params.editId),
  );
  const {form, clearDraft} = useDraftForm(`conflict/${id}`, {
    defaultValues: mapValues(error.current, (theirs, field) => ({
      keep: null,
      merged: canMerge(field, body[field], theirs)
        ? joinedTexts(body.base[field], theirs, body[field])
        : '',
    })),
  });

  async function save(answers) {
    const choices = mapValues(answers, ({keep, merged}, field) => {
      const versions = {
        mine: body[field],
        theirs: error.current[field],
        merged: merged.trim(),
      };
      return versions[keep];
    });
    await resolveConflict(id, choices);
    clearDraft();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('conflict.title')}
      footer={
        <SubmitButton form={form} title={t('conflict.save')} onSubmit={save} />
      }
    >
      <Text style={layout.padded}>{t('conflict.intro', {label})}</Text>
      {Object.entries(error.current).map(([field, theirs]) => (
        <VersionChoice
          key={field}
          control={form.control}
          field={field}
          mine={body[field]}
          theirs={theirs}
          canMerge={canMerge(field, body[field], theirs)}
        />
      ))}
    </Screen>
  );
}
