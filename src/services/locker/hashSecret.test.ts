import { createMemoryAdapters } from '@dev/adapters/memory';
import { pbkdf2Sync } from 'node:crypto';

import { hashSecret } from './hashSecret';

const { cryptoProvider } = createMemoryAdapters();

// RFC 7914, section 11. A 32-byte key is the first half of the 64 bytes published there.
test.each([
  [
    'passwd',
    'salt',
    1,
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  ],
  [
    'Password',
    'NaCl',
    80_000,
    '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56',
  ],
])(
  'matches the published PBKDF2-SHA256 vector for "%s"',
  async (password, salt, iterationCount, expectedHash) => {
    const hexSalt = Buffer.from(salt).toString('hex');

    expect(
      await hashSecret(cryptoProvider, password, hexSalt, iterationCount),
    ).toBe(expectedHash);
  },
);

test('uses 100,000 iterations by default', async () => {
  const expectedKey = pbkdf2Sync(
    '1234',
    Buffer.from('00ff', 'hex'),
    100_000,
    32,
    'sha256',
  );

  expect(await hashSecret(cryptoProvider, '1234', '00ff')).toBe(
    expectedKey.toString('hex'),
  );
});
