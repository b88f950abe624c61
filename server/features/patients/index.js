import {namedIn} from '../files/store.js';
import {attachmentRoutes} from './attachments.js';
import {holdRoutes} from './hold.js';
import {inviteRoute} from './invites.js';
import {linkRoute} from './link.js';
import {listPatients} from './list.js';
import {noteOutreach} from './outreach.js';
import {recordRoutes} from './records.js';
import {reviewRoute} from './review.js';
import {statusRoutes} from './status.js';
import {synced} from './synced.js';
import {followAccountZone} from './zones.js';

export default {
  routes: [
    listPatients,
    ...recordRoutes,
    ...attachmentRoutes,
    inviteRoute,
    linkRoute,
    ...statusRoutes,
    ...holdRoutes,
    reviewRoute,
  ],
  synced,
  fileUse: namedIn('attachments', 'url'),
  listeners: {
    'account-changed': followAccountZone,
    'patient-contacted': noteOutreach,
  },
};
