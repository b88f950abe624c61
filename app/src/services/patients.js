import {api} from './api';

const patientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    actOnPatient: build.mutation({
      query: ({patientId, action, body = {}}) => ({
        method: 'POST',
        path: `/patients/${patientId}/${action}`,
        body,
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

export const {useActOnPatientMutation, useDeletePatientMutation} = patientsApi;

/** A thunk, for the profile: it offers many actions, and a hook for each would slow its opening. */
export const actOnPatient = (request) =>
  patientsApi.endpoints.actOnPatient.initiate(request, {track: false});
