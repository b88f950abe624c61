// The native modules under React Native's own fetch and WebSocket.
import {ask} from './outside';

export function networkModules(emit) {
  const blobs = new Map();
  let lastId = 0;

  function send(id, request) {
    ask('fetch', request).then((answer) => {
      if (!answer) return emit('didCompleteNetworkResponse', [id, 'Offline']);
      const {status, headers, text, dataUri} = answer;
      const blobId = `blob-${id}`;
      blobs.set(blobId, {text, dataUri});
      emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
      emit('didReceiveNetworkData', [id, {blobId, offset: 0, size: 1}]);
      emit('didCompleteNetworkResponse', [id, null]);
    });
  }

  function sendOnAndroid(method, url, id, pairs, data) {
    send(id, {method, url, headers: Object.fromEntries(pairs), data});
  }

  function sendOnIos(request, tellId) {
    tellId(++lastId);
    send(lastId, request);
  }

  function take(blobId) {
    const blob = blobs.get(blobId);
    blobs.delete(blobId);
    return blob;
  }

  return {
    Networking: {
      sendRequest: (...inputs) =>
        (inputs.length > 2 ? sendOnAndroid : sendOnIos)(...inputs),
    },
    BlobModule: {},
    FileReaderModule: {
      readAsText: ({blobId}) => Promise.resolve(take(blobId).text),
      readAsDataURL: ({blobId}) => Promise.resolve(take(blobId).dataUri),
    },
    WebSocketModule: {
      connect: (url, _protocols, _options, id) => ask('openSocket', id, url),
      send: (text, id) => ask('sendOnSocket', id, text),
      close: (_code, _reason, id) => ask('closeSocket', id),
    },
  };
}
