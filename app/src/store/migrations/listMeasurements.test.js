import {listMeasurements} from './listMeasurements';

const FLEXION = {name: 'Knee flexion', value: 90, unit: '°'};

function vaultOf(rows) {
  return {
    rows,
    read: async (names) => names.map((name) => rows[name] ?? null),
    readFolder: async (folder) =>
      Object.entries(rows)
        .filter(([name]) => name.startsWith(`${folder}/`))
        .map(([name, value]) => [name.slice(folder.length + 1), value]),
    write: async (changes) =>
      Object.assign(rows, JSON.parse(JSON.stringify(changes))),
  };
}

const editOf = (path, body) => ({
  path,
  body,
  shows: [{kind: 'patientFollowUps', list: 'items', put: body}],
});

test('unsent notes, amendments and drafts keep their measurement, also when the step runs twice', async () => {
  const blank = {
    date: '2027-01-11',
    findings: '',
    nextDate: null,
    measurement: {...FLEXION, value: ''},
  };
  const edits = vaultOf({
    'outbox/note': editOf('/patients/p/follow-ups', {
      id: 'n',
      outcome: 'reached',
      nextDate: null,
      measurement: FLEXION,
    }),
    'outbox/unanswered': editOf('/patients/p/follow-ups', {
      id: 'u',
      outcome: 'no-answer',
      nextDate: null,
      measurement: null,
    }),
    'outbox/amendment': editOf('/follow-ups/n/amendments', {measurement: null}),
    'draft/follow-up%20p': {
      defaults: blank,
      values: {
        ...blank,
        nextDate: '2027-01-18',
        measurement: {...FLEXION, value: '95'},
      },
    },
  });
  const vaults = {edits, records: vaultOf({}), details: vaultOf({})};
  await listMeasurements(vaults);
  await listMeasurements(vaults);

  const {rows} = edits;
  expect(rows['outbox/note'].body).toEqual({
    id: 'n',
    outcome: 'reached',
    nextDate: null,
    measurements: [FLEXION],
  });
  expect(rows['outbox/note'].shows[0].put.measurements).toEqual([FLEXION]);
  expect(rows['outbox/unanswered'].body).toEqual({
    id: 'u',
    outcome: 'no-answer',
    measurements: [],
  });
  expect(rows['outbox/amendment'].body).toEqual({measurements: []});
  expect(rows['draft/follow-up%20p'].values).toMatchObject({
    next: {choice: 7},
    measurements: [{...FLEXION, value: '95'}],
  });
});
