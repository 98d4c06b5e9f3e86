import './textDecoderPolyfill';

test('the global TextDecoder decodes UTF-16', () => {
  const bytes = Uint8Array.of(0x2f, 0x04);

  expect(new TextDecoder('utf-16le').decode(bytes)).toBe('Я');
});
