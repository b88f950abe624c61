import {api, pagedList} from './api';

export const {useTimelineInfiniteQuery} = api
  .enhanceEndpoints({addTagTypes: ['FollowUp']})
  .injectEndpoints({
    endpoints: (build) => ({
      timeline: build.infiniteQuery({
        ...pagedList(({patientId, ...filter}) => ({
          path: `/patients/${patientId}/history`,
          params: filter,
        })),
        // A corrected note may be older than those that the phone holds.
        providesTags: ['FollowUp'],
      }),
    }),
  });
