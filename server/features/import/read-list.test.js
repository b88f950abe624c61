import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import map from 'lodash/map.js';
import pickBy from 'lodash/pickBy.js';
import moment from 'moment';
import {withoutDuplicates} from '#domain/import/duplicates.js';
import {readList} from './read-list.js';
import {csvOf, workbookOf} from './testing/lists.js';

const read = (content, query = {}) =>
  readList({
    bytes: Buffer.from(content),
    query,
    today: '2027-01-10',
    sites: ['Riverside Clinic'],
  });

const profilesIn = async (...asked) =>
  (await read(...asked)).read.map(({profile}) => pickBy(profile));

const HEADINGS = ['Name', 'Date of birth', 'Phone', 'Diagnosis'];
const ROWS = [
  ['Ada Lovelace', '1948-03-04', '+447700900201', 'Knee'],
  ['José Marín', '1979-11-25', '07700900202', 'Shoulder'],
];
const TABLE = [HEADINGS, ...ROWS];
const CLEAN = ROWS.map(([name, birthDate, phone, diagnosis]) => ({
  name,
  birthDate,
  phone,
  diagnosis,
}));
const everyCell = (change) => TABLE.map((cells) => cells.map(change));

const AS_SAVED = {
  semicolons: csvOf(TABLE, ';'),
  tabs: csvOf(TABLE, '\t'),
  'a byte-order mark and quotes': `\ufeff${csvOf(everyCell((cell) => `"${cell}"`))}`,
  'dates that lost their format': csvOf(TABLE)
    .replace('1948-03-04', '17596')
    .replace('1979-11-25', '29184'),
  'old line ends': csvOf(TABLE).replaceAll('\n', ''),
  'padded cells': csvOf(everyCell((cell) => ` ${cell}\u00a0`)),
  'cells kept as text': csvOf(everyCell((cell) => `="${cell}"`)),
  'other headings': csvOf([
    ['PATIENT_NAME', 'D.O.B. (yyyy-mm-dd)', 'Tel:', 'dx'],
    ...ROWS,
  ]),
  'a title, empty rows and a total': `sep=;\nPatients, January, 2027\n\n;;;\n${csvOf([HEADINGS, [], ROWS[0], HEADINGS, ROWS[1]], ';')}\n\nTotal: 2`,
  'an empty first column': csvOf(TABLE.map((cells) => ['', ...cells, ''])),
  'a workbook with a cover sheet and date cells': workbookOf({
    Cover: [['Riverside Clinic']],
    List: [
      ['Caseload'],
      [],
      HEADINGS,
      ...ROWS.map(([name, born, ...rest]) => [name, new Date(born), ...rest]),
    ],
  }),
};

for (const [how, content] of Object.entries(AS_SAVED)) {
  test(`a list with ${how} reads as a clean one`, async () => {
    assert.deepEqual(await profilesIn(content), CLEAN);
  });
}

