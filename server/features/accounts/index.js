import {fileUrl, namedIn} from '../files/store.js';
import {commands} from './commands.js';
import {meRoutes, presentMe} from './me-routes.js';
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
  routes: [...signInRoutes, ...meRoutes, ...reviewRoutes],
  synced: {me: async (ctx) => [await presentMe(ctx)]},
  mayReadFile: isLicenceForReview,
  fileUse: asLicence,
  commands,
};
