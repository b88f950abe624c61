import {api} from './api';

export const {usePlanQuery, usePublishPlanMutation} = api.injectEndpoints({
  endpoints: (build) => ({
    plan: build.query({query: (id) => ({path: `/plans/${id}`})}),
    publishPlan: build.mutation({
      query: ({id, ...body}) => ({
        method: 'POST',
        path: `/plans/${id}/publish`,
        body,
      }),
    }),
  }),
});
