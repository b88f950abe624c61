// Zod as the browser build imports it. The page's Content-Security-Policy forbids eval.
import {config} from 'zod/v4';

export {z} from 'zod/v4';

config({jitless: true});
