import * as Keychain from 'react-native-keychain';

const itemNamed = (name) => ({service: `org.remoterehab.therapist.${name}`});

export async function readSecret(name) {
  const item = await Keychain.getGenericPassword(itemNamed(name));
  return item ? item.password : null;
}

export async function writeSecret(name, secret) {
  const stored = await Keychain.setGenericPassword(name, secret, {
    ...itemNamed(name),
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!stored) throw new Error('The keychain refused a secret.');
}

export const removeSecret = (name) =>
  Keychain.resetGenericPassword(itemNamed(name));
