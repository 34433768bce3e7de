function fail() {
  throw new Error('The secure store failed');
}

/** Starts the app's storage afresh, and says what it did to the key and the files. */
function launch(os, { getItem, setItem }) {
  const done = { saved: [], deleted: [] };
  jest.resetModules();
  jest.doMock('expo-secure-store', () => ({ getItem, setItem: setItem ?? ((_name, key) => done.saved.push(key)) }));
  jest.doMock('react-native-mmkv', () => ({ createMMKV: file => file, deleteMMKV: id => done.deleted.push(id) }));
  require('react-native').Platform.OS = os;
  return { file: require('./encryption').openEncrypted('account'), ...done };
}

it('makes a key of the length that MMKV allows for AES-256, and opens the same file with it next time', () => {
  const { file, saved } = launch('ios', { getItem: () => null });
  expect(file).toEqual({ id: 'account', encryptionType: 'AES-256', encryptionKey: saved[0] });
  expect(saved).toEqual([expect.stringMatching(/^[\x21-\x7E]{32}$/)]);
  expect(launch('ios', { getItem: () => saved[0] })).toEqual({ file, saved: [], deleted: [] });
});

it('starts over with a new key when Android can no longer decrypt the old one', () => {
  const { file, saved, deleted } = launch('android', { getItem: fail });
  expect(file.id).toBe('account');
  expect({ saved, deleted }).toEqual({ saved: [file.encryptionKey], deleted: ['account'] });
});

it.each([
  ['an iPhone\'s keychain is locked', 'ios', { getItem: fail }],
  ['Android can\'t keep a new key either', 'android', { getItem: fail, setItem: fail }],
])('still starts, and leaves the key and the file alone, when %s', (_when, os, store) => {
  const { file, saved, deleted } = launch(os, store);
  expect(file).toMatchObject({ id: 'account-passing', encryptionType: 'AES-256' });
  expect({ saved, deleted }).toEqual({ saved: [], deleted: ['account-passing'] });
});
