import {useFormState} from 'react-hook-form';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {SubmitButton, TextField, useToast} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {useSignUpForActivityMutation} from '../../../services/activities';

/** Before signing up, the text goes with the Sign up button. Afterwards it has its own. */
export default function NoteField({form, activity, isOnline}) {
  const {t} = useTranslation('activities');
  const toast = useToast();
  const [signUp] = useSignUpForActivityMutation();
  const {isDirty} = useFormState({control: form.control});

  async function send({note}) {
    await signUp({id: activity.id, note}).unwrap();
    toast(t('note.sent'));
  }

  return (
    <View style={layout.tight}>
      <TextField
        optional
        control={form.control}
        name="note"
        label={t('note.label')}
        hint={t('note.example')}
      />
      {activity.signUp && isDirty && (
        <SubmitButton
          compact
          form={form}
          variant="outline"
          title={t('note.send')}
          disabledReason={!isOnline && t('needsConnection')}
          onSubmit={send}
        />
      )}
    </View>
  );
}
