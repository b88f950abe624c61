import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {layout, sizes, space} from '../../../assets/styles';
import {
  Button,
  FormError,
  NumberField,
  PatientStrip,
  Screen,
  Text,
  useLeaveGuard,
  useToast,
} from '../../../components';
import {useAccount, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import Contraindications from '../_Partials/Contraindications';
import TemplateDialog from '../_Partials/TemplateDialog';
import {EditorContext} from './EditorContext';
import ItemList from './ItemList';
import {RefusedNotice, RestoredNotice} from './Notices';
import {PlanField} from './PlanField';
import PlanHead from './PlanHead';
import useAnchors from './useAnchors';
import useDraftEdits from './useDraftEdits';
import useEditorMenu from './useEditorMenu';
import useItems from './useItems';
import usePlanForm from './usePlanForm';

const ROOM_FOR_ITEM_NAME = 3 * sizes.row;

function FeeField() {
  const {t} = useTranslation('plans');
  const {currency} = useAccount();
  return (
    <PlanField
      as={NumberField}
      field="fee"
      decimal
      optional
      unit={currency}
      hint={t('editor.feeHint')}
      style={[layout.gutters, styles.fee]}
    />
  );
}

function useChosenTemplate(templateId, addTemplate) {
  const navigation = useNavigation();
  const template = useRecord('planTemplate', templateId);
  useEffect(() => {
    if (!template) return;
    navigation.setParams({templateId: undefined});
    addTemplate(template);
  }, [template, navigation, addTemplate]);
}

export default function PlanForm({title, params, patient, initial, stored}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const toast = useToast();
  const {patientId, planId, copyOf, templateId} = params;
  const {form, restored, clearDraft, readBase, submit, markSaved} = usePlanForm(
    `plan/${patientId}/${planId ?? copyOf ?? 'new'}`,
    {initial, stored},
  );
  const {refusal, saveDraft, deleteDraft} = useDraftEdits(patient, stored);
  const {scrollRef, pageRef, anchor, reveal} = useAnchors();
  const items = useItems(form, reveal);
  const [isRestored, setRestored] = useState(restored);
  const [templateDraft, setTemplateDraft] = useState(null);
  const [uploads, setUploads] = useState(0);
  const [isDeleted, setDeleted] = useState(false);
  useLeaveGuard(form, clearDraft);
  // In an effect, so that the guard has let go by then.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  useChosenTemplate(templateId, items.actions.addTemplate);

  const editor = useMemo(
    () => ({
      form,
      anchor,
      whileUploading(upload) {
        setUploads((count) => count + 1);
        return upload.finally(() => setUploads((count) => count - 1));
      },
    }),
    [form, anchor],
  );

  const checkedAs = (kind, then) => async () => {
    Keyboard.dismiss();
    const bad = await submit(kind, then);
    if (bad.length === 0) return;
    const all = form.getValues('items');
    items.actions.open(bad.flatMap(([, index]) => all[index]?.id ?? []));
    reveal(
      bad.map((path) => path.join('.')),
      ROOM_FOR_ITEM_NAME,
    );
  };

  async function save(draft) {
    const id = await saveDraft(draft, readBase());
    await markSaved(draft);
    setRestored(false);
    navigation.setParams({planId: id});
    return id;
  }

  const saveAndClose = checkedAs('draft', async (draft) => {
    await save(draft);
    toast(t('editor.saved'));
    navigation.goBack();
  });

  const review = checkedAs('publishable', async (draft) => {
    navigation.navigate('PlanReview', {patientId, planId: await save(draft)});
  });

  async function deleteAndClose() {
    await deleteDraft();
    form.reset();
    await clearDraft();
    setDeleted(true);
  }

  function startAgain() {
    form.reset(initial);
    setRestored(false);
  }

  const menu = useEditorMenu({
    onSaveTemplate:
      items.fields.length > 0 && checkedAs('draft', setTemplateDraft),
    onDelete: stored && deleteAndClose,
  });
  const button = {disabled: uploads > 0, style: styles.button};
  return (
    <EditorContext.Provider value={editor}>
      <Screen
        title={title}
        action={menu}
        pinned={<PatientStrip patient={patient} />}
        scrollRef={scrollRef}
        footer={
          <>
            <FormError form={form} />
            {uploads > 0 && <Text tone="muted">{t('video.uploading')}</Text>}
            <View style={layout.columns}>
              <Button
                {...button}
                variant="outline"
                title={t('editor.saveDraft')}
                onPress={saveAndClose}
              />
              <Button {...button} title={t('editor.review')} onPress={review} />
            </View>
          </>
        }
      >
        <View ref={pageRef} collapsable={false}>
          <View style={styles.head}>
            {refusal && (
              <RefusedNotice refusal={refusal} onKeep={saveAndClose} />
            )}
            {isRestored && <RestoredNotice onDiscard={startAgain} />}
            <Contraindications patient={patient} />
            <PlanHead />
          </View>
          <ItemList {...items} />
          <FeeField />
        </View>
        {templateDraft && (
          <TemplateDialog
            plan={templateDraft}
            onClose={() => setTemplateDraft(null)}
          />
        )}
      </Screen>
    </EditorContext.Provider>
  );
}

const styles = StyleSheet.create({
  head: {padding: space.md, gap: space.inset},
  button: {flexGrow: 1, flexShrink: 1},
  fee: {paddingBottom: space.md},
});
