import {MIGRATIONS} from './index';

test('a cached history of format 2, whose notes have no list of measurements, is dropped, and a chat is kept', async () => {
  const cached = ['timeline', 'followUp', 'chatHistory'].map((endpointName) => [
    endpointName,
    {query: {endpointName}},
  ]);
  const written = {};
  const vaultOf = (rows) => ({
    read: async (names) => names.map(() => null),
    readFolder: async () => rows,
    write: async (changes) => Object.assign(written, changes),
  });
  const [edits, records, details] = [[], [], []].map(vaultOf);
  for (const step of MIGRATIONS[2]) {
    await step({edits, records, details, lists: vaultOf(cached)});
  }
  expect(written).toEqual({'list/timeline': null, 'list/followUp': null});
});
