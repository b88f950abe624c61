import {followUpEntry} from '#domain/follow-ups/history.js';
import {sessionEntry} from '#domain/history/timeline.js';
import {fieldName} from '../../../utils/errorWords';
import {formatAs, formatDate, formatDateTime} from '../../../utils/format';
import {translatorFor} from '../../../utils/translator';
import {describeEntry} from '../../History/describeEntry';

const t = translatorFor('losses');

const row = (title, ...lines) => ({
  title,
  subtitle: lines.filter(Boolean).join('\n'),
});

/** `whole` replaces the entry's excerpts, since this may be the last copy of the text. */
function entryWords({data, ...entry}, whole) {
  const day = formatAs('YYYY-MM-DD', entry.at);
  const {title, text, detail} = describeEntry(
    {...entry, data: {...data, ...whole}},
    day,
  );
  return row(title, formatDateTime(entry.at), text, detail);
}

const WORDS = {
  patient: () => row(t('patient')),
  text: ({field, text}) =>
    row(fieldName(field), field.endsWith('Date') ? formatDate(text) : text),
  entry: ({entry}) => entryWords(entry),
  note: ({note}, timeZone) =>
    entryWords(followUpEntry(note, timeZone), {findings: note.findings}),
  session: ({session}) =>
    entryWords(sessionEntry(session), {comment: session.comment}),
  feedback: ({session: {item, date, feedback}}) =>
    row(t('feedback'), item.name, formatDate(date), feedback),
  messages: ({at}) => row(t('messages', {time: formatDateTime(at)})),
  draft: ({title}) => row(t('draft'), title),
  photo: () => row(t('photo')),
  signUp: ({record}) => row(t('signUp'), record.title, formatDate(record.date)),
  learning: ({record: {title, provider, date, hours, reflection}}) =>
    row(
      t('learning', {count: hours}),
      title,
      provider,
      formatDate(date),
      reflection,
    ),
  reflection: ({record}) => row(t('reflection'), record.reflection),
  template: ({record}) => row(t('template'), record.title),
  exercise: ({record}) => row(t('exercise'), record.name, record.instructions),
};

export const lossWords = (loss, timeZone) => WORDS[loss.what](loss, timeZone);
