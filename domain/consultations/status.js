import {addMinutes} from '../calendar.js';

const REQUEST_HOURS = 24;

export const CONSULTATION_STATUSES = [
  'requested',
  'open',
  'closed',
  'declined',
  'expired',
];

export const requestExpiry = (requestedAt) =>
  addMinutes(requestedAt, REQUEST_HOURS * 60);

/** A request is expired at its deadline, whether or not that is stored yet. */
export const statusAt = ({status, expiresAt}, now) =>
  status === 'requested' && expiresAt <= now ? 'expired' : status;

export const otherParty = (role) =>
  role === 'therapist' ? 'patient' : 'therapist';
