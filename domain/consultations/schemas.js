import {z} from 'zod';
import {
  LONGEST_TEXT,
  oneOf,
  optional,
  reference,
  requiredText,
  text,
  uploadedFile,
  uuid,
  wholeNumber,
} from '../fields.js';
import {END_REASONS} from './calls.js';

const LONGEST_REASON = 1000;
const LONGEST_CALL_SECONDS = 86_400;
const LONGEST_SDP = 40_000;

export const requestSchema = z.object({reason: optional(text(LONGEST_REASON))});

export const messageText = requiredText(LONGEST_TEXT);

export const messageSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({id: uuid, kind: z.literal('text'), body: messageText}),
    z.object({id: uuid, kind: z.literal('image'), body: uploadedFile}),
  ],
  {error: 'Choose one of: text, image.'},
);

export const readSchema = z.object({
  seq: wholeNumber(1, 2 ** 31 - 1).optional(),
});

/** A frame names the consultation that a route has in its path. */
export const asFrame = (schema) =>
  schema.and(z.object({consultationId: reference}));

// Not trimmed: a session description must keep its final line break.
const sdp = z
  .string('Send the session description as text.')
  .min(1, 'This is required.')
  .max(LONGEST_SDP, `Use at most ${LONGEST_SDP} characters.`);

export const callSchema = z.object({callId: uuid});

export const callOfferSchema = callSchema.extend({
  consultationId: reference,
  sdp,
});

export const callAnswerSchema = callSchema.extend({sdp});

export const iceSchema = callSchema.extend({
  candidate: z.object({
    candidate: text(1000),
    sdpMid: text(100).nullish(),
    sdpMLineIndex: wholeNumber(0, 100).nullish(),
  }),
});

export const callEndingSchema = z.object({
  reason: oneOf(END_REASONS).default('hung-up'),
  // How long it lasted on the sender's side, since this can arrive late.
  seconds: wholeNumber(0, LONGEST_CALL_SECONDS).optional(),
});

export const callEndSchema = callSchema.extend(callEndingSchema.shape);
