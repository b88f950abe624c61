// react-native-keychain. An item that cannot be read rejects; only a missing one gives false.
export const keychain = {items: new Map(), isLocked: false};

export const ACCESSIBLE = new Proxy({}, {get: (_, name) => name});

function isOpen({accessible}) {
  if (keychain.isLocked === 'since restart') return false;
  return !keychain.isLocked || accessible?.startsWith('AFTER_FIRST_UNLOCK');
}

export const getGenericPassword = jest.fn(async ({service} = {}) => {
  const item = keychain.items.get(service);
  if (item && !isOpen(item))
    throw new Error('User interaction is not allowed.');
  return item ?? false;
});

export const setGenericPassword = jest.fn(
  async (username, password, options = {}) => {
    keychain.items.set(options.service, {username, password, ...options});
    return {service: options.service};
  },
);

export const resetGenericPassword = jest.fn(async ({service} = {}) =>
  keychain.items.delete(service),
);
