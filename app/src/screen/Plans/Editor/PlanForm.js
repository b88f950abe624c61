import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {
  BelowTheFold,
  Button,
  FormError,
  NumberField,
  PatientStrip,
  Screen,
  Text,
  useLeaveGuard,
  useToast,
} from '../../../components';
import {useAccount} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {afterPaint} from '../../../utils/scheduling';
import Contraindications from '../_Partials/Contraindications';
import TemplateDialog from '../_Partials/TemplateDialog';
import {EditorContext} from './EditorContext';
import ItemList from './ItemList';
import {RefusedNotice, RestoredNotice} from './Notices';
import Phases from './Phases';
import {PlanField} from './PlanField';
import PlanHead, {SplitIntoPhases} from './PlanHead';
import TemplateStart, {useTemplateChoice} from './TemplateStart';
import useDraftEdits from './useDraftEdits';
import useEditing from './useEditing';
import useEditorMenu from './useEditorMenu';
import usePlanForm from './usePlanForm';

function FeeField() {
  const {t} = useTranslation('plans');
  const {currency} = useAccount();
  return (
    <PlanField
      as={NumberField}
      name="fee"
      decimal
      optional
      unit={currency}
      hint={t('editor.feeHint')}
    />
  );
}

/** On its own, so that the first keystroke does not redraw the whole editor. */
function LeaveGuard({form, onDiscard}) {
  useLeaveGuard(form, onDiscard);
  return null;
}

export default function PlanForm({
  title,
  params,
  patient,
  today,
  opened,
  stored,
  isOnPhone,
}) {
  const {t} = useTranslation('plans');
  const navigation = useNavigation();
  const toast = useToast();
  const {patientId, templateId} = params;
  const {initial, formKey, firstPhase} = opened;
  const {form, restored, clearDraft, readBase, isAsStored, checkAs, markSaved} =
    usePlanForm(formKey, {initial, stored});
  const {refusal, saveDraft, deleteDraft} = useDraftEdits(patient, stored);
  const {context, content, scrollRef, pageRef, submit, isUploading} =
    useEditing(form, {firstPhase});
  const chooseTemplate = useTemplateChoice(
    templateId,
    content.actions.addTemplate,
  );
  const [isRestored, setRestored] = useState(restored);
  const [templateDraft, setTemplateDraft] = useState(null);
  const [isDeleted, setDeleted] = useState(false);
  // In an effect, so that the guard has let go by then.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const checkedAs = (kind, then) => () => {
    checkAs(kind);
    return submit((draft) => {
      checkAs('draft');
      return then(draft);
    });
  };

  const saveAndClose = checkedAs('draft', async (draft) => {
    await saveDraft(draft, readBase);
    await markSaved(draft);
    toast(t('editor.saved'));
    navigation.goBack();
  });

  const review = checkedAs('publishable', async (draft) => {
    const openReview = (planId) =>
      navigation.navigate('PlanReview', {patientId, planId});
    if (isOnPhone && !refusal && isAsStored()) return openReview(stored.id);
    const planId = await saveDraft(draft, readBase);
    openReview(planId);
    // The editor catches up behind the review.
    await new Promise(afterPaint);
    setRestored(false);
    navigation.setParams({planId});
    await markSaved(draft);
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

  const isEmpty = content.items.length === 0;
  const hasPhases = content.phases.length > 0;
  const isUnderWay = Boolean(initial.continues) && initial.startDate <= today;
  const menu = useEditorMenu({
    onSaveTemplate: !isEmpty && checkedAs('draft', setTemplateDraft),
    onDelete: stored && deleteAndClose,
  });
  const button = {disabled: isUploading, style: styles.button};
  return (
    <EditorContext.Provider value={context}>
      <LeaveGuard form={form} onDiscard={clearDraft} />
      <Screen
        title={title}
        action={menu}
        pinned={<PatientStrip patient={patient} />}
        scrollRef={scrollRef}
        footer={
          <>
            <FormError form={form} />
            {isUploading && <Text tone="muted">{t('editor.uploading')}</Text>}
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
            <PlanHead hasDate={!isUnderWay} hasPhases={hasPhases} />
          </View>
          {isEmpty && !hasPhases && <TemplateStart onChoose={chooseTemplate} />}
          <Phases {...content} />
          <ItemList key={content.phase} {...content} />
          <BelowTheFold>
            <View style={[layout.gutters, styles.foot]}>
              {!hasPhases && (
                <SplitIntoPhases onPress={content.actions.addPhase} />
              )}
              <FeeField />
            </View>
          </BelowTheFold>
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
  foot: {paddingBottom: space.md, gap: space.sm},
});
