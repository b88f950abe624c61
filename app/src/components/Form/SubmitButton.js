import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {layout} from '../../assets/styles';
import {useTranslation} from '../../hook/useTranslation';
import Button from '../Button';
import {FieldError} from './FieldFrame';
import {submitForm} from './submitForm';

// A save to the phone's own disk is over sooner, and a spinner would only flicker.
const SPIN_AFTER_MS = 100;

/** Says, beside the main button, why the form was not saved. */
export function FormError({form}) {
  const {t} = useTranslation();
  const {errors} = useFormState({control: form.control});
  const {root, ...fields} = errors;
  const hasMarks = Object.keys(fields).length > 0;
  const message =
    root?.save?.message ?? root?.message ?? (hasMarks && t('form.checkFields'));

  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return <FieldError message={message} />;
}

/** `quiet` leaves out the error line, for a form with a second submit button. */
export default function SubmitButton({
  form,
  onSubmit,
  quiet,
  style,
  ...button
}) {
  const [isBusy, setBusy] = useState(false);
  const submit = async () => {
    const spin = setTimeout(setBusy, SPIN_AFTER_MS, true);
    await submitForm(form, onSubmit);
    clearTimeout(spin);
    setBusy(false);
  };
  return (
    <View style={[layout.stack, style]}>
      {!quiet && <FormError form={form} />}
      <Button loading={isBusy} {...button} onPress={submit} />
    </View>
  );
}
