import {api} from './api';

export const {usePlanQuery, useCreatePlanMutation, usePublishPlanMutation} =
  api.injectEndpoints({
    endpoints: (build) => ({
      plan: build.query({query: (id) => ({path: `/plans/${id}`})}),
      createPlan: build.mutation({
        query: ({patientId, draft}) => ({
          method: 'POST',
          path: `/patients/${patientId}/plans`,
          body: draft,
        }),
      }),
      publishPlan: build.mutation({
        query: ({id, ...body}) => ({
          method: 'POST',
          path: `/plans/${id}/publish`,
          body,
        }),
      }),
    }),
  });
