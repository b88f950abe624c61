import {namedIn} from '../files/store.js';
import {exerciseView, ownRoutes} from './own.js';
import {pictureRoutes} from './pictures.js';

async function exercise(ctx, ids) {
  const rows = await ctx
    .own('exercises')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  return rows.map(exerciseView);
}

export default {
  routes: [...ownRoutes, ...pictureRoutes],
  synced: {exercise},
  fileUse: namedIn('exercises', 'photoUrl'),
};
