// The real store against the real server, through every kind of fault. SCHEDULES=1000 runs more.
import fc from 'fast-check';
import pick from 'lodash/pick';
import {patientOnPlan} from '../../../server/features/sessions/testing/story';
import {storeBench} from './testing/bench';
import {until} from './testing/phone';
import {DOINGS} from './testing/schedules/doings';
import {FAULTS, heal, TROUBLE, wordsOf} from './testing/schedules/faults';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);
const SEED = Number(process.env.SCHEDULES_SEED ?? 20270106);
const TODAY = '2027-03-10';
const NOW = `${TODAY}T12:00:00.000Z`;
const FIELDS = ['notes', 'diagnosis'];
const STEPS = {...DOINGS, ...TROUBLE};
const WEIGHTS = {
  edit: 6,
  chat: 6,
  troubleAhead: 7,
  wake: 6,
  followUp: 3,
  remind: 3,
  remindAgain: 2,
  reportPain: 2,
  endStalls: 2,
};
// The therapist goes on while these wait for the network.
const UNAWAITED = ['wake', 'remind', 'remindAgain'];

const bench = storeBench();
beforeAll(() => bench.server.clock(NOW));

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
    isOther: fc.boolean(),
    fields: fc.subarray(FIELDS, {minLength: 1}),
    faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), {maxLength: 6}),
  }),
  {minLength: 12, maxLength: 45, size: 'max'},
);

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

const aMoment = () => new Promise((resolve) => setTimeout(resolve, 60));

function take(step, run, phone) {
  const taking = STEPS[step.action]({run, phone, step});
  if (!UNAWAITED.includes(step.action)) return taking;
  run.underWay.push(taking);
  return Promise.race([taking, aMoment()]);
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

async function begin() {
  let count = 0;
  const run = {
    ...(await patientOnPlan(bench.server, TODAY)),
    bench,
    today: TODAY,
    newWord: () => `w${++count}`,
    alerts: 0,
    skews: [0, 0],
    said: [[], []],
    writers: {},
    hadDiskFault: new Set(),
    saved: [],
    unconfirmed: [],
    late: [],
    stalls: [],
    underWay: [],
    faults: [],
  };
  const phoneOf = (index) =>
    bench.phoneOf(run.therapist, {now: () => Date.now() + run.skews[index]});
  return {run, phones: await Promise.all([0, 1].map(phoneOf))};
}

async function wordsOnServer({therapist, companion}, patients) {
  const texts = (await companion.list('/companion/reminders')).map(
    ({text}) => text,
  );
  for (const {id, name, notes, diagnosis} of patients) {
    const followUps = await therapist.list(`/patients/${id}/follow-ups`);
    texts.push(
      name,
      notes,
      diagnosis,
      ...followUps.map(({findings}) => findings),
    );
  }
  return texts.flatMap(wordsOf);
}

async function checkServer(run, patients) {
  const messages = await run.companion.list('/companion/messages');
  const chat = messages.map(({id}) => id).reverse();
  const stored = [...(await wordsOnServer(run, patients)), ...chat];
  expect(stored).toEqual(expect.arrayContaining(run.saved));
  expect(stored).toEqual([...new Set(stored)]);
  for (const said of run.said) {
    expect(chat.filter((id) => said.includes(id))).toEqual(
      said.filter((id) => chat.includes(id)),
    );
  }
}

async function checkPhone(run, phone, patients) {
  const profiles = (list) =>
    new Set(list.map((each) => pick(each, 'id', 'name', FIELDS)));
  await settle(run, phone);
  phone.cutNetwork();
  await phone.restart();
  expect(profiles(phone.records('patient'))).toEqual(profiles(patients));
  expect(phone.records('alert')).toHaveLength(run.alerts);
  expect(phone.state.status.now.slice(0, TODAY.length)).toBe(TODAY);
}

async function play(schedule) {
  const {run, phones} = await begin();
  for (const step of schedule) {
    const phone = phones[step.phone];
    await onRunning(phone, run.therapist, () => take(step, run, phone));
  }

  phones.forEach(heal);
  let isQuiet = false;
  const ending = (async () => {
    await Promise.all(run.underWay);
    for (const phone of phones) await settle(run, phone);
  })().finally(() => (isQuiet = true));
  await Promise.all([
    ending,
    until(() => STEPS.endStalls({run, step: {pick: 0}}) || isQuiet),
  ]);
  await STEPS.deliverLate({run});

  const patients = await run.therapist.list('/patients');
  await checkServer(run, patients);
  for (const phone of phones) await checkPhone(run, phone, patients);
  expect(run.faults).toEqual([]);
}

test(
  `nothing is lost, doubled or reordered, and no all-clear is false, in ${SCHEDULES} schedules on two phones`,
  () =>
    fc.assert(fc.asyncProperty(steps, play).afterEach(bench.switchOff), {
      seed: SEED,
      numRuns: SCHEDULES,
      endOnFailure: true,
    }),
  SCHEDULES * 20_000,
);
