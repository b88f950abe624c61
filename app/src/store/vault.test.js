import fc from 'fast-check';
import {createKey, loadCipher} from '../device/cipher';
import {openStorage} from '../device/storage';
import {newId} from '../utils/newId';
import {createVault, UNREADABLE} from './vault';

async function newVault() {
  const account = newId();
  const storage = openStorage(account);
  await createKey(account);
  const vault = createVault(storage, await loadCipher(account), account);
  const rows = async () => storage.getMany(await storage.getAllKeys());
  return {account, storage, vault, rows};
}

test('any text comes back as it was written, without a TextDecoder', async () => {
  const {vault} = await newVault();
  await fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async (text) => {
      await vault.write({note: {text: `${text}\ud83d`}});
      expect(await vault.read(['note'])).toEqual([{text: `${text}\ud83d`}]);
    }),
    {seed: 3, numRuns: 50},
  );
});

test('a long value is split over small rows, which leave with it', async () => {
  const {vault, rows} = await newVault();
  const long = '李'.repeat(400_000);
  await vault.write({photo: long});
  const sizes = Object.values(await rows()).map(({length}) => length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect((await vault.read(['photo']))[0] === long).toBe(true);

  await vault.write({photo: 'short'});
  expect(Object.keys(await rows())).toHaveLength(1);
  await vault.write({photo: null});
  expect(await rows()).toEqual({});
});

test('a row that was moved to another key does not open', async () => {
  const {account, storage, vault} = await newVault();
  await vault.write({one: 'Knee'});
  const sealed = await storage.getItem(`${account}/one`);
  await storage.setItem(`${account}/two`, sealed);
  expect(await vault.read(['one', 'two', 'none'])).toEqual([
    'Knee',
    UNREADABLE,
    null,
  ]);
});

test('a closed vault writes nothing', async () => {
  const {vault, rows} = await newVault();
  await vault.close();
  await expect(vault.write({late: 'answer'})).rejects.toThrow('closed');
  expect(await rows()).toEqual({});
});

test('a large caseload is cleared in statements that an old SQLite takes', async () => {
  const {vault, storage, rows} = await newVault();
  const keys = Array.from({length: 1200}, (_, index) => [index, 'record']);
  await vault.write(Object.fromEntries(keys));
  const removals = jest.spyOn(storage, 'removeMany');
  await vault.clear();
  expect(await rows()).toEqual({});
  for (const [removed] of removals.mock.calls) {
    expect(removed.length).toBeLessThan(1000);
  }
});
