import {timelineFilterSchema} from '#domain/history/timeline.js';
import {isLongPeriod, periodSchema} from '#domain/progress/periods.js';
import {pageQuery} from '../../base/http/paging.js';
import {eraseHistory} from './record.js';
import {printSummary} from './summary.js';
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
    {
      method: 'GET',
      path: '/patients/:id/summary',
      summary: 'A printable summary of a period, for the referring doctor',
      role: 'therapist',
      owns: 'patients',
      linkable: true,
      query: periodSchema(),
      heavy: isLongPeriod,
      handle: printSummary,
    },
  ],
  synced: {patientHistory: syncedTimelines},
  listeners: {'patient-deleting': eraseHistory},
};
