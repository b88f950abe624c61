import {zodResolver} from '@hookform/resolvers/zod';
import times from 'lodash/times';
import {z} from 'zod';
import {
  credentials,
  MOST_SITES,
  needsNewReview,
} from '#domain/accounts/schemas.js';
import {useConfirm} from '../../../components';
import {useDraftForm} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {useSubmitCredentialsMutation} from '../../../services/account';
import {useUploadPhotoMutation} from '../../../services/files';

const startingValues = (account) => ({
  name: account.name ?? '',
  title: account.title ?? '',
  specialties: account.specialties ?? [],
  sites: times(MOST_SITES, (index) => account.sites?.[index] ?? ''),
  licenceNo: account.licenceNo ?? '',
  licencePhotoUrl: account.licencePhotoUrl ?? '',
});

/** A new photo stays in the form, as a data URI, until the form is submitted. */
export default function useCredentialsForm(account, onSaved) {
  const {t} = useTranslation('account');
  const confirm = useConfirm();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [submitCredentials] = useSubmitCredentialsMutation();
  const {form, clearDraft} = useDraftForm('credentials', {
    resolver: zodResolver(
      credentials.extend({
        licencePhotoUrl: z.string().min(1, t('credentials.photoMissing')),
      }),
    ),
    defaultValues: startingValues(account),
  });

  async function uploaded(photo) {
    if (!photo.startsWith('data:')) return photo;
    const {data, error} = await uploadPhoto(photo);
    if (error?.code === 'offline') throw error;
    if (error)
      throw {
        ...error,
        fields: {licencePhotoUrl: error.fields?.file ?? error.message},
      };
    form.setValue('licencePhotoUrl', data.url, {shouldDirty: true});
    return data.url;
  }

  const acceptsNewReview = () =>
    confirm({
      title: t('credentials.reviewAgainTitle'),
      message: t('credentials.reviewAgainMessage'),
      confirmTitle: t('credentials.submit'),
    });

  async function save(values) {
    const losesStatus =
      account.status === 'verified' && needsNewReview(account, values);
    if (losesStatus && !(await acceptsNewReview())) return;
    const licencePhotoUrl = await uploaded(values.licencePhotoUrl);
    const saved = await submitCredentials({
      ...values,
      licencePhotoUrl,
    }).unwrap();
    await clearDraft();
    onSaved(saved);
  }

  return {form, save, clearDraft};
}
