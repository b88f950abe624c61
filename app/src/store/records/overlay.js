// How unsent edits show in the records. Laying an edit over a record that has it already changes nothing.
import {fieldsShown} from '../outbox/clashes';

const marked = (value, {state}) =>
  state === 'sent' || value.unsent === 'refused'
    ? value
    : {...value, unsent: state};

function editedList(items = [], {put, update, drop}, edit) {
  if (drop) return items.filter(({id}) => id !== drop);
  const fields = put ?? update;
  if (put && !items.some(({id}) => id === put.id)) {
    return [marked(put, edit), ...items];
  }
  return items.map((item) =>
    item.id === fields.id ? marked({...item, ...fields}, edit) : item,
  );
}

function withEffect(stored, effect, edit) {
  const {id, list, put, create = put && {id}} = effect;
  if (edit.state === 'refused') {
    // What the server would not remove is still there, such as an open alert.
    if (effect.remove || effect.drop) return stored;
    // Refused values are for a form to open on. Otherwise they would hide the true date.
    const isForForm = edit.fix && !effect.untilRefused;
    if (effect.set && !isForForm) return stored && marked(stored, edit);
  }
  // Nothing is made up for a patient whom the server no longer has.
  const record = stored ?? (edit.error?.status === 404 ? null : create);
  if (effect.remove || !record) return null;
  return marked(
    {
      ...record,
      ...fieldsShown(record, effect.set, edit),
      ...(list && {[list]: editedList(record[list], effect, edit)}),
    },
    edit,
  );
}

export function withEdits(stored, kind, id, edits) {
  let record = stored;
  for (const edit of edits) {
    for (const effect of edit.shows) {
      if (effect.kind === kind && effect.id === id) {
        record = withEffect(record, effect, edit);
      }
    }
  }
  return record;
}
