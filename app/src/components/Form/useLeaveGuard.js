import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from '../../hook/useTranslation';
import {useConfirm} from '../Overlay';
import {isSaving} from './submitForm';

/** Asks before the screen closes on changes that are not saved. `onDiscard` clears a draft. */
export default function useLeaveGuard(form, onDiscard) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isDirty} = useFormState({control: form.control});

  useEffect(() => {
    if (!isDirty) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (isSaving(form)) return;
      event.preventDefault();
      const discards = await confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmTitle: t('form.discard'),
        cancelTitle: t('form.keepEditing'),
        destructive: true,
      });
      if (!discards) return;
      await onDiscard?.();
      navigation.dispatch(event.data.action);
    });
  }, [isDirty, form, onDiscard, navigation, confirm, t]);
}
