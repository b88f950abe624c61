import {v4} from 'uuid';

/** The id of a record that is made on the device. */
export const newId = () => v4();
