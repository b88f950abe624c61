import {api} from './api';

export const {useFollowUpQuery} = api
  .enhanceEndpoints({addTagTypes: ['FollowUp']})
  .injectEndpoints({
    endpoints: (build) => ({
      followUp: build.query({
        query: (id) => ({path: `/follow-ups/${id}`}),
        providesTags: ['FollowUp'],
      }),
    }),
  });
