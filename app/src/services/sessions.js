import {api} from './api';

const ofPeriod =
  (resource) =>
  ({patientId, ...period}) => ({
    path: `/patients/${patientId}/${resource}`,
    params: period,
  });

api.injectEndpoints({
  endpoints: (build) => ({
    journal: build.query({query: ofPeriod('journal')}),
    progress: build.query({query: ofPeriod('progress')}),
    session: build.query({query: (id) => ({path: `/sessions/${id}`})}),
  }),
});

export const {
  journal: journalEndpoint,
  progress: progressEndpoint,
  session: sessionEndpoint,
} = api.endpoints;
