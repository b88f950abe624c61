import assert from 'node:assert/strict';
import {test} from 'node:test';
import {refusalOf, startClinic, TODAY} from '../plans/testing/clinic.js';
import {patientOnPlan} from '../sessions/testing/story.js';

const {server, therapist, admit} = await startClinic();

async function onPlan(options) {
  const patient = await patientOnPlan(server, TODAY, {therapist, ...options});
  return {
    ...patient,
    read: () => therapist.get(patient.path),
    act: (action, body) => therapist.post(`${patient.path}/${action}`, body),
    refusal: async (action, body) =>
      refusalOf(
        await therapist.send('POST', `${patient.path}/${action}`, body),
      ),
    typesOn: async (offset) =>
      (
        await patient.companion.list(
          `/companion/schedule?date=${patient.day(offset)}`,
        )
      ).map(({type}) => type),
    events: async () =>
      (await therapist.list(`${patient.path}/history?kind=status`))
        .map((entry) => entry.data.event)
        .reverse(),
  };
}

test('a pause leaves its days out, and ends by itself', async () => {
  const {act, read, day} = await onPlan();
  const paused = await act('pause', {from: day(-4), until: day(1)});
  assert.deepEqual(
    [paused.status, paused.adherence.scheduled, paused.missed],
    ['paused', 4, false],
  );
  await server.clock(`${day(2)}T00:00:00Z`);
  const back = await read();
  assert.deepEqual(
    [back.status, back.pause, back.dueToday],
    ['active', null, 2],
  );
});

test('resuming makes today count again, or calls off a planned pause', async () => {
  const {act, refusal, events, day} = await onPlan();
  await act('pause', {from: day(-2), until: day(2)});
  await act('pause', {from: day(10)});
  const resumed = await act('resume');
  assert.deepEqual(
    [resumed.status, resumed.adherence.scheduled, resumed.pause.from],
    ['active', 10, day(10)],
  );
  assert.equal((await act('resume')).pause, null);
  assert.deepEqual(await refusal('resume'), [409, 'not-paused']);
  assert.deepEqual(await refusal('pause', {from: day(2), until: day(1)}), [
    422,
    'invalid',
  ]);
  assert.deepEqual(await events(), [
    'linked',
    'paused',
    'paused',
    'resumed',
    'pause-cancelled',
  ]);
});

test('a hold is received when the companion app reads a day that it covers', async () => {
  const {act, read, typesOn, companion} = await onPlan();
  const socket = await server.socket(companion);
  assert.deepEqual((await act('hold')).hold, {
    from: TODAY,
    until: null,
    receivedAt: null,
  });
  await socket.next('schedule');
  socket.close();

  assert.deepEqual(await typesOn(-1), ['exercise', 'electro']);
  assert.equal((await read()).hold.receivedAt, null);
  assert.deepEqual(await typesOn(0), ['exercise']);
  assert.equal((await read()).hold.receivedAt, `${TODAY}T12:00:00.000Z`);

  assert.equal((await act('lift-hold')).hold, null);
  assert.deepEqual(await typesOn(0), ['exercise', 'electro']);
  assert.equal((await act('hold')).hold.receivedAt, null);
});

test('a hold outlasts the start of the next plan', async () => {
  const {act, publish, plan, typesOn, day} = await onPlan();
  await act('hold');
  await publish({
    startDate: day(1),
    items: plan.items.map(({id, ...item}) => item),
  });
  assert.deepEqual(
    [await typesOn(0), await typesOn(1)],
    [['exercise'], ['exercise']],
  );
});

test('changed contraindications ask for a review, under electrotherapy only', async () => {
  const {act, refusal, path, publish, read, events} = await onPlan({
    profile: {contraindications: 'Damaged skin'},
  });
  assert.equal((await read()).needsReview, false);
  assert.equal(
    (await therapist.patch(path, {contraindications: 'Pregnancy'})).needsReview,
    true,
  );
  assert.deepEqual(
    await refusal('review-contraindications', {
      reviewedContraindications: 'Damaged skin',
    }),
    [422, 'invalid'],
  );
  assert.equal(
    (
      await act('review-contraindications', {
        reviewedContraindications: 'Pregnancy',
      })
    ).needsReview,
    false,
  );
  assert.deepEqual(await events(), [
    'linked',
    'contraindications-changed',
    'contraindications-reviewed',
  ]);

  await therapist.patch(path, {contraindications: 'Damaged skin'});
  await publish({startDate: TODAY});
  assert.equal(
    (await therapist.patch(path, {contraindications: 'Epilepsy'})).needsReview,
    false,
  );
  assert.deepEqual(await refusal('hold'), [409, 'no-electrotherapy']);
});

test('discharge keeps its reason and the history, and readmission continues the record', async () => {
  const {act, refusal, record, exercise, companion, day, events} =
    await onPlan();
  await record(exercise, -1);
  const discharged = await act('discharge', {reason: 'Goals met'});
  assert.deepEqual(
    [
      discharged.status,
      discharged.dischargeReason,
      discharged.linkedAppUserId,
      discharged.activePlan,
      discharged.dischargeDate,
    ],
    ['discharged', 'Goals met', null, null, null],
  );
  assert.equal((await companion.list('/companion/sessions')).length, 1);
  for (const action of ['discharge', 'invites', 'pause', 'hold']) {
    assert.deepEqual(await refusal(action, {from: day(0)}), [
      409,
      'discharged',
    ]);
  }

  assert.equal((await act('readmit')).status, 'active');
  assert.deepEqual(await refusal('readmit'), [409, 'not-discharged']);
  await companion.post('/companion/link', await act('invites'));
  assert.deepEqual(await events(), [
    'linked',
    'discharged',
    'readmitted',
    'linked',
  ]);
});

test("a record follows its therapist's zone until it is linked", async () => {
  const owner = await server.therapist();
  const linked = await admit({timeZone: 'Europe/Berlin'}, owner);
  const {id} = await owner.post('/patients', {name: 'Ada'});
  await owner.post(`/patients/${id}/pause`, {from: '2027-01-11'});
  await owner.patch('/me', {timeZone: 'Pacific/Auckland'});
  assert.deepEqual(
    (await owner.list('/patients?status=paused')).map((each) => each.id),
    [id],
  );
  assert.equal((await owner.get(linked.path)).timeZone, 'Europe/Berlin');
});
