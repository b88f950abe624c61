import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef} from 'react';
import {useAccount, useDraftForm} from '../../../hook/data';
import {formSchemas, formValues} from './values';

const AT_ONCE = {mode: 'sync'};

/** One form, checked as a `draft` or as `publishable` by whichever button was last pressed. */
export default function usePlanForm(key, {initial, stored}) {
  const {currency} = useAccount();
  const schemas = formSchemas(currency);
  const check = useRef('draft');
  const {form, restored, clearDraft} = useDraftForm(key, {
    defaultValues: initial,
    shouldFocusError: false,
    resolver: (...inputs) =>
      zodResolver(schemas[check.current], undefined, AT_ONCE)(...inputs),
  });
  const {defaultValues} = form.formState;

  // While nothing is typed here, the form follows what other devices save.
  const followed = useRef(stored);
  useEffect(() => {
    if (!stored || stored === followed.current) return;
    if (!isEqual(form.getValues(), defaultValues)) return;
    followed.current = stored;
    const latest = formValues(stored, currency);
    if (!isEqual(latest, defaultValues)) form.reset(latest);
  }, [form, stored, defaultValues, currency]);

  return {
    form,
    restored,
    clearDraft,
    /** The draft that the typing started from. */
    readBase: () => schemas.draft.parse(defaultValues),
    /** Whether the form holds the stored draft, with nothing to save. */
    isAsStored: () =>
      Boolean(stored) &&
      stored === followed.current &&
      JSON.stringify(form.getValues()) === JSON.stringify(defaultValues),
    checkAs(kind) {
      check.current = kind;
    },
    markSaved(draft) {
      followed.current = null;
      form.reset(formValues(draft, currency));
      return clearDraft();
    },
  };
}
