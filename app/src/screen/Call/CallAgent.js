import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {newId, useQueueEdit, useSocket, useSocketEvent} from '../../hook/data';
import {setInCall} from '../../hook/useIsInCall';
import useOpenConsultation from '../../hook/useOpenConsultation';
import {useTranslation} from '../../hook/useTranslation';
import CallSession from '../../services/calls/CallSession';
import {hangUpEdit, useRelayAccessMutation} from '../../services/consultations';
import CallScreen from './CallScreen';
import {onCallRequest} from './callRequests';

/** Holds this device's one call, and shows it over whatever screen is open. */
export default function CallAgent() {
  const {t} = useTranslation('consult');
  const queueEdit = useQueueEdit();
  const {request} = useSocket();
  const openConsultation = useOpenConsultation();
  const [relayAccess] = useRelayAccessMutation();
  const session = useRef(null);
  const [view, setView] = useState(null);

  const begin = useCallback(
    (callId, patientId) => {
      Keyboard.dismiss();
      session.current = new CallSession({
        callId,
        patientId,
        send: request,
        queueEnding: (ending) =>
          queueEdit({label: t('call.unsentLabel'), ...hangUpEdit(ending)}),
        loadIceServers: async (id) =>
          (await relayAccess(id).unwrap()).iceServers,
        onChange(next) {
          setInCall(next.phase !== 'ended');
          setView(next.isQuiet || next.outcome === 'completed' ? null : next);
        },
      });
      return session.current;
    },
    [request, queueEdit, relayAccess, t],
  );

  useEffect(
    () =>
      onCallRequest((patientId, consultation) => {
        if (session.current?.isOver === false) return;
        begin(newId(), patientId).place(() =>
          openConsultation(patientId, consultation),
        );
      }),
    [begin, openConsultation],
  );
  useEffect(() => () => session.current?.hangUp(), []);

  useSocketEvent('call-offer', (offer) => {
    // The server rings only a free line, so a call held here has not reached it.
    session.current?.hangUp();
    begin(offer.callId, offer.patientId).ring(offer);
  });
  const passOn = (event) => (data) => session.current?.receive(event, data);
  useSocketEvent('call-answer', passOn('call-answer'));
  useSocketEvent('ice', passOn('ice'));
  useSocketEvent('call-end', passOn('call-end'));

  if (!view) return null;
  return (
    <CallScreen
      view={view}
      controls={session.current}
      onClose={() => setView(null)}
    />
  );
}
