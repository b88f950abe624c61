// What the therapist and the patient do. Each text holds a word that is used once.
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import {addDays} from '#domain/calendar.js';
import {PHOTO} from '../../../../../server/testing/people';
import {chatEdit} from '../../../services/consultations';
import {newId} from '../../../utils/newId';
import {followUp, newPatient, profileEdit} from '../edits';
import {wordsOf} from './faults';

const photo = `data:image/png;base64,${PHOTO.toString('base64')}`;
const MOST_ALERTS = 3;

/** What was saved while the app said so must arrive. What it could not save may. */
async function save(run, phone, edit, words) {
  await phone.workspace.queueEdit(edit).then(
    () => run.saved.push(...words),
    () => {},
  );
}

function patientOn(phone, {pick: index}) {
  const patients = phone.records('patient');
  return patients[index % patients.length];
}

async function sendReminder(run, phone, text) {
  const request = {method: 'POST', path: `${run.path}/reminders`, body: {text}};
  await phone.write(request).then(
    () => run.saved.push(text),
    () => run.unconfirmed.push({phone, text}),
  );
}

/** Whenever the phone could show an all-clear, it holds each alert that the server had when it woke. */
function watchAllClear(run, {store}, known) {
  store.subscribe(() => {
    const {status, records} = store.getState();
    const held = Object.keys(records.byKind.alert ?? {}).length;
    if (status.isFresh && held < known) run.faults.push('A false all-clear');
  });
}

export const DOINGS = {
  create({run, phone}) {
    const word = run.newWord();
    return save(run, phone, newPatient(word), [word]);
  },
  edit({run, phone, step}) {
    const patient = patientOn(phone, step);
    if (!patient) return;
    const words = step.fields.map(run.newWord);
    const changes = {};
    step.fields.forEach((field, index) => {
      changes[field] = `${patient[field]} ${words[index]}`.trim();
      (run.writers[patient.id + field] ??= new Set()).add(phone);
    });
    return save(run, phone, profileEdit(patient, changes), words);
  },
  followUp({run, phone, step}) {
    const patient = patientOn(phone, step);
    const word = run.newWord();
    return patient && save(run, phone, followUp(patient.id, word), [word]);
  },
  chat({run, phone, step}) {
    const id = newId();
    run.said[step.phone].push(id);
    const content = step.pick < 2 ? {photo} : {text: run.newWord()};
    return save(run, phone, chatEdit(run.id, id, content), [id]);
  },
  remind: ({run, phone}) => sendReminder(run, phone, run.newWord()),
  remindAgain({run, phone}) {
    const index = run.unconfirmed.findIndex((each) => each.phone === phone);
    // A key that the disk refused does not outlast a restart.
    if (index < 0 || run.hadDiskFault.has(phone)) return;
    return sendReminder(run, phone, run.unconfirmed.splice(index, 1)[0].text);
  },
  stopWaiting: ({phone}) => phone.workspace.stopWaiting(),
  async reportPain({run}) {
    if (run.alerts === MOST_ALERTS) return;
    await run.companion.post('/companion/sessions', {
      planItemId: run.exercise.id,
      date: addDays(run.today, -run.alerts),
      done: true,
      painAfter: 10,
    });
    run.alerts += 1;
  },
  async wake({run, phone: {workspace}}) {
    const known = run.alerts;
    const waking = workspace.wake();
    watchAllClear(run, workspace, known);
    await waking;
  },
  async decide({run, phone}) {
    const {workspace} = phone;
    for (const {id, state, error, body, path} of phone.unsent()) {
      if (state !== 'refused') continue;
      if (error.code !== 'conflict') {
        expect(error).toMatchObject({status: 500});
        await workspace.retryEdit(id).catch(() => {});
        continue;
      }
      const merged = mapValues(error.current, (theirs, field) => {
        // A phone never clashes with itself.
        expect(run.writers[path.split('/')[2] + field].size).toBe(2);
        return union(wordsOf(theirs), wordsOf(body[field])).join(' ');
      });
      await workspace.resolveConflict(id, merged).catch(() => {});
    }
  },
};
