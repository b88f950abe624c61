import {api, pagedList} from './api';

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
      query: ({id, step}) => ({
        method: 'POST',
        path: `/consultations/${id}/${step}`,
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
