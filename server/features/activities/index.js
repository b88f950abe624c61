import {namedIn} from '../files/store.js';
import {commands} from './commands.js';
import {endFeed, feedRoutes} from './feed-routes.js';
import {leaveEverything, followStanding} from './account-changes.js';
import {loadNewActivities, newActivityNotices} from './news.js';
import {noticeView} from './notices.js';
import {forgetOutdated} from './outdated.js';
import {showNewHost} from './publishing.js';
import {selectSignedUp, therapistView} from './read.js';
import {reviewerRoutes} from './reviewer-routes.js';
import {therapistRoutes} from './therapist-routes.js';

async function myActivity({db, account}, ids) {
  const rows = await selectSignedUp(db, account.id)
    .where('a.id', 'in', ids)
    .execute();
  return rows.map(therapistView);
}

async function activityNotice(ctx, ids) {
  const rows = await ctx
    .own('activityNotices')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  return rows.map(noticeView);
}

const isCoverForStaff = async ({db, account}, {url}) =>
  account.role !== 'patient' &&
  Boolean(
    await db
      .selectFrom('activities')
      .select('id')
      .where('coverUrl', '=', url)
      .limit(1)
      .executeTakeFirst(),
  );

export default {
  routes: [...therapistRoutes, ...feedRoutes, ...reviewerRoutes],
  synced: {myActivity, activityNotice, newActivity: loadNewActivities},
  listeners: {
    'expert-changed': showNewHost,
    'account-changed': followStanding,
    'account-deleting': leaveEverything,
    'signed-out-everywhere': endFeed,
  },
  jobs: [newActivityNotices],
  chores: [forgetOutdated],
  mayReadFile: isCoverForStaff,
  fileUse: namedIn('activities', 'coverUrl'),
  commands,
};
