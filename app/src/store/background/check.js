// What the app does when the system wakes it.
import {whatWaits} from '#domain/notifications/waiting.js';
import {triggerPlan} from '#domain/reminders/triggers.js';
import {isReadOnDemand, SYNCED_KINDS} from '#domain/sync/kinds.js';
import {
  notificationPermission,
  setTriggers,
  showNotice,
  withdrawNotice,
} from '../../device/notifications';
import {nowInstant} from '../../utils/clock';
import {translatorFor} from '../../utils/translator';
import {wantedTriggers} from '../../utils/triggers';
import {selectRecord, selectRecords} from '../records/selectors';
import {holdClient} from '../sharedClient';

const ACTIVITIES = {name: 'Academy', params: {segment: 'activities'}};
const SCREEN_OF = {
  alerts: {name: 'Patients'},
  comments: {name: 'Patients'},
  requests: {name: 'Consult'},
  messages: {name: 'Consult'},
  activities: ACTIVITIES,
  newActivities: ACTIVITIES,
};

function recordsOf({store, account}) {
  const state = store.getState();
  const kinds = Object.keys(SYNCED_KINDS).filter(
    (kind) => !isReadOnDemand(kind),
  );
  return {
    ...Object.fromEntries(
      kinds.map((kind) => [kind, selectRecords(state, kind)]),
    ),
    account: selectRecord(state, 'me', account.id) ?? account,
  };
}

// Counts only: a lock screen must not name a patient.
async function tellWhatWaits(records, toldMarks) {
  const t = translatorFor('background');
  const news = whatWaits(records, await toldMarks.read(), nowInstant());
  for (const {name, count, isNew} of news) {
    const id = `waiting-${name}`;
    if (count === 0) await withdrawNotice(id);
    if (!isNew) continue;
    const title = t(`waiting.${name}`, {count});
    const notice = {id, title, body: t('open'), route: SCREEN_OF[name]};
    await showNotice(notice, t('channel'));
  }
  await toldMarks.write(
    Object.fromEntries(news.map(({name, told}) => [name, told])),
  );
}

const renewReminders = (records, now = nowInstant()) =>
  setTriggers(
    triggerPlan(wantedTriggers(records, now), now),
    translatorFor('reminders')('title'),
  );

async function check(client) {
  const {workspace} = client.getState();
  // Signed out, or the storage is locked.
  if (!workspace) return;
  workspace.tick();
  const sending = workspace.refresh();
  // Not after the outbox, where one photo can use up the half minute that the system gives.
  const isCurrent = await workspace.download();
  const mayNotify = (await notificationPermission()) === 'allowed';
  if (mayNotify && client.getState().workspace === workspace) {
    const records = recordsOf(workspace);
    if (isCurrent) await tellWhatWaits(records, workspace.toldMarks);
    // Half of a first download would cancel reminders that still stand.
    if (workspace.store.getState().records.updatedAt) {
      await renewReminders(records);
    }
  }
  await sending;
}

export async function checkInBackground(timeUp) {
  const {client, started, release} = holdClient();
  try {
    await Promise.race([started.then(() => check(client)), timeUp]);
  } finally {
    release();
  }
}
