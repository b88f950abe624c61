// The real store against the real server, through every kind of fault. SCHEDULES=1000 runs more.
import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import union from 'lodash/union';
import {storeBench} from './testing/bench';
import {followUp, newPatient, profileEdit} from './testing/edits';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);
const SEED = Number(process.env.SCHEDULES_SEED ?? 20270106);
const FIELDS = ['notes', 'diagnosis'];
const bench = storeBench();

const wordsOf = (text) => text.split(' ').filter(Boolean);
const noNetwork = () => Promise.reject(new TypeError('No network.'));
const serverFault = () =>
  Response.json({error: {code: 'internal', message: 'Fault.'}}, {status: 500});

const FAULTS = {
  none: (send) => send(),
  dropped: noNetwork,
  answerLost: (send) => send().then(noNetwork),
  faultBefore: serverFault,
  faultAfter: (send) => send().then(serverFault),
  deliveredLate(send, {run}) {
    run.late.push(send);
    return noNetwork();
  },
  killedAwaitingAnswer: (send, {phone}) =>
    send().then(() => {
      phone.kill();
      return noNetwork();
    }),
};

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

const STEPS = {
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
  troubleAhead({run, phone, step}) {
    const faults = [...step.faults];
    phone.network = async (url, options) =>
      FAULTS[faults.shift() ?? 'none'](
        () => fetch(url, {...options, signal: undefined}),
        {run, phone},
      );
  },
  killWhileWriting({phone, step}) {
    let left = step.pick;
    phone.beforeStorage = ({method}) => {
      if (!method.startsWith('get') && left-- === 0) phone.kill();
    };
  },
  goOffline: ({phone}) => phone.cutNetwork(),
  sync: ({phone}) => phone.workspace.refresh(),
  restart: ({phone}) => phone.restart(),
  revoke: ({phone}) => bench.revoke(phone),
  deliverLate: ({run}) => Promise.all(run.late.splice(0).map((send) => send())),
  async decide({run, phone}) {
    const {workspace} = phone;
    for (const {id, state, error, body, path} of phone.unsent()) {
      if (state !== 'refused') continue;
      if (error.code !== 'conflict') {
        expect(error.status).toBe(500);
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

const WEIGHTS = {create: 2, edit: 8, followUp: 4, troubleAhead: 5, sync: 5};
const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.keys(STEPS).map((action) => ({
        arbitrary: fc.constant(action),
        weight: WEIGHTS[action] ?? 1,
      })),
    ),
    phone: fc.nat(1),
    pick: fc.nat(5),
    fields: fc.subarray(FIELDS, {minLength: 1}),
    faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), {maxLength: 6}),
  }),
  {minLength: 8, maxLength: 30, size: 'max'},
);

function heal(phone) {
  phone.restoreNetwork();
  phone.beforeStorage = () => {};
}

const isRunning = (phone) => !phone.isKilled && phone.status === 'signedIn';

/** Starts the app and signs in as needed, then acts at once: a kill can come at any await. */
async function onRunning(phone, therapist, act) {
  while (!isRunning(phone)) {
    if (phone.isKilled) {
      await phone.restart();
    } else {
      heal(phone);
      await phone.signIn(therapist.login).catch((error) => {
        if (!phone.isKilled) throw error;
      });
    }
  }
  return act();
}

async function settle(run, phone) {
  for (let round = 0; round < 20; round++) {
    const isThrough = await onRunning(phone, run.therapist, () =>
      phone.workspace.refresh(),
    );
    await phone.idle();
    if (!isRunning(phone)) continue;
    if (isThrough && !phone.state.outbox.length) return;
    await STEPS.decide({run, phone});
  }
  throw new Error(`Stranded: ${JSON.stringify(phone.state.outbox)}`);
}

async function play(schedule) {
  const {therapist, phone: first} = await bench.caseload();
  const phones = [first, await bench.phoneOf(therapist)];
  let count = 0;
  const run = {
    therapist,
    saved: [],
    late: [],
    writers: {},
    newWord: () => `w${++count}`,
  };

  for (const step of schedule) {
    const phone = phones[step.phone];
    await onRunning(phone, therapist, () =>
      STEPS[step.action]({run, phone, step}),
    );
  }
  phones.forEach(heal);
  for (const phone of phones) await settle(run, phone);
  await STEPS.deliverLate({run});

  const patients = await therapist.list('/patients');
  const stored = [];
  for (const {id, name, notes, diagnosis} of patients) {
    const followUps = await therapist.list(`/patients/${id}/follow-ups`);
    const texts = [
      name,
      notes,
      diagnosis,
      ...followUps.map(({findings}) => findings),
    ];
    stored.push(...texts.flatMap(wordsOf));
  }
  expect(stored).toEqual(expect.arrayContaining(run.saved));
  expect(stored).toEqual([...new Set(stored)]);

  const profiles = (list) =>
    new Set(list.map((each) => pick(each, 'id', 'name', FIELDS)));
  for (const phone of phones) {
    await settle(run, phone);
    phone.cutNetwork();
    await phone.restart();
    expect(profiles(phone.records('patient'))).toEqual(profiles(patients));
  }
}

test(
  `no edit is lost or doubled in ${SCHEDULES} schedules on two phones`,
  () =>
    fc.assert(fc.asyncProperty(steps, play).afterEach(bench.switchOff), {
      seed: SEED,
      numRuns: SCHEDULES,
      endOnFailure: true,
    }),
  SCHEDULES * 20_000,
);
