import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useWorkspace} from './DataProvider';
import {useStableCallback} from './useStableCallback';

export const useIsOnline = () => useSelector((state) => state.status.online);

export const useIsAppTooOld = () =>
  useSelector((state) => state.status.isAppTooOld);

export const useAwaitedAnswer = () => ({
  isAwaiting: useSelector((state) => state.status.isAwaitingAnswer),
  stopWaiting: useWorkspace().stopWaiting,
});

export function useSocket() {
  const live = useSelector(({status}) => status.online && status.socketReady);
  const {send, request} = useWorkspace().socket;
  return {live, send, request};
}

export function useSocketEvent(event, handler) {
  const {socket} = useWorkspace();
  const latest = useStableCallback(handler);
  useEffect(() => socket.on(event, latest), [socket, event, latest]);
}
