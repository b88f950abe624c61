import {nowInstant} from '../utils/clock';
import {api, pagedList} from './api';

const chatWith = (patientId) => `chat/${patientId}`;

/** The edit that sends `{text}` or `{photo}`, after all that was sent to this patient before. */
export function chatEdit(patientId, id, {text, photo}) {
  const body = photo ? {id, kind: 'image'} : {id, kind: 'text', body: text};
  const put = {...body, sender: 'therapist', sentAt: nowInstant()};
  return {
    method: 'POST',
    path: `/patients/${patientId}/messages`,
    body,
    ...(photo && {photo, photoField: 'body'}),
    inOrderOf: chatWith(patientId),
    shows: [{kind: 'conversation', id: patientId, list: 'queued', put}],
  };
}

/** The edit that ends a call on the server, with its `reason` and `seconds`. */
export const hangUpEdit = ({consultationId, callId, ...ending}) => ({
  method: 'POST',
  path: `/consultations/${consultationId}/calls/${callId}/end`,
  body: ending,
  isUrgent: true,
  isDisposable: true,
});

const consultationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    startConsultation: build.mutation({
      query: (patientId) => ({
        method: 'POST',
        path: `/patients/${patientId}/consultations`,
      }),
    }),
    // A step is accept, decline or close.
    moveConsultation: build.mutation({
      query: ({id, patientId, step}) => ({
        method: 'POST',
        path: `/consultations/${id}/${step}`,
        // A message that arrived after the close would open another consultation.
        inOrderOf: step === 'close' && chatWith(patientId),
      }),
    }),
    // A mutation, so that the credentials are never cached.
    relayAccess: build.mutation({
      query: (id) => ({path: `/consultations/${id}/ice-servers`}),
      extraOptions: {sync: false},
    }),
    chatHistory: build.infiniteQuery(
      pagedList((patientId) => ({path: `/patients/${patientId}/messages`})),
    ),
  }),
});

export const {
  useChatHistoryInfiniteQuery,
  useMoveConsultationMutation,
  useRelayAccessMutation,
  useStartConsultationMutation,
} = consultationsApi;

const editHistory = (patientId, edit) =>
  consultationsApi.util.updateQueryData('chatHistory', patientId, ({pages}) => {
    edit(pages);
  });

export const messageArrived = (message) =>
  editHistory(message.patientId, ([{items}]) => {
    if (items.some(({id}) => id === message.id)) return;
    items.unshift(message);
    items.sort((one, other) => other.seq - one.seq);
  });

export const receiptArrived = ({patientId, reader, seq, readAt}) =>
  editHistory(patientId, (pages) => {
    for (const message of pages.flatMap(({items}) => items)) {
      if (message.sender !== reader && message.seq <= seq) {
        message.readAt ??= readAt;
      }
    }
  });
