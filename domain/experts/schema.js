import {z} from 'zod';
import {requiredText, text} from '../fields.js';

const shape = {name: requiredText(), title: text(200), bio: text()};

export const newExpert = z.object({
  ...shape,
  title: shape.title.default(''),
  bio: shape.bio.default(''),
});

export const expertChanges = z.object(shape).partial();
