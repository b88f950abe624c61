import {namedIn} from '../files/store.js';
import {accessRoute} from './access.js';
import {accountListeners} from './account-changes.js';
import {attachmentRoutes} from './attachments.js';
import {holdRoutes} from './hold.js';
import {inviteRoutes} from './invites.js';
import {linkRoute} from './link.js';
import {listPatients} from './list.js';
import {noteOutreach} from './outreach.js';
import {recordRoutes} from './records.js';
import {reviewRoute} from './review.js';
import {statusRoutes} from './status.js';
import {synced} from './synced.js';
import {unlinkRoute} from './unlink.js';

export default {
  routes: [
    listPatients,
    ...recordRoutes,
    ...attachmentRoutes,
    accessRoute,
    ...inviteRoutes,
    linkRoute,
    unlinkRoute,
    ...statusRoutes,
    ...holdRoutes,
    reviewRoute,
  ],
  synced,
  fileUse: namedIn('attachments', 'url'),
  listeners: {
    ...accountListeners,
    'patient-contacted': noteOutreach,
  },
};
