import {namedIn} from '../files/store.js';
import {courseRoutes, isLessonVideo} from './courses.js';
import {expertRoutes, loadFollows} from './follows.js';
import {loadProgress, progressRoutes} from './progress.js';
import {publishingRoutes, refreshLists} from './publishing.js';

export default {
  routes: [
    ...courseRoutes,
    ...publishingRoutes,
    ...progressRoutes,
    ...expertRoutes,
  ],
  synced: {courseProgress: loadProgress, expertFollow: loadFollows},
  listeners: {'expert-changed': refreshLists},
  mayReadFile: isLessonVideo,
  fileUse: namedIn('courseVideos', 'url'),
};
