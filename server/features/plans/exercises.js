export {rememberExercises} from '../exercises/remember.js';
export {exerciseView} from '../exercises/own.js';
