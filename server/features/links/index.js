import {z} from 'zod';
import {requiredText} from '#domain/fields.js';
import {createLink} from '../../base/tokens/links.js';

export default {
  routes: [
    {
      method: 'POST',
      path: '/links',
      summary: 'A short-lived address for a printable page, calendar or video',
      role: ['therapist', 'patient', 'reviewer'],
      lock: false,
      body: z.object({
        path: requiredText(1000).startsWith(
          '/',
          'Start the path with a slash.',
        ),
      }),
      handle: createLink,
    },
  ],
};
