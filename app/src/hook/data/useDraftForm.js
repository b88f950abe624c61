import {NavigationContext} from '@react-navigation/native';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import union from 'lodash/union';
import {
  useCallback,
  useContext,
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

const asStored = (values) => JSON.parse(JSON.stringify(values));

const differingFields = (one, other) =>
  union(Object.keys(one), Object.keys(other)).filter(
    (field) => !isEqual(one[field], other[field]),
  );

/** The fields that were changed, with the values that they started from. Null if there are none. */
function typedIn({values, defaults}) {
  const typed = differingFields(values, defaults);
  if (!typed.length) return null;
  return {values: pick(values, typed), defaults: pick(defaults, typed)};
}

// The form's own state holds its defaults only as of its last render.
const draftIn = ({getValues, control}) =>
  typedIn(asStored({values: getValues(), defaults: control._defaultValues}));

/** A field that nobody has touched follows its default, which is the record's value or today's date. */
function useFollowDefaults(form, defaults) {
  const followed = useRef(defaults);
  useEffect(() => {
    const moved = differingFields(followed.current, defaults);
    followed.current = defaults;
    if (!moved.length) return;
    const typed = Object.keys(draftIn(form)?.values ?? {});
    const fresh = omit(pick(defaults, moved), typed);
    form.resetDefaultValues({...form.control._defaultValues, ...fresh});
    for (const [field, value] of Object.entries(fresh)) {
      form.setValue(field, value, {shouldDirty: true});
    }
  }, [form, defaults]);
}

/** `useForm`, with what was typed kept on disk under `key` until `clearDraft` is called. */
export function useDraftForm(key, options) {
  const {client} = useClient();
  const {drafts} = useWorkspace();
  const navigation = useContext(NavigationContext);
  const [draft] = useState(() => drafts.get(key) && typedIn(drafts.get(key)));
  // A typed field keeps the value that it started from, so that saving it can tell a clash.
  const [defaultValues] = useState({
    ...options.defaultValues,
    ...draft?.defaults,
  });
  const form = useForm({...options, defaultValues});
  const {getValues, reset, watch, control} = form;
  const isFinished = useRef(false);

  const keep = useMemo(() => {
    function write() {
      if (isFinished.current) return;
      // The text is still in the form, and saving it reports a storage fault.
      drafts.set(key, draftIn({getValues, control})).catch(() => {});
    }
    return debounce(write, PAUSE_MS, {maxWait: LONGEST_UNSAVED_MS});
  }, [drafts, key, getValues, control]);

  useLayoutEffect(() => {
    if (!draft) return;
    reset({...defaultValues, ...draft.values}, {keepDefaultValues: true});
  }, [draft, defaultValues, reset]);
  // The caller's own useWatch and useController subscribe after that, so they are told again.
  useEffect(() => {
    if (draft) reset(getValues(), {keepDefaultValues: true});
  }, [draft, reset, getValues]);
  useFollowDefaults(form, options.defaultValues);

  useLayoutEffect(() => {
    const typing = watch(() => keep());
    const appState = AppState.addEventListener('change', keep.flush);
    const stopListening = client.onSignOut(keep.flush);
    // The form can be opened again while this one is still sliding away.
    const stopWatching = navigation?.addListener('beforeRemove', keep.flush);
    return () => {
      typing.unsubscribe();
      appState.remove();
      stopListening();
      stopWatching?.();
      keep.flush();
    };
  }, [client, navigation, watch, keep]);

  const clearDraft = useCallback(() => {
    keep.cancel();
    // A form that stays open has been reset by now. Any other is closing, when iOS may
    // still commit an autocorrection, which must not bring saved text back as a draft.
    isFinished.current = draftIn({getValues, control}) !== null;
    return drafts.set(key, null).catch(() => {});
  }, [drafts, key, keep, getValues, control]);

  return {form, restored: draft !== null, clearDraft};
}
