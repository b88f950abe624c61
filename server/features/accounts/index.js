import {fileUrl, namedIn} from '../files/store.js';
import {addressRoutes} from './address-routes.js';
import {commands} from './commands.js';
import {endContactOfRejected} from './contact.js';
import {deletionRoute} from './deletion.js';
import {deviceRoutes} from './device-routes.js';
import {meRoutes, presentMe} from './me-routes.js';
import {privacyRoutes} from './privacy.js';
import {resetRoutes} from './reset-routes.js';
import {reviewRoutes} from './review-routes.js';
import {signInRoutes} from './sign-in-routes.js';
import {findAccount} from './store.js';

async function isLicenceForReview({db, account}, file) {
  if (account.role !== 'reviewer') return false;
  const owner = await findAccount(db, 'id', file.ownerId);
  return owner.licencePhotoUrl === fileUrl(file.id);
}

const asLicence = (select) =>
  namedIn(
    'accounts',
    'licencePhotoUrl',
  )(select).whereRef('accounts.id', '=', 'files.ownerId');

export default {
  routes: [
    ...signInRoutes,
    ...resetRoutes,
    ...meRoutes,
    ...addressRoutes,
    ...deviceRoutes,
    deletionRoute,
    ...privacyRoutes,
    ...reviewRoutes,
  ],
  jobs: [endContactOfRejected],
  synced: {me: async (ctx) => [await presentMe(ctx)]},
  mayReadFile: isLicenceForReview,
  fileUse: asLicence,
  commands,
};
