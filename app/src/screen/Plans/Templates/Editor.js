import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {
  Button,
  FormError,
  Screen,
  Text,
  useLeaveGuard,
  useToast,
} from '../../../components';
import {useDraftForm} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import Missing from '../_Partials/Missing';
import {useTemplate, useTemplateEdits} from '../_Partials/useTemplates';
import {EditorContext} from '../Editor/EditorContext';
import ItemList from '../Editor/ItemList';
import {RefusedNotice} from '../Editor/Notices';
import Phases from '../Editor/Phases';
import PlanHead, {SplitIntoPhases} from '../Editor/PlanHead';
import useEditing from '../Editor/useEditing';
import {EMPTY_CONTENT, contentValues, templateSchema} from '../Editor/values';

function TemplateForm({title, navigation, templateId, initial, stored}) {
  const {t} = useTranslation('plans');
  const toast = useToast();
  const {form, clearDraft} = useDraftForm(`template/${templateId ?? 'new'}`, {
    defaultValues: initial,
    shouldFocusError: false,
    resolver: zodResolver(templateSchema),
  });
  const {context, content, scrollRef, pageRef, submit, isUploading} =
    useEditing(form, {isTemplate: true});
  const {refusal, saveTemplate} = useTemplateEdits(stored);
  const {defaultValues} = form.formState;
  useLeaveGuard(form, clearDraft);

  const save = () =>
    submit(async (template) => {
      await saveTemplate(template, () => templateSchema.parse(defaultValues));
      await clearDraft();
      toast(t('templates.saved'));
      navigation.goBack();
    });

  const hasPhases = content.phases.length > 0;
  return (
    <EditorContext.Provider value={context}>
      <Screen
        title={title}
        scrollRef={scrollRef}
        footer={
          <>
            <FormError form={form} />
            <Button title={t('save')} disabled={isUploading} onPress={save} />
          </>
        }
      >
        <View ref={pageRef} collapsable={false}>
          <View style={[layout.padded, layout.stack]}>
            {refusal && (
              <RefusedNotice what="template" refusal={refusal} onKeep={save} />
            )}
            <PlanHead hasPhases={hasPhases} titleLabel={t('templates.name')} />
            <Text variant="caption" tone="muted">
              {t('templates.askedLater')}
            </Text>
          </View>
          <Phases {...content} />
          <ItemList key={content.phase} {...content} />
          {!hasPhases && (
            <View style={layout.gutters}>
              <SplitIntoPhases onPress={content.actions.addPhase} />
            </View>
          )}
        </View>
      </Screen>
    </EditorContext.Provider>
  );
}

/** Opens on a template (`templateId`), or on nothing. No patient is involved. */
export default function TemplateEditor({navigation, route}) {
  const {t} = useTranslation('plans');
  const templateId = route.params?.templateId;
  const stored = useTemplate(templateId);
  const [initial] = useState(() => {
    const source = templateId ? stored : EMPTY_CONTENT;
    return source && contentValues(source);
  });
  const title = t(templateId ? 'templates.edit' : 'templates.new');
  if (!initial) return <Missing title={title} what="template" />;
  return <TemplateForm {...{title, navigation, templateId, initial, stored}} />;
}
