import {render, screen, waitFor} from '@testing-library/react-native';
import {memo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {AppState, Text} from 'react-native';
import {
  DataProvider,
  useDraftForm,
  useQueueEdit,
  useRecords,
  useSession,
  useToday,
} from '.';
import {withServer} from '../../../testing';
import {profileEdit} from '../../store/testing/edits';

const server = withServer();
let session;

function SignedIn({children}) {
  session = useSession();
  return session.status === 'signedIn' && children;
}

async function launch(children, therapist) {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  session = null;
  render(
    <DataProvider>
      <SignedIn>{children}</SignedIn>
    </DataProvider>,
  );
  await waitFor(() => expect(session.status).not.toBe('starting'));
  if (therapist) await session.signIn('/auth/sign-in', therapist.login);
}

const appBecomes = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state),
  );

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => jest.useRealTimers());

function Today() {
  return (
    <Text>{`${useToday('Europe/Berlin')} ${useToday('Asia/Kathmandu')}`}</Text>
  );
}

test('today moves on after a background from 23:50 to 00:10', async () => {
  const timers = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
  const turns = [
    'setImmediate',
    'clearImmediate',
    'nextTick',
    'queueMicrotask',
    'performance',
  ];
  await server.clock('2027-01-06T22:50:00Z');
  const therapist = await server.register();
  jest.useFakeTimers({
    now: new Date('2027-01-06T22:50:00Z'),
    doNotFake: [...timers, ...turns],
  });
  await launch(<Today />, therapist);
  await screen.findByText('2027-01-06 2027-01-07');
  appBecomes('background');
  jest.setSystemTime(new Date('2027-01-06T23:10:00Z'));
  await server.clock('2027-01-06T23:10:00Z');
  appBecomes('active');
  await screen.findByText('2027-01-07 2027-01-07');
});

test("today moves on at a zone's midnight while the app is open", async () => {
  await server.clock('2027-01-06T18:14:00Z');
  await launch(<Today />, await server.register());
  await screen.unmountAsync();
  jest.useFakeTimers({
    now: new Date('2027-01-06T18:14:00Z'),
    doNotFake: ['setImmediate', 'nextTick'],
  });
  await launch(<Today />);
  await screen.findByText('2027-01-06 2027-01-06');
  // Or the next download would set the app's clock back.
  await server.clock('2027-01-06T18:15:00Z');
  await jest.advanceTimersByTimeAsync(60_000);
  await screen.findByText('2027-01-06 2027-01-07');
});

test('a change to one patient, from either side, renders one row', async () => {
  const therapist = await server.register();
  const patients = [];
  for (const name of ['Ana', 'Bo', 'Cy'])
    patients.push(await therapist.post('/patients', {name}));
  const rendered = new Set();
  const Row = memo(({patient: {name, notes, unsent = 'sent'}}) => {
    rendered.add(name);
    return <Text>{`${name}: ${notes}, ${unsent}`}</Text>;
  });
  let queueEdit;
  function Rows() {
    queueEdit = useQueueEdit();
    return useRecords('patient').map((each) => (
      <Row key={each.id} patient={each} />
    ));
  }
  await launch(<Rows />, therapist);
  await screen.findByText(/^Cy/);

  rendered.clear();
  await therapist.patch(`/patients/${patients[1].id}`, {notes: 'theirs'});
  await screen.findByText('Bo: theirs, sent');
  expect([...rendered]).toEqual(['Bo']);

  rendered.clear();
  await queueEdit(profileEdit(patients[0], {notes: 'mine'}));
  await screen.findByText('Ana: mine, sent');
  expect([...rendered]).toEqual(['Ana']);
});

test('a draft keeps only what was typed, and the rest follows the record and the clock', async () => {
  let form;
  let setDate;
  function Form({firstDate, warning}) {
    const [date, set] = useState(firstDate);
    setDate = set;
    ({form} = useDraftForm('visit', {
      defaultValues: {date, warning, findings: ''},
    }));
    const values = useWatch({control: form.control});
    return <Text>{Object.values(values).join(' | ')}</Text>;
  }
  const therapist = await server.register();
  await launch(<Form firstDate="11 Jan" warning="None" />, therapist);
  await screen.findByText('11 Jan | None |');
  form.setValue('findings', 'Less swollen');
  await screen.unmountAsync();

  await launch(<Form firstDate="18 Jan" warning="Pacemaker" />);
  await screen.findByText('18 Jan | Pacemaker | Less swollen');
  setDate('19 Jan');
  await screen.findByText('19 Jan | Pacemaker | Less swollen');

  form.setValue('date', '15 Jan');
  setDate('20 Jan');
  await screen.findByText('15 Jan | Pacemaker | Less swollen');
  await screen.unmountAsync();
  await launch(<Form firstDate="21 Jan" warning="Pacemaker" />);
  await screen.findByText('15 Jan | Pacemaker | Less swollen');
});

test('a half-filled form comes back with the values that it started from, until it is cleared', async () => {
  let draft;
  function Form({notes}) {
    draft = useDraftForm('notes', {defaultValues: {notes}});
    const {control} = draft.form;
    return <Text>{useWatch({control, name: 'notes'})}</Text>;
  }
  await launch(<Form notes="Week 1" />, await server.register());
  await screen.findByText('Week 1');
  draft.form.setValue('notes', 'Week 1, and half a sen');
  appBecomes('background');

  await screen.unmountAsync();
  await launch(<Form notes="Changed elsewhere" />);
  await screen.findByText('Week 1, and half a sen');
  expect(draft.restored).toBe(true);
  expect(draft.form.formState.defaultValues).toEqual({notes: 'Week 1'});

  await draft.clearDraft();
  draft.form.setValue('notes', 'Autocorrected while the form closes');
  appBecomes('background');
  await screen.unmountAsync();
  await launch(<Form notes="Changed elsewhere" />);
  await screen.findByText('Changed elsewhere');
  expect(draft.restored).toBe(false);

  draft.form.reset({notes: 'Saved'});
  await draft.clearDraft();
  draft.form.setValue('notes', 'Saved, and written on');
  appBecomes('background');
  await screen.unmountAsync();
  await launch(<Form notes="Saved" />);
  await screen.findByText('Saved, and written on');
});
