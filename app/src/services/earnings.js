import {api, pagedList} from './api';

export const {useEarningTotalsQuery, useEarningsInfiniteQuery} = api
  .enhanceEndpoints({addTagTypes: ['Earning']})
  .injectEndpoints({
    endpoints: (build) => ({
      earnings: build.infiniteQuery({
        ...pagedList((month) => ({
          path: '/earnings',
          params: {month, paid: true},
        })),
        providesTags: ['Earning'],
      }),
      earningTotals: build.query({
        query: (params) => ({path: '/earnings/months', params}),
        providesTags: ['Earning'],
      }),
    }),
  });
