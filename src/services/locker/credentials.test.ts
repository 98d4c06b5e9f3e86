import { createMemoryAdapters } from '@dev/adapters/memory';

import {
  buildPinFields,
  buildRecoveryFields,
  isCredentialCorrect,
} from './credentials';

const { cryptoProvider } = createMemoryAdapters();

test('salts the same PIN differently each time', async () => {
  const firstFields = await buildPinFields(cryptoProvider, '1234');
  const secondFields = await buildPinFields(cryptoProvider, '1234');

  expect(secondFields.pinHash).not.toBe(firstFields.pinHash);
});

test('salts the same answer differently each time', async () => {
  const recovery = { question: 'Word?', answer: 'heron' };
  const firstFields = await buildRecoveryFields(cryptoProvider, recovery);
  const secondFields = await buildRecoveryFields(cryptoProvider, recovery);

  expect(secondFields.recoveryAnswerHash).not.toBe(
    firstFields.recoveryAnswerHash,
  );
});

test.each(['0012', '12345', '123456'])('accepts the PIN %s', async pin => {
  const config = await buildPinFields(cryptoProvider, pin);

  expect(
    await isCredentialCorrect(cryptoProvider, config, {
      kind: 'pin',
      value: pin,
    }),
  ).toBe(true);
});

test.each(['', '123', '1234567', '12a4', '1234\n'])(
  'rejects the PIN %j',
  async pin => {
    await expect(buildPinFields(cryptoProvider, pin)).rejects.toThrow(
      'expected 4 to 6 digits',
    );
  },
);

test('rejects a blank recovery answer', async () => {
  await expect(
    buildRecoveryFields(cryptoProvider, { question: 'Word?', answer: ' ' }),
  ).rejects.toThrow('expected 1 to 100 characters');
});

test.each(['', '1234'])(
  'treats the answer %j as wrong when no question is set',
  async value => {
    const config = await buildPinFields(cryptoProvider, '1234');

    expect(
      await isCredentialCorrect(cryptoProvider, config, {
        kind: 'recoveryAnswer',
        value,
      }),
    ).toBe(false);
  },
);
