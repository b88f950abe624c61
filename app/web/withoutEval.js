import {z} from 'zod';

// The page's Content-Security-Policy forbids eval. This must run before any schema is built.
z.config({jitless: true});
