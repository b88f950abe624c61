import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce} from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import {diskOf, FORMAT_VERSION} from '../store/disk';
import {thisDevice} from '../store/thisDevice';
import {createVault, UNREADABLE} from '../store/vault';
import {newId} from '../utils/newId';
import {createKey, loadCipher} from './cipher';
import {readSecret} from './keychain';
import {openStorage} from './storage';

const bytes = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

/** An account as version 0.2.0 kept it. */
async function accountOfFormat2() {
  const id = newId();
  await createKey(id);
  const key = bytes(await readSecret(`key.${id}`), 'base64');
  const seal = async (text, label) =>
    Buffer.from(
      managedNonce(xchacha20poly1305)(key, bytes(label)).encrypt(bytes(text)),
    ).toString('base64');
  const storage = openStorage('edits');
  await storage.setItem(`${id}/format`, '2');
  return {id, seal, storage, vault: createVault(storage, {seal}, id)};
}

test('any text that the former cipher sealed opens, under its own label only', async () => {
  const {id, seal} = await accountOfFormat2();
  const {former} = await loadCipher(id);
  await fc.assert(
    fc.asyncProperty(fc.string({unit: 'grapheme'}), async (text) => {
      const sealed = await seal(text, 'one');
      expect(await former.open(sealed, 'one')).toBe(text);
      await expect(former.open(sealed, 'two')).rejects.toThrow();
    }),
    {seed: 5, numRuns: 40},
  );
});

test('a changed text, or a shortened tag, does not open', async () => {
  const id = newId();
  await createKey(id);
  const {seal, open} = await loadCipher(id);
  const [nonce, tag, body] = (await seal('Knee', 'row')).split('.');
  expect(await open([nonce, tag, body].join('.'), 'row')).toBe('Knee');
  for (const parts of [
    [nonce, tag, 'AAAAAA=='],
    [nonce, tag.slice(0, 16), body],
  ]) {
    await expect(open(parts.join('.'), 'row')).rejects.toThrow();
  }
});

test('old rows are sealed anew once, also when a kill comes halfway, and a damaged one is kept', async () => {
  const {id, storage, vault} = await accountOfFormat2();
  const notes = Array.from({length: 50}, (_, index) => [
    `note/${index}`,
    index,
  ]);
  const values = {...Object.fromEntries(notes), photo: 'é'.repeat(400_000)};
  await vault.write(values);
  await storage.setItem(`${id}/damaged`, 'AAAA');
  const disk = diskOf(thisDevice(), id);

  const {setMany} = storage;
  const writes = jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('Killed.'));
  await expect(disk.openVaults()).rejects.toThrow('Killed.');
  expect(await storage.getItem(`${id}/format`)).toBe('2');

  const {edits} = await disk.openVaults();
  expect(await edits.read(Object.keys(values))).toEqual(Object.values(values));
  expect(await edits.read(['damaged'])).toEqual([UNREADABLE]);
  expect(await storage.getItem(`${id}/format`)).toBe(FORMAT_VERSION);

  writes.mockClear();
  await disk.openVaults();
  expect(writes).not.toHaveBeenCalled();
});
