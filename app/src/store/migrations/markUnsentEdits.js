import {rewriteFolder} from './rewriteFolder';

function marked(edit) {
  const [{kind, id} = {}] = edit.shows;
  if (kind === 'conversation') return {...edit, inOrderOf: `chat/${id}`};
  if (kind !== 'courseProgress') return edit;
  const body = {...edit.body, playedAt: edit.savedAt};
  return {...edit, body, isDisposable: true};
}

/** Messages keep their order with later ones, and a lesson's position says when it was reached. */
export const markUnsentEdits = ({edits}) =>
  rewriteFolder(edits, 'outbox', marked);
