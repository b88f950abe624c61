import {storeBench} from './testing/bench';
import {until} from './testing/phone';

const bench = storeBench();

function loseAnswers(phone, count = Infinity) {
  let left = count;
  phone.network = async (url, options) => {
    const response = await fetch(url, options);
    if (options.method !== 'GET' && left-- > 0) throw new TypeError('Lost.');
    return response;
  };
}

async function reminding(options) {
  const therapist = await bench.server.therapist();
  const {path, companion} = await bench.server.linkedPatient(therapist);
  const phone = await bench.phoneOf(therapist, options);
  const body = {text: 'Ice the knee'};
  return {
    phone,
    therapist,
    remind: () =>
      phone.write({method: 'POST', path: `${path}/reminders`, body}),
    received: async () => (await companion.list('/companion/reminders')).length,
  };
}

async function giveUpOn(phone, action) {
  loseAnswers(phone);
  const outcome = action().catch(({code}) => code);
  await until(() => phone.state.status.isAwaitingAnswer);
  phone.workspace.stopWaiting();
  expect(await outcome).toBe('unanswered');
  phone.restoreNetwork();
}

test('an action whose answer is lost is done once, and reported as done', async () => {
  const {phone, remind, received} = await reminding();
  loseAnswers(phone, 1);
  expect(await remind()).toMatchObject({text: 'Ice the knee'});
  expect(await received()).toBe(1);
  await remind();
  expect(await received()).toBe(2);
});

test('an action that was given up on keeps its key through a restart', async () => {
  const {phone, remind, received} = await reminding();
  await giveUpOn(phone, remind);
  await phone.restart();
  await phone.workspace.refresh();
  await remind();
  expect(await received()).toBe(1);
});

test('the same words on another day are a new reminder', async () => {
  const {phone, remind, received} = await reminding();
  await giveUpOn(phone, remind);
  await phone.workspace.refresh();
  await bench.server.clock(new Date(Date.now() + 86_400_000).toISOString());
  await phone.workspace.refresh();
  await remind();
  expect(await received()).toBe(2);
  await bench.server.clock(null);
});

test('a change of password whose answer is lost is reported as done', async () => {
  const {phone, therapist} = await reminding();
  const {email, password: currentPassword} = therapist.login;
  const password = 'another long password';
  loseAnswers(phone, 1);
  await phone.write({
    method: 'PUT',
    path: '/me/password',
    body: {currentPassword, password},
  });
  await bench.server.guest.post('/auth/sign-in', {email, password});
  expect(phone.status).toBe('signedIn');
});

test.each([1, 2])(
  'a registration signs in after %i lost answers',
  async (count) => {
    const {phone} = await reminding();
    await phone.client.signOut();
    const login = {
      email: `lost-${count}@example.org`,
      password: 'a long password',
    };
    const register = () => phone.client.signIn('/auth/register', login);
    loseAnswers(phone, count);
    if (count > 1)
      await expect(register()).rejects.toMatchObject({code: 'offline'});
    await register();
    expect(phone.status).toBe('signedIn');
  },
);
