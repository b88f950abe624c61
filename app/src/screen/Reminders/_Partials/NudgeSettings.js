import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {View} from 'react-native';
import {NUDGE_HOURS} from '#domain/reminders/nudges.js';
import {nudgeSchema} from '#domain/reminders/schemas.js';
import {layout} from '../../../assets/styles';
import {
  FormError,
  SubmitButton,
  submitForm,
  showServerError,
  Switch,
  Text,
  TextField,
} from '../../../components';
import {useDraftForm} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useSetNudgeMutation} from '../../../services/reminders';

export default function NudgeSettings({patientId, savedText, blockedReason}) {
  const {t} = useTranslation('reminders');
  const [setNudge] = useSetNudgeMutation();
  const [switchingTo, setSwitchingTo] = useState(null);
  const {form, clearDraft} = useDraftForm(`nudge ${patientId}`, {
    resolver: zodResolver(nudgeSchema),
    defaultValues: {text: savedText ?? t('nudge.defaultText')},
  });
  const {isDirty} = form.formState;
  const isOn = switchingTo ?? Boolean(savedText);

  async function save({text}) {
    await setNudge({patientId, text}).unwrap();
    form.reset({text});
    clearDraft();
  }

  async function switchTo(wanted) {
    setSwitchingTo(wanted);
    if (wanted) {
      await submitForm(form, save);
    } else {
      const {error} = await setNudge({patientId, text: null});
      if (error) showServerError(form, error);
    }
    setSwitchingTo(null);
  }

  return (
    <View style={[layout.padded, layout.loose]}>
      <Switch
        label={t('nudge.switch')}
        hint={blockedReason}
        value={isOn}
        disabled={Boolean(blockedReason) || switchingTo !== null}
        onChange={switchTo}
      />
      <Text tone="muted">{t('nudge.explanation', NUDGE_HOURS)}</Text>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('nudge.text')}
      />
      <FormError form={form} />
      {Boolean(savedText) && isDirty && (
        <SubmitButton
          quiet
          form={form}
          title={t('nudge.saveText')}
          disabledReason={blockedReason}
          onSubmit={save}
        />
      )}
    </View>
  );
}
