import noop from 'lodash/noop';
import {
  ALIVE_EVERY_SECONDS,
  RING_SECONDS,
  SILENCE_SECONDS,
} from '#domain/consultations/calls.js';
import {
  startCallAudio,
  startRinging,
  stopCallAudio,
  stopRinging,
} from '../../device/callAudio';
import {releaseMedia} from '../../device/webrtc';
import PeerLink from './PeerLink';
import {openLocalMedia} from './localMedia';

const CONNECT_SECONDS = 30;

/**
 * One call, from the first ring to the released camera. `view` is what the
 * screen draws; its phase is incoming, calling, connecting, connected,
 * reconnecting or ended.
 */
export default class CallSession {
  link = new PeerLink();

  constructor({
    callId,
    patientId,
    send,
    queueEnding,
    loadIceServers,
    onChange,
  }) {
    Object.assign(this, {callId, send, queueEnding, loadIceServers, onChange});
    this.view = {patientId, isMuted: false, isCameraOff: false};
  }

  get isOver() {
    return this.view.phase === 'ended';
  }

  /** `openConsultation` resolves to the id of the consultation to call in. */
  place(openConsultation) {
    this.show({phase: 'calling'});
    return this.attempt(async () => {
      const consultationId = await this.connect(openConsultation);
      if (this.isOver) return;
      const sdp = await this.link.describe();
      if (this.isOver) return;
      this.giveUpAfter(RING_SECONDS, 'unanswered');
      this.consultationId = consultationId;
      await this.signalDescription('call-offer', {consultationId, sdp});
    });
  }

  ring(offer) {
    this.offer = offer;
    this.consultationId = offer.consultationId;
    startRinging();
    this.giveUpAfter(RING_SECONDS, 'unanswered');
    this.show({phase: 'incoming'});
  }

  answer = () => {
    if (this.view.phase !== 'incoming') return undefined;
    stopRinging();
    this.show({phase: 'connecting'});
    return this.attempt(async () => {
      await this.connect(() => this.offer.consultationId);
      if (this.isOver) return;
      await this.link.takeDescription('offer', this.offer.sdp);
      const sdp = await this.link.describe();
      if (this.isOver) return;
      this.giveUpAfter(CONNECT_SECONDS, 'dropped');
      this.hasAnswered = true;
      await this.signalDescription('call-answer', {sdp});
    });
  };

  hangUp = () => this.end('hung-up', {isQuiet: true});

  toggleMute = () => this.setMedia({isMuted: !this.view.isMuted});

  toggleCamera = () => this.setMedia({isCameraOff: !this.view.isCameraOff});

  receive(event, data) {
    if (this.isOver || data.callId !== this.callId) return;
    if (event === 'ice') this.link.takeCandidate(data.candidate);
    if (event === 'call-end') this.release({outcome: data.outcome});
    if (event !== 'call-answer') return;
    if (data.sdp) {
      this.giveUpAfter(CONNECT_SECONDS, 'dropped');
      this.show({phase: 'connecting'});
      this.attempt(() => this.link.takeDescription('answer', data.sdp));
    } else if (!this.hasAnswered) {
      // Another of this account's devices took the call.
      this.release({isQuiet: true});
    }
  }

  show(changes) {
    if (this.isOver) return;
    this.view = {...this.view, ...changes};
    this.onChange(this.view);
  }

  /** Also applies a choice that was made before the camera had started. */
  setMedia(changes) {
    this.show(changes);
    const {localStream, isMuted, isCameraOff} = this.view;
    for (const track of localStream?.getTracks() ?? []) {
      track.enabled = !(track.kind === 'audio' ? isMuted : isCameraOff);
    }
  }

  async attempt(steps) {
    try {
      await steps();
    } catch (error) {
      if (error.code === 'call-answered') this.release({isQuiet: true});
      else this.end('dropped', {error});
    }
  }

  /** The user can hang up during each wait, the permission prompt above all. */
  async connect(findConsultation) {
    const stream = await openLocalMedia();
    if (this.isOver) return releaseMedia(stream);
    startCallAudio();
    this.setMedia({localStream: stream});

    const consultationId = await findConsultation();
    const iceServers = await this.loadIceServers(consultationId);
    if (this.isOver) return undefined;
    this.link.open({
      iceServers,
      stream,
      onRemoteStream: (remoteStream) => this.show({remoteStream}),
      onStateChange: (state) => this.followConnection(state),
    });
    return consultationId;
  }

  async signal(event, data) {
    const call = await this.send(event, {callId: this.callId, ...data});
    if (call.status === 'ended') this.release({outcome: call.outcome});
  }

  /** Media outlives a short break in the socket, so a lost frame ends nothing. */
  signalIfPossible(event, data) {
    this.signal(event, data).catch(noop);
  }

  async signalDescription(event, data) {
    await this.signal(event, data);
    this.link.sendCandidatesTo((candidate) =>
      this.signalIfPossible('ice', {candidate}),
    );
  }

  followConnection(state) {
    if (this.isOver) return;
    clearInterval(this.aliveTimer);
    if (state === 'connected') {
      clearTimeout(this.giveUpTimer);
      const sayAlive = () => this.signalIfPossible('call-alive');
      sayAlive();
      this.aliveTimer = setInterval(sayAlive, ALIVE_EVERY_SECONDS * 1000);
      const connectedAt = this.view.connectedAt ?? Date.now();
      this.show({phase: 'connected', connectedAt});
    } else if (state === 'disconnected') {
      this.giveUpAfter(SILENCE_SECONDS, 'dropped');
      this.show({phase: 'reconnecting'});
    } else if (state === 'failed') {
      this.end('dropped');
    }
  }

  giveUpAfter(seconds, reason) {
    clearTimeout(this.giveUpTimer);
    this.giveUpTimer = setTimeout(() => this.end(reason), seconds * 1000);
  }

  end(reason, ending) {
    if (this.isOver) return;
    const isRefusal = this.offer && !this.hasAnswered;
    const wasLost = this.view.connectedAt ? 'dropped' : 'failed';
    this.release({outcome: reason === 'dropped' ? wasLost : reason, ...ending});
    // The ring ran out here, but another device may have taken the call.
    if (this.offer && reason === 'unanswered') return;
    const {callId, consultationId} = this;
    // The server has not been told of this call.
    if (!consultationId) return;
    const {connectedAt} = this.view;
    const report = {
      reason: isRefusal ? 'declined' : reason,
      seconds:
        connectedAt &&
        Math.max(0, Math.round((Date.now() - connectedAt) / 1000)),
    };
    // The frame keeps its order with the offer. The edit outlasts a dead socket and a kill.
    this.signalIfPossible('call-end', report);
    this.queueEnding({callId, consultationId, ...report}).catch(noop);
  }

  release(ending) {
    if (this.isOver) return;
    const {localStream, phase} = this.view;
    clearTimeout(this.giveUpTimer);
    clearInterval(this.aliveTimer);
    this.show({
      phase: 'ended',
      localStream: null,
      remoteStream: null,
      // The conversation shows a missed call; the screen just goes away.
      isQuiet: phase === 'incoming',
      ...ending,
    });
    this.link.close();
    if (phase === 'incoming') stopRinging();
    if (localStream) {
      releaseMedia(localStream);
      stopCallAudio();
    }
  }
}
