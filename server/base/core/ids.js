import {hash, randomBytes} from 'node:crypto';
import {v7} from 'uuid';

/** Ids rise in the order in which one process makes them. */
export const newId = () => v7();

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
