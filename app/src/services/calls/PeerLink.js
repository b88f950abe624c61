import noop from 'lodash/noop';
import {createPeerConnection} from '../../device/webrtc';

/** Holds items back until `open`, then passes them straight on. */
function gate() {
  const held = [];
  let pass = (item) => held.push(item);
  return {
    add: (item) => pass(item),
    open(deliver) {
      pass = deliver;
      held.splice(0).forEach(deliver);
    },
  };
}

/**
 * One WebRTC connection. Candidates race the descriptions in both directions,
 * so each direction waits until its description has been taken.
 */
export default class PeerLink {
  connection = null;
  incoming = gate();
  outgoing = gate();

  open({iceServers, stream, onRemoteStream, onStateChange}) {
    const connection = createPeerConnection({iceServers});
    this.connection = connection;
    for (const track of stream.getTracks()) connection.addTrack(track, stream);
    connection.addEventListener('icecandidate', ({candidate}) => {
      if (candidate) this.outgoing.add(candidate.toJSON());
    });
    connection.addEventListener('track', ({streams}) =>
      onRemoteStream(streams[0]),
    );
    connection.addEventListener('connectionstatechange', () =>
      onStateChange(connection.connectionState),
    );
  }

  /** Makes the offer, or the answer to the remote offer. */
  async describe() {
    await this.connection.setLocalDescription();
    return this.connection.localDescription.sdp;
  }

  async takeDescription(type, sdp) {
    await this.connection.setRemoteDescription({type, sdp});
    // One unusable candidate does not matter while another connects.
    this.incoming.open((candidate) =>
      this.connection.addIceCandidate(candidate).catch(noop),
    );
  }

  takeCandidate(candidate) {
    this.incoming.add(candidate);
  }

  sendCandidatesTo(send) {
    this.outgoing.open(send);
  }

  close() {
    this.connection?.close();
  }
}
