import xor from 'lodash/xor.js';
import {SYNCED_KINDS} from '#domain/sync/kinds.js';

const ROLES = ['guest', 'therapist', 'patient', 'reviewer'];

function checked(route, action) {
  const roles = [route.role].flat();
  if (!roles.every((role) => ROLES.includes(role))) {
    throw new Error(`${action} must declare its role.`);
  }
  const isScoped = route.owns || route.finds || roles.includes('guest');
  if (/:id\b/.test(route.path) && !isScoped) {
    throw new Error(`${action} must declare the table that it owns or finds.`);
  }
  return {...route, action};
}

function declared(loaders) {
  const [odd] = xor(Object.keys(loaders), Object.keys(SYNCED_KINDS));
  if (!odd) return loaders;
  throw new Error(`"${odd}" needs both a line in SYNCED_KINDS and a loader.`);
}

/** Gathers what the features offer, by kind. */
export function createRegistry(features) {
  const all = (part) => features.flatMap((feature) => feature[part] ?? []);
  const listeners = {};
  for (const [name, listener] of all('listeners').flatMap(Object.entries)) {
    (listeners[name] ??= []).push(listener);
  }
  return {
    listeners,
    routes: all('routes').map((route) =>
      checked(route, `${route.method} ${route.path}`),
    ),
    socketEvents: new Map(
      all('socketEvents')
        .flatMap(Object.entries)
        .map(([name, event]) => [name, checked(event, `socket ${name}`)]),
    ),
    synced: declared(Object.assign({}, ...all('synced'))),
    jobs: all('jobs'),
    chores: all('chores'),
    fileRules: all('mayReadFile'),
    fileUses: all('fileUse'),
  };
}
