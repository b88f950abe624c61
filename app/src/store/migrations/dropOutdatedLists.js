import {rewriteFolder} from './rewriteFolder';

const OUTDATED = [
  'devices',
  'followUp',
  'journal',
  'measurements',
  'progress',
  'session',
  'timeline',
];

/** A screen draws its cached answer first, and these have changed shape. Losing one costs only a fetch. */
export const dropOutdatedLists = ({lists}) =>
  rewriteFolder(lists, 'list', (list) =>
    OUTDATED.includes(list.query?.endpointName) ? null : list,
  );
