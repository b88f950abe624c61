import {z} from 'zod';
import {requiredText, text, uuid, yesOrNo} from '../fields.js';
import {periodSchema} from '../progress/periods.js';

const LONGEST_PARAGRAPH = 4000;

export const letterSchema = periodSchema().safeExtend({
  id: uuid.optional(),
  recipient: text(500).default(''),
  opinion: requiredText(LONGEST_PARAGRAPH),
  recommendation: text(LONGEST_PARAGRAPH).default(''),
  /** Adds the charts, alerts and follow-up notes as an annex. */
  withNotes: yesOrNo.default(false),
});

export const summaryQuerySchema = periodSchema().safeExtend({
  withNotes: z.stringbool('Use true or false.').default(true),
});
