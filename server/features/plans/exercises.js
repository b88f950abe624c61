export {rememberExercises} from '../exercises/remember.js';
