import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {signUpSchema} from '#domain/activities/schema.js';
import {useDraftForm} from '../../../hook/data';

const resolver = zodResolver(signUpSchema);

/** The note to the organiser. It is a draft until the sign-up holds the same text. */
export default function useNoteForm(activity) {
  const sent = activity.note ?? '';
  const {form, clearDraft} = useDraftForm(`activity note ${activity.id}`, {
    resolver,
    defaultValues: {note: sent},
  });
  useEffect(() => {
    if (form.getValues('note').trim() !== sent) return;
    form.reset({note: sent});
    clearDraft();
  }, [sent, form, clearDraft]);
  return form;
}
