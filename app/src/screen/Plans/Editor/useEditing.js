import {useMemo, useReducer} from 'react';
import {Keyboard} from 'react-native';
import {submitForm} from '../../../components';
import useAnchors from './useAnchors';
import useContent from './useContent';

/** What the editors of a plan and of a template share. */
export default function useEditing(form, {isTemplate = false, firstPhase = 0}) {
  const {scrollRef, pageRef, anchor, reveal} = useAnchors();
  const content = useContent(form, {reveal, firstPhase});
  const [uploads, countUploads] = useReducer((sum, change) => sum + change, 0);

  const context = useMemo(
    () => ({form, isTemplate, anchor, countUploads}),
    [form, isTemplate, anchor],
  );

  /** Runs `save(values)`, or opens every part in which the form's check finds fault. */
  function submit(save) {
    Keyboard.dismiss();
    content.actions.forgetRemoved();
    return submitForm(form, save, content.actions.showFaults);
  }

  return {
    context,
    content,
    scrollRef,
    pageRef,
    submit,
    isUploading: uploads > 0,
  };
}
