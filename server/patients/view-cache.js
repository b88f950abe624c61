// A view depends only on the row and the patient's date, so a list reuses it
// until either changes. Every read asks the database for the row's revision.
import {LRUCache} from 'lru-cache';
import memoize from 'lodash/memoize.js';
import {dateIn} from '#domain/calendar.js';
import {todayOf} from './store.js';
import {patientView} from './view.js';

export const VERSION_COLUMNS = ['id', 'revision', 'timeZone'];

const views = new LRUCache({
  maxSize: 16_000_000,
  sizeCalculation: ({json}) => json.length,
});

async function renderAnew(ctx, ids) {
  if (!ids.length) return new Map();
  const rows = await ctx
    .own('patients')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map((row) => {
      const json = JSON.stringify(patientView(row, ctx.now));
      views.set(row.id, {
        revision: row.revision,
        today: todayOf(row, ctx.now),
        json,
      });
      return [row.id, json];
    }),
  );
}

/** The JSON of each patient's view, for rows of `VERSION_COLUMNS`. */
export async function viewsAsJson(ctx, rows) {
  const todayIn = memoize((timeZone) => dateIn(timeZone, ctx.now));
  const known = rows.map(({id, revision, timeZone}) => {
    const view = views.get(id);
    const isCurrent =
      view?.revision === revision && view.today === todayIn(timeZone);
    return isCurrent ? view.json : null;
  });
  const stale = rows.filter((_, index) => !known[index]).map(({id}) => id);
  const fresh = await renderAnew(ctx, stale);
  return rows
    .map(({id}, index) => known[index] ?? fresh.get(id))
    .filter(Boolean);
}
