import i18next from 'i18next';
import {revealErrors} from './ErrorScroll';

const saving = new WeakSet();

/** A form that is being saved may leave its screen without a question. */
export const isSaving = (form) => saving.has(form.control);

/** A sentence that stands under its own field is not said again beside the button. */
function summaryOf({message, fields = {}}, {control}) {
  const isUnderItsField = Object.entries(fields).some(
    ([name, sentence]) =>
      control._names.mount.has(name) && message.includes(sentence),
  );
  return isUnderItsField ? i18next.t('form.checkFields') : message;
}

export function showServerError(form, error) {
  Object.entries(error.fields ?? {}).forEach(([name, message], index) =>
    form.setError(name, {message}, {shouldFocus: index === 0}),
  );
  // Only the server's errors carry a code, and a sentence meant for the user.
  if (!error.code) console.error(error);
  form.setError('root.save', {
    message: error.code ? summaryOf(error, form) : i18next.t('unexpected'),
  });
  revealErrors();
}

/** Validates, then runs `save(values)` once. What it throws is shown on the form. */
export function submitForm(form, save, onInvalid) {
  function refuse(errors) {
    onInvalid?.(errors);
    revealErrors();
  }
  return form.handleSubmit(async (values) => {
    if (isSaving(form)) return;
    saving.add(form.control);
    try {
      await save(values);
    } catch (error) {
      showServerError(form, error);
    } finally {
      saving.delete(form.control);
    }
  }, refuse)();
}
