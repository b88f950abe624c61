import {namedIn} from '../files/store.js';
import {ownRoutes} from './own.js';
import {pictureRoutes} from './pictures.js';

export default {
  routes: [...ownRoutes, ...pictureRoutes],
  fileUse: namedIn('exercises', 'photoUrl'),
};
