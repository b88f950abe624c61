import {excerpt} from '../history/timeline.js';

/** A letter's timeline entry. Both the server and, until it has been sent, the phone make it. */
export const letterEntry = ({id, recipient, opinion, from, to}, at) => ({
  id,
  kind: 'letter',
  at,
  data: {
    event: 'issued',
    letterId: id,
    recipient,
    text: excerpt(opinion),
    from,
    to,
  },
});
