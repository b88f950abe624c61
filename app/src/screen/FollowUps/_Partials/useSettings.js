import pick from 'lodash/pick';
import {USUAL_SETTINGS} from '#domain/follow-ups/settings.js';
import {useAccount, useQueueEdit, useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

/** The therapist's working days, stock phrases and own measures. */
export const useSettings = () =>
  useRecord('followUpSettings', useAccount().id) ?? USUAL_SETTINGS;

/** `change(fields, start)`, where `start` holds the settings as the therapist saw them. */
export function useChangeSettings() {
  const {t} = useTranslation('followUps');
  const {id} = useAccount();
  const queueEdit = useQueueEdit();
  return (fields, start) =>
    queueEdit({
      label: t('settings.title'),
      method: 'PATCH',
      path: '/me/follow-up-settings',
      body: {...fields, base: pick(start, Object.keys(fields))},
      shows: [
        {
          kind: 'followUpSettings',
          id,
          create: {id, ...USUAL_SETTINGS},
          set: fields,
        },
      ],
      fix: {name: 'FollowUpSettings'},
    });
}
