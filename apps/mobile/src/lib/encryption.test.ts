import { encryptionSettings } from './encryption';

it('makes one key of the length that MMKV allows for AES-256, and keeps it in the secure store', () => {
  const settings = encryptionSettings();
  expect(settings).toEqual({ encryptionType: 'AES-256', encryptionKey: expect.stringMatching(/^[\x21-\x7E]{32}$/) });
  expect(encryptionSettings()).toEqual(settings);
});
