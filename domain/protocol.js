/** The header in which the therapist app names the protocol that it was built for. */
export const PROTOCOL_HEADER = 'app-protocol';

/** Raise it with a release whose server an earlier app would misread or write to wrongly. */
export const PROTOCOL = 1;
