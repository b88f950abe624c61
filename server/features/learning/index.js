import {namedIn} from '../files/store.js';
import {certificateRoute} from './certificate.js';
import {entryRoutes} from './entries.js';
import {loadEntries, loadReflections, loadTargets} from './read.js';
import {recordRoutes} from './record.js';
import {reflectionRoute} from './reflections.js';
import {targetRoute} from './targets.js';

export default {
  routes: [
    ...recordRoutes,
    ...entryRoutes,
    certificateRoute,
    reflectionRoute,
    targetRoute,
  ].map((route) => ({...route, role: 'therapist'})),
  synced: {
    learningEntry: loadEntries,
    activityReflection: loadReflections,
    learningTarget: loadTargets,
  },
  fileUse: namedIn('learningPhotos', 'url'),
};
