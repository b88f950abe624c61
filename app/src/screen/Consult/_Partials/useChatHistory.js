import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {useSocket, useSocketEvent} from '../../../hook/data';
import {
  messageArrived,
  receiptArrived,
  useChatHistoryInfiniteQuery,
} from '../../../services/consultations';

function useIsInForeground() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const listening = AppState.addEventListener('change', setState);
    return () => listening.remove();
  }, []);
  return state !== 'background';
}

/** Tells the server what is on screen, but only while someone can see it. */
function useReadReceipts(conversation, newestSeq) {
  const {live, send} = useSocket();
  const isFocused = useIsFocused();
  const isSeen = useIsInForeground() && isFocused;
  const consultationId = conversation?.consultation?.id;
  const unread = conversation?.unread;
  useEffect(() => {
    if (live && isSeen && unread > 0 && newestSeq > 0) {
      send('read', {consultationId, seq: newestSeq});
    }
  }, [live, isSeen, unread, send, consultationId, newestSeq]);
}

/** The stored messages, newest first, kept current over the socket. */
export default function useChatHistory(patientId, conversation) {
  const dispatch = useDispatch();
  const query = useChatHistoryInfiniteQuery(patientId);
  const {currentData, isFetching, refetch} = query;
  const messages = useMemo(
    () => currentData?.pages.flatMap(({items}) => items) ?? [],
    [currentData],
  );
  useSocketEvent('message', (message) => dispatch(messageArrived(message)));
  useSocketEvent('read', (receipt) => dispatch(receiptArrived(receipt)));

  // A fetch that was under way can overwrite a message that came by socket.
  // Numbers have no gaps, so counting shows it.
  const lastSeq = conversation?.lastMessage?.seq ?? 0;
  const oldestSeq = messages[messages.length - 1]?.seq ?? 1;
  const isIncomplete = oldestSeq + messages.length <= lastSeq;
  const refetchedFor = useRef(0);
  useEffect(() => {
    if (!isIncomplete || isFetching || refetchedFor.current === lastSeq) return;
    refetchedFor.current = lastSeq;
    refetch();
  }, [isIncomplete, isFetching, lastSeq, refetch]);

  useReadReceipts(conversation, messages[0]?.seq);
  return {...query, messages, isIncomplete};
}
