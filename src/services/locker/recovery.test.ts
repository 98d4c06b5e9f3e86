import { getRecoveryErrors, normalizeAnswer } from './recovery';

test.each([
  ['case', 'Blue Heron', 'bLUE hERON'],
  ['extra spaces', 'blue heron', '  blue \u00a0 heron\n'],
  ['Unicode form', 'caf\u00e9', 'cafe\u0301'],
  ['typographic quotes', "St John's", 'St John’s'],
  ['German case', 'Straße', 'STRASSE'],
  ['Turkish case', 'izmir', 'İzmir'],
])(
  'ignores a difference of %s in an answer',
  (_difference, answer, variant) => {
    expect(normalizeAnswer(variant)).toBe(normalizeAnswer(answer));
  },
);

test('keeps letters outside the Latin alphabet', () => {
  expect(normalizeAnswer('東京 القاهرة')).toBe('東京 القاهرة');
});

test('reports each blank field', () => {
  expect(getRecoveryErrors({ question: '', answer: '  ' })).toEqual({
    question: 'Enter a question.',
    answer: 'Enter an answer.',
  });
});

test.each([
  [100, undefined],
  [101, 'Use 100 characters or fewer.'],
])(
  'gives a question of %i characters the error %j',
  (length, expectedError) => {
    const errors = getRecoveryErrors({
      question: 'q'.repeat(length),
      answer: 'a',
    });

    expect(errors?.question).toBe(expectedError);
  },
);
