import {issueToken} from '../base/tokens/devices.js';
import {SAMPLE_LOGIN} from '../stand-in/sample/index.js';

/** The sample's therapist, and the companion of each patient who has one. */
export async function sampleAccounts({guest, as, services, db}) {
  const {token, account} = await guest.post('/auth/sign-in', SAMPLE_LOGIN);
  const patients = await db
    .selectFrom('patients')
    .selectAll()
    .where('therapistId', '=', account.id)
    .execute();
  const companions = [];
  for (const {appUserId} of patients.filter((patient) => patient.appUserId)) {
    const now = services.clock.now();
    companions.push(as(await issueToken({db, now}, appUserId)));
  }
  return {therapist: {...as(token), id: account.id}, patients, companions};
}

/** Ids of the rows that a route's `:id` can name. */
export async function idsFor({db}, {owns, finds}, therapistId) {
  const rows = await db
    .selectFrom(owns ?? finds)
    .select('id')
    .$if(Boolean(owns), (all) => all.where('therapistId', '=', therapistId))
    .orderBy('id')
    .limit(200)
    .execute();
  return rows.map(({id}) => id);
}

/** The route's path with `id` for `:id`, and `other` for any other parameter. */
export const pathOf = ({path}, id, other = '0') =>
  path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(name === 'id' ? id : other),
  );

/** Each path that a role can GET in the sample, for a few rows of each table. */
export async function readablePaths(server, role, therapistId, most = 15) {
  const paths = [];
  for (const route of server.services.registry.routes) {
    if (route.method !== 'GET' || ![route.role].flat().includes(role)) continue;
    const hasId = route.owns || route.finds;
    const ids = hasId ? await idsFor(server, route, therapistId) : [''];
    paths.push(...ids.slice(0, most).map((id) => pathOf(route, id)));
  }
  return paths;
}
