import {z} from 'zod';
import {withPlainDigits} from '../digits.js';

export const INVITE_HOURS = 72;
export const CODE_LENGTH = 6;

// No 0, O, 1, I or L, and none of the pairs 2 and Z, 5 and S, 8 and B, U and V.
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

/** A code as it is stored, from a code as somebody typed or pasted it. */
export const plainCode = (typed) =>
  withPlainDigits(typed)
    .replace(/[\s\p{Pd}\p{C}]/gu, '')
    .toUpperCase();

export const linkSchema = z.object({
  code: z.string('Enter the invite code.').transform(plainCode),
});

export const openInvite = ({invite}, now) =>
  invite && invite.expiresAt > now ? invite : null;
