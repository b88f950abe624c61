// Stands in for react-native-webrtc, with the behaviour that calls depend on.
export const connections = [];
export const streams = [];

export function fakeStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map((kind) => ({kind, enabled: true}));
  const url = `stream-${streams.length}`;
  const ofKind = (kind) => () => tracks.filter((track) => track.kind === kind);
  const stream = {
    getTracks: () => tracks,
    getAudioTracks: ofKind('audio'),
    getVideoTracks: ofKind('video'),
    toURL: () => url,
    release: jest.fn(),
  };
  streams.push(stream);
  return stream;
}

export const mediaDevices = {getUserMedia: jest.fn(async () => fakeStream())};

export const RTCView = 'RTCView';

export class RTCPeerConnection {
  listeners = {};
  candidates = [];
  connectionState = 'new';

  constructor(configuration) {
    this.configuration = configuration;
    connections.push(this);
  }

  addEventListener(name, listener) {
    this.listeners[name] = listener;
  }

  addTrack() {}

  async setLocalDescription() {
    const type = this.remoteDescription ? 'answer' : 'offer';
    this.localDescription = {type, sdp: `v=0 ${type}\r\n`};
    const candidate = {candidate: 'candidate:own', sdpMid: '0'};
    this.listeners.icecandidate({candidate: {toJSON: () => candidate}});
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    this.listeners.track({streams: [{toURL: () => 'remote-stream'}]});
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) throw new Error('No remote description.');
    this.candidates.push(candidate);
  }

  become(state) {
    this.connectionState = state;
    this.listeners.connectionstatechange();
  }

  close() {
    this.connectionState = 'closed';
  }
}
