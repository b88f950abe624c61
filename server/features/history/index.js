import {timelineFilterSchema} from '#domain/history/timeline.js';
import {pageQuery} from '../../base/http/paging.js';
import {eraseHistory} from './record.js';
import {readTimeline, syncedTimelines} from './timeline.js';

export default {
  routes: [
    {
      method: 'GET',
      path: '/patients/:id/history',
      summary: "A patient's timeline, newest first, by kind and by words",
      role: 'therapist',
      owns: 'patients',
      query: pageQuery.extend(timelineFilterSchema.shape),
      handle: readTimeline,
    },
  ],
  synced: {patientHistory: syncedTimelines},
  listeners: {'patient-deleting': eraseHistory},
};
