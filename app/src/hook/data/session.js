import {useEffect} from 'react';
import {useClient, useWorkspace} from './DataProvider';
import {useRecord} from './records';
import {useStableCallback} from './useStableCallback';

export function useSession() {
  const {client, state} = useClient();
  return {
    status: state.status,
    expired: Boolean(state.expired),
    deleted: Boolean(state.deleted),
    deleteAccount: client.deleteAccount,
    signIn: client.signIn,
    signOut: client.signOut,
    retry: client.start,
  };
}

/** Until the first download, this is the account as sign-in gave it. */
export function useAccount() {
  const account = useWorkspace()?.account ?? null;
  return useRecord('me', account?.id) ?? account;
}

export function useSignOutWork(work) {
  const {client} = useClient();
  const latest = useStableCallback(work);
  useEffect(() => client.onSignOut(latest), [client, latest]);
}
