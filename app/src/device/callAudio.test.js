import {Platform} from 'react-native';
import {request, RESULTS} from 'react-native-permissions';
import {RING_SECONDS} from '#domain/consultations/calls.js';
import {
  offerIn,
  withConsultation,
} from '../../../server/features/consultations/testing/consulting';
import {control, renderApp, tap, waitFor, withServer} from '../../testing';
import {audio} from '../../testing/fakes/inCallManager';
import {granted} from '../../testing/fakes/permissions';

const server = withServer();
const isAndroid = Platform.OS === 'android';
let home;

beforeEach(() => {
  granted.clear();
  request.mockClear();
  audio.hasHeadset = true;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 36 : '27');
});
afterEach(() => home.close());

async function ring() {
  const {therapist, companion, id, patient} = await withConsultation(server);
  home = await server.socket(companion);
  await renderApp(therapist, 'Conversation', {patientId: patient.id});
  await waitFor(async () =>
    expect(await control('Start a video call')).toBeEnabled(),
  );
  await home.ask('call-offer', offerIn(id));
  await control('Answer');
}

test('a call rings and vibrates until it is answered, and is then heard in the headset', async () => {
  await ring();
  expect(audio.tone).toBe(isAndroid ? "the user's" : 'our own');
  expect(audio.vibrationMs).toBeGreaterThanOrEqual(RING_SECONDS * 1000);
  expect(request).not.toHaveBeenCalled();

  await tap('Answer');
  await home.next('call-answer');
  expect(audio).toMatchObject({tone: null, vibrationMs: 0, route: 'headset'});
  await tap('End call');
  expect(audio.route).toBeNull();
});

test('the call goes ahead when Android is refused nearby devices', async () => {
  if (isAndroid) request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await ring();
  await tap('Answer');
  await home.next('call-answer');
  expect(audio.route).toBe(isAndroid ? 'loudspeaker' : 'headset');
});
