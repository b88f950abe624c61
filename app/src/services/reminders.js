import {api} from './api';

export const {
  useSendReminderMutation,
  useCancelReminderMutation,
  useSetNudgeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sendReminder: build.mutation({
      query: ({patientId, body}) => ({
        method: 'POST',
        path: `/patients/${patientId}/reminders`,
        body,
      }),
    }),
    cancelReminder: build.mutation({
      query: (id) => ({method: 'POST', path: `/reminders/${id}/cancel`}),
    }),
    setNudge: build.mutation({
      query: ({patientId, text}) => ({
        method: 'PUT',
        path: `/patients/${patientId}/nudge`,
        body: {text},
      }),
    }),
  }),
});
