import {z} from 'zod';
import {calendarDate, optional, reference} from '../fields.js';

/** With no item, it is about all electrotherapy. */
export const holdSchema = z.object({planItemId: optional(reference)});

export const pauseRemovalSchema = z.object({from: calendarDate});

/** Items of earlier plans that stop at once, and holds that end with the new plan. */
export const changeoverChoices = {
  stop: z.array(reference, 'Give a list of item ids.').default([]),
  release: z.array(reference, 'Give a list of hold ids.').default([]),
};
