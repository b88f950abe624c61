import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {searchShelf, shelfOf} from './exercises/shelf.js';
import {entryFilter} from './history/timeline.js';
import {NameIndex, tellingField} from './patients/namesakes.js';
import {searchTextOf} from './patients/search-text.js';
import {hasEveryWord, searchable, searchWords} from './search.js';

const finds = (query, patient) =>
  hasEveryWord(searchTextOf({name: 'A', ...patient}), searchWords(query));

const SPELLINGS = {
  name: {
    'Aoife O’Rourke': [
      'O’Rourke, Aoife',
      'ORourke',
      "o'rourke,aoife",
      'O Rourke',
      'O´Rourke',
      'Oʼrourke',
    ],
    'Anne-Marie van der Berg': [
      'anne marie',
      'annemarie',
      'Vanderberg',
      'Anne–Marie',
    ],
    'Zoë Müller': ['mueller', 'MULLER zoe'],
    'Işıl İnan': ['isil inan'],
    'علي كريمة': ['علی کریمه', 'عـلـي'],
    'שלום כהן': ['שלומ'],
    'ヤマダ・タロウ': ['やまだ', 'ﾀﾛｳ ﾔﾏﾀﾞ'],
    '王 小明': ['王小明', '小明 王'],
    Пётр: ['петр'],
  },
  phone: {
    '+12025550143': [
      '(202) 555-0143',
      '202.555.0143',
      '1 202 555 0143',
      '(202) 5',
      '٢٠٢٥٥٥٠١٤٣',
    ],
    '+447700900123': [
      '07700 900123',
      '+44 (0)7700 900 123',
      '0044 7700 900123',
      '0770',
      'a 07700 900123',
    ],
    '07700900123': ['+44 7700 900123'],
    '+79161234567': ['8 (916) 123-45-67'],
  },
  hospitalNumber: {
    'RX-485 777/3456': ['rx4857773456', '485-777-3456', '４８５'],
  },
};

test('a name or a number is found however it is written', () => {
  for (const [field, values] of Object.entries(SPELLINGS)) {
    for (const [value, queries] of Object.entries(values)) {
      for (const query of [value, ...queries])
        assert.ok(finds(query, {[field]: value}), query);
    }
  }
});

test('other names and numbers are not found, and % and _ match only themselves', () => {
  const patient = {name: 'Joan Adams', phone: '+447700900123'};
  for (const query of ['ana', '07700 900124', 'j%', 'j_an'])
    assert.equal(finds(query, patient), false, query);
});

test('a text is found by itself', () => {
  const text = fc.string({
    unit: fc.constantFrom(..."aÉ019٩ .,-'()+/%_王ی"),
    maxLength: 30,
  });
  fc.assert(
    fc.property(text, (written) =>
      hasEveryWord(searchable(written), searchWords(written)),
    ),
    {seed: 14, numRuns: 2000},
  );
});

test('history and exercises are searched by the same rules', () => {
  const entry = {data: {findings: 'Dr O’Rourke measured ٩٥°'}};
  assert.ok(entryFilter({q: 'orourke, 95'})(entry));
  for (const typed of ['sit-to-stand', 'sittostand', 'Stand, sit']) {
    assert.ok(
      searchShelf(shelfOf([]), {typed}).some(({id}) => id === 'sit-to-stand'),
      typed,
    );
  }
});

test('a namesake is known in any order or spelling, and told apart by what differs', () => {
  const stored = ['José Marín', 'Aoife O’Rourke', 'Zoë Müller', '王小明'].map(
    (name, id) => ({id: `p${id}`, name}),
  );
  const index = new NameIndex(stored);
  ['Marín José', 'ORourke, Aoife', 'Zoe Mueller', '王 小明'].forEach(
    (name, at) => assert.deepEqual(index.namesakesOf({name}), [stored[at]]),
  );
  for (const other of [stored[0], {name: 'José'}, {name: ''}])
    assert.deepEqual(index.namesakesOf(other), []);

  const born = {birthDate: '1948-03-04'};
  assert.equal(tellingField(born, [{birthDate: '1979-11-25'}]), 'birthDate');
  assert.equal(
    tellingField({...born, hospitalNumber: '1'}, [born]),
    'hospitalNumber',
  );
  assert.equal(tellingField({}, [born]), 'createdAt');
});
