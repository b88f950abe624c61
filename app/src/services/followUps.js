import {api} from './api';

async function everyMeasurement(patientId, _api, _options, send) {
  const path = `/patients/${patientId}/measurements`;
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const {data, error} = await send({path, params: {limit: 500, cursor}});
    if (error) return {error};
    items.push(...data.items);
    cursor = data.next;
  }
  return {data: items};
}

export const {useFollowUpQuery, useMeasurementsQuery} = api
  .enhanceEndpoints({addTagTypes: ['FollowUp']})
  .injectEndpoints({
    endpoints: (build) => ({
      followUp: build.query({
        query: (id) => ({path: `/follow-ups/${id}`}),
        providesTags: ['FollowUp'],
      }),
      measurements: build.query({
        queryFn: everyMeasurement,
        providesTags: ['FollowUp'],
      }),
    }),
  });
