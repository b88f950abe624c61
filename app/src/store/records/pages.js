import {withDifference} from '#domain/sync/difference.js';
import {UNREADABLE} from '../vault';

const PAGE_TIMEOUT_MS = 60_000;
const LARGEST_PAGE = 1000;

/** Fetches pages of the server's feed, and gives them with whole records, or bundles of them. */
export function createPages({request, clock, copy}) {
  const fetchPage = (params) =>
    clock.setBy(() =>
      request({path: '/sync', params, timeout: PAGE_TIMEOUT_MS}),
    );

  const whole = (cursor) =>
    fetchPage({
      cursor,
      differences: 'later',
      snapshot: true,
      limit: LARGEST_PAGE,
    });

  async function applied(changes) {
    const partial = changes.filter(({difference}) => difference);
    const held = await copy.read(partial);
    return changes.map((change) => {
      const {kind, id, difference} = change;
      if (!difference) return change;
      const before = held[partial.indexOf(change)];
      const record =
        before === UNREADABLE ? undefined : withDifference(before, difference);
      return {kind, id, record};
    });
  }

  /** Asks only for what differs from the copy. After a lost answer that does not fit, and the page comes whole. */
  async function brief(cursor) {
    const page = await fetchPage({cursor, differences: 'now', snapshot: true});
    const changes = await applied(page.changes);
    const fits = changes.every(({record}) => record !== undefined);
    return fits ? {...page, changes} : whole(cursor);
  }

  async function one({kind, id}) {
    const page = await request({path: '/sync', params: {kinds: kind, id}});
    return page.changes[0]?.record ?? null;
  }

  return {whole, brief, one};
}
