import {api, pagedList} from './api';

export const {useTimelineInfiniteQuery} = api.injectEndpoints({
  endpoints: (build) => ({
    timeline: build.infiniteQuery(
      pagedList(({patientId, ...filter}) => ({
        path: `/patients/${patientId}/history`,
        params: filter,
      })),
    ),
  }),
});
