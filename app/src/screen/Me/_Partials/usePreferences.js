import {useAccount, useQueueEdit} from '../../../hook/data';

/** Saves settings through the outbox, so they apply at once, online or not. */
export default function usePreferences() {
  const account = useAccount();
  const queueEdit = useQueueEdit();
  const change = (label, body, shown = body) =>
    queueEdit({
      label,
      method: 'PATCH',
      path: '/me',
      body,
      supersedes: `setting ${label}`,
      shows: [{kind: 'me', id: account.id, set: shown}],
    });
  return {account, change};
}
