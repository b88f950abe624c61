import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useForm} from 'react-hook-form';
import {AppState} from 'react-native';
import {useClient, useWorkspace} from './DataProvider';

const PAUSE_MS = 300;
const LONGEST_UNSAVED_MS = 2000;

/** Null while the form holds what it started from. */
function draftIn(getValues, control) {
  const values = JSON.parse(JSON.stringify(getValues()));
  // The form's own state holds these only as of its last render.
  const defaults = JSON.parse(JSON.stringify(control._defaultValues));
  return isEqual(values, defaults) ? null : {values, defaults};
}

/** `useForm`, with what was typed kept on disk under `key` until `clearDraft` is called. */
export function useDraftForm(key, options) {
  const {client} = useClient();
  const {drafts} = useWorkspace();
  const [draft] = useState(() => drafts.get(key));
  const form = useForm({
    ...options,
    defaultValues: draft?.defaults ?? options.defaultValues,
  });
  const {getValues, reset, watch, control} = form;
  const isFinished = useRef(false);

  const keep = useMemo(() => {
    function write() {
      if (isFinished.current) return;
      // The text is still in the form, and saving it reports a storage fault.
      drafts.set(key, draftIn(getValues, control)).catch(() => {});
    }
    return debounce(write, PAUSE_MS, {maxWait: LONGEST_UNSAVED_MS});
  }, [drafts, key, getValues, control]);

  useLayoutEffect(() => {
    if (draft) reset(draft.values, {keepDefaultValues: true});
  }, [draft, reset]);
  // The caller's own useWatch and useController subscribe after that, so they are told again.
  useEffect(() => {
    if (draft) reset(getValues(), {keepDefaultValues: true});
  }, [draft, reset, getValues]);

  useLayoutEffect(() => {
    const typing = watch(() => keep());
    const appState = AppState.addEventListener('change', keep.flush);
    const stopListening = client.onSignOut(keep.flush);
    return () => {
      typing.unsubscribe();
      appState.remove();
      stopListening();
      keep.flush();
    };
  }, [client, watch, keep]);

  const clearDraft = useCallback(() => {
    keep.cancel();
    // A form that stays open has been reset by now. Any other is closing, when iOS may
    // still commit an autocorrection, which must not bring saved text back as a draft.
    isFinished.current = draftIn(getValues, control) !== null;
    return drafts.set(key, null).catch(() => {});
  }, [drafts, key, keep, getValues, control]);

  return {form, restored: draft !== null, clearDraft};
}
