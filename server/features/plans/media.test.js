import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMinutes} from '#domain/calendar.js';
import {aPlan, anExercise} from '#domain/plans/testing/items.js';
import {PHOTO} from '../../testing/people.js';
import {discardUnused} from '../files/removal.js';
import {TODAY, startClinic} from './testing/clinic.js';

const {server, therapist, admit} = await startClinic();

const pictured = (photoUrl) => ({items: [anExercise({photoUrl})]});
const statusOf = async (client, url) => (await client.send('GET', url)).status;

test("a published photo opens to its patient alone, and must be the therapist's own", async () => {
  const [patient, other] = [await admit(), await admit()];
  const url = await therapist.upload(PHOTO);
  await patient.publish(pictured(url));
  assert.equal(await statusOf(patient.companion, url), 200);
  assert.equal(await statusOf(other.companion, url), 404);

  const foreign = await (await server.therapist()).upload(PHOTO);
  const {id} = await patient.draft(pictured(foreign));
  const {body} = await therapist.send('POST', `/plans/${id}/publish`);
  assert.deepEqual(Object.keys(body.error.fields), ['items.0.photoUrl']);
});

test('a photo stays while a plan, a draft or a template shows it', async () => {
  const patient = await admit();
  const urls = [];
  for (const keep of [
    patient.publish,
    patient.draft,
    (content) => therapist.post('/plan-templates', aPlan(content)),
    () => {},
  ]) {
    urls.push(await therapist.upload(PHOTO));
    await keep(pictured(urls.at(-1)));
  }
  const start = `${TODAY}T12:00:00Z`;
  for (const day of [0, 100]) {
    await server.clock(addMinutes(start, day * 24 * 60));
    await discardUnused(server.services);
  }
  await server.clock(start);
  assert.deepEqual(
    await Promise.all(urls.map((url) => statusOf(therapist, url))),
    [200, 200, 200, 404],
  );
});