test('a date reads the same in every spelling', async () => {
  const spellings = [
    'YYYY/M/D',
    'YYYYMMDD',
    'D MMM YYYY',
    'DD-MMM-YY',
    'dddd, MMMM Do YYYY',
    'D.M.YYYY',
    'M/D/YY',
    'M/D/YYYY h:mm A',
    'YYYY-MM-DD[T]HH:mm:ss[Z]',
    'YYYY年M月D日',
  ];
  const dates = fc.date({
    min: new Date('1928-01-01'),
    max: new Date('2026-12-31'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.asyncProperty(
      dates,
      fc.constantFrom(...spellings),
      async (date, spelling) => {
        const day = moment.utc(date);
        const order = spelling.startsWith('M') ? 'month-first' : 'day-first';
        const [{birthDate}] = await profilesIn(
          `Name;DOB\nAda;${day.format(spelling)}`,
          {dates: order},
        );
        assert.equal(birthDate, day.format('YYYY-MM-DD'));
      },
    ),
    {seed: 19, numRuns: 300},
  );
});

test('one date that reads one way settles its column, unless another disagrees', async () => {
  const list = 'Name,DOB\nAda,٠٣/٠٤/١٩٤٨\nBo,11/25/1979';
  assert.deepEqual(map(await profilesIn(list), 'birthDate'), [
    '1948-03-04',
    '1979-11-25',
  ]);
  await assert.rejects(read(`${list}\nCy,25/11/1979`), {
    code: 'ambiguous-dates',
  });
});

test('the lists of Jane, Physitrack and Google Contacts match by themselves', async () => {
  const jane =
    'Patient Number,First Name,Last Name,Preferred Name,Email,Home Phone,Mobile Phone,Birth Date,Sex,Medical Alert,Referring Professional Name\n17,Ada,Lovelace,Addie,a@example.org,020 7946 0018,07700 900201,1948-03-04,Female,Pacemaker,Dr Lee';
  assert.deepEqual(await profilesIn(jane), [
    {
      name: 'Ada Lovelace',
      sex: 'female',
      birthDate: '1948-03-04',
      phone: '07700900201',
      hospitalNumber: '17',
      referrer: 'Dr Lee',
      contraindications: 'Pacemaker',
      notes: 'Preferred Name: Addie\nHome Phone: 020 7946 0018',
    },
  ]);
  assert.deepEqual(
    await profilesIn(
      '17,Ada,Lovelace,1948,f,a@example.org,+447700900201,M17.1,Knees',
    ),
    [
      {
        name: 'Ada Lovelace',
        sex: 'female',
        phone: '+447700900201',
        hospitalNumber: '17',
        diagnosis: 'M17.1',
        notes: 'Born in 1948',
      },
    ],
  );
  assert.deepEqual(
    await profilesIn(
      'First Name,Last Name,Birthday,Phone 1 - Value\nAda,Lovelace,1948-03-04,+44 7700 900201 ::: +44 20 7946 0018',
    ),
    [
      {
        name: 'Ada Lovelace',
        birthDate: '1948-03-04',
        phone: '+447700900201',
        notes: 'Phone 1 - Value: +44 20 7946 0018',
      },
    ],
  );
});

test('bare names are all patients, and a site takes the spelling of the account', async () => {
  assert.deepEqual(
    map(await profilesIn('Ada Lovelace\nJosé Marín'), 'name'),
    map(CLEAN, 'name'),
  );
  assert.deepEqual(
    map(await profilesIn('Name\nLovelace, Ada\nPage Turner'), 'name'),
    ['Lovelace, Ada', 'Page Turner'],
  );
  assert.deepEqual(
    await profilesIn(
      'Name,Surname,Clinic,Phone\nAnn,Mann,RIVERSIDE CLINIC,n/a',
    ),
    [{name: 'Ann Mann', site: 'Riverside Clinic'}],
  );
});

test('a bad row is skipped, with its number and its cause', async () => {
  const bad = [
    [',1950-01-01,,,', /no name/],
    ['A,1950-02-30,,,', /^DOB “1950-02-30”: This is not a whole date/],
    ['B,1948,,,', /not a whole date/],
    ['C,2030-01-01,,,', /cannot be in the future/],
    ['D,1950-01-01,1949-01-01,,', /before the date of birth/],
    ['E,,,4.47701E+11,', /cut this number short/],
    ['F,,,5550143 / 5550144,', /two numbers/],
    ['G,,,,2', /female, male or other/],
    ['#REF!,,,,', /holds an error/],
    ['Smith, John,,,,', /needs quotes/],
  ];
  const good = Array(bad.length + 1).fill('Ada,,,,');
  const list = await read(
    ['Name,DOB,Surgery date,Phone,Sex', '', ...map(bad, 0), ...good].join('\n'),
  );
  assert.equal(list.read.length, good.length);
  bad.forEach(([, cause], index) => {
    assert.equal(list.skipped[index].row, index + 3);
    assert.match(list.skipped[index].message, cause);
  });
});

test("a spreadsheet's Unicode text reads as it is", async () => {
  const text = `\ufeff${TABLE.map((row) => row.join('\t')).join('\r\n')}`;
  assert.deepEqual(await profilesIn(Buffer.from(text, 'utf16le')), CLEAN);
});

test('plain CSV in a code page asks once which spelling is right', async () => {
  const cases = [
    ['windows-1252', 'Zo\xeb O\x92Rourke', 'Zoë O’Rourke'],
    ['windows-1250', '\xa3ukasz \xafak', 'Łukasz Żak'],
  ];
  for (const [encoding, stored, name] of cases) {
    const file = Buffer.from(`Name\r\nAda\r\n${stored}`, 'latin1');
    const {code, details} = await read(file).catch((error) => error);
    assert.equal(code, 'ambiguous-letters');
    assert.deepEqual(
      details.spellings.find((each) => each.encoding === encoding),
      {encoding, sample: name.replace(' ', ', ')},
    );
    assert.deepEqual(await profilesIn(file, {encoding}), [
      {name: 'Ada'},
      {name},
    ]);
  }
});

test('a file that cannot be read is refused with the cause', async () => {
  const cases = [
    ['', /empty/],
    ['Name,DOB\n', /no patients/],
    [Buffer.from('Name\nAda', 'utf16le'), /CSV UTF-8/],
    ['Name,Notes\nAda,"Knee\nBo,Hip', /Row 2 has a quotation mark/],
    [workbookOf({List: TABLE}).subarray(0, 300), /not a whole xlsx/],
  ];
  for (const [content, message] of cases)
    await assert.rejects(read(content), {status: 422, message});
});

test('a duplicate is skipped however it is written, and a namesake is not', async () => {
  const stored = [
    {name: 'José Marín', birthDate: '1979-11-25', hospitalNumber: 'H-17'},
  ];
  const list = await read(
    'Name;DOB;MRN\nMARIN, Jose;;\nJosé Marín;1948-03-04;\nJosé Marín;1948-03-04;\nAda;;h 17',
  );
  const {fresh, duplicates} = withoutDuplicates(list.read, stored);
  assert.deepEqual(map(fresh, 'row'), [3]);
  assert.deepEqual(map(duplicates, 'message'), [
    'The same name as your patient José Marín.',
    'The same name as row 3.',
    'The same hospital number as your patient José Marín.',
  ]);
});
