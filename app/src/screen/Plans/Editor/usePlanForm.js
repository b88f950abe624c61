import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef} from 'react';
import {useAccount, useDraftForm} from '../../../hook/data';
import {formSchemas, formValues} from './values';

/** One form, checked as a `draft` or as `publishable` by whichever button was last pressed. */
export default function usePlanForm(key, {initial, stored}) {
  const {currency} = useAccount();
  const schemas = formSchemas(currency);
  const check = useRef('draft');
  const {form, restored, clearDraft} = useDraftForm(key, {
    defaultValues: initial,
    shouldFocusError: false,
    resolver: (...inputs) => zodResolver(schemas[check.current])(...inputs),
  });
  const {defaultValues} = form.formState;

  // While nothing is typed here, the form follows what other devices save.
  useEffect(() => {
    if (!stored || !isEqual(form.getValues(), defaultValues)) return;
    const latest = formValues(stored, currency);
    if (!isEqual(latest, defaultValues)) form.reset(latest);
  }, [form, stored, defaultValues, currency]);

  return {
    form,
    restored,
    clearDraft,
    /** The draft that the typing started from. */
    readBase: () => schemas.draft.parse(defaultValues),
    /** Switches the form's check, and gives its schema. */
    checkAs(kind) {
      check.current = kind;
      return schemas[kind];
    },
    markSaved(draft) {
      check.current = 'draft';
      form.reset(formValues(draft, currency));
      return clearDraft();
    },
  };
}
