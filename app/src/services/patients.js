import {api} from './api';

export const {useActOnPatientMutation, useDeletePatientMutation} =
  api.injectEndpoints({
    endpoints: (build) => ({
      actOnPatient: build.mutation({
        query: ({patientId, action, body = {}}) => ({
          method: 'POST',
          path: `/patients/${patientId}/${action}`,
          body,
          // No slow photo or refused edit may stand in the way of a hold.
          isUrgent: action === 'hold',
        }),
      }),
      deletePatient: build.mutation({
        query: (patientId) => ({
          method: 'DELETE',
          path: `/patients/${patientId}`,
        }),
      }),
    }),
  });
