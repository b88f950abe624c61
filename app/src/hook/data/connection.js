import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {updateApp} from '../../device/appUpdate';
import {statusChanged} from '../../store/status';
import {useWorkspace} from './DataProvider';
import {useStableCallback} from './useStableCallback';

export const useIsOnline = () => useSelector((state) => state.status.online);

/** There is a `stage` while the app is too old for its server, and `update()` where it can update itself. */
export function useAppUpdate() {
  const dispatch = useDispatch();
  const stage = useSelector(
    ({status}) => status.isAppTooOld && status.updateStage,
  );
  function update() {
    dispatch(statusChanged({updateStage: 'downloading'}));
    updateApp().catch(() => dispatch(statusChanged({updateStage: 'failed'})));
  }
  return {stage, update: updateApp && update};
}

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
