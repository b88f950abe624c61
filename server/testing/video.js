import {readFileSync} from 'node:fs';

export const VIDEO = readFileSync(
  new URL('../stand-in/sample/lesson.mp4', import.meta.url),
);
