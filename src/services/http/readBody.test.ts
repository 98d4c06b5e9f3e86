import { readBody } from './readBody';

function buildResponse(chunks, headers) {
  return {
    getHeader: name => headers[name],
    readChunk: async () => chunks.shift(),
  };
}

test('stops reading at maxBytes', async () => {
  const response = {
    getHeader: () => undefined,
    readChunk: async () => Uint8Array.of(1, 2),
  };

  expect(await readBody(response, 3)).toEqual(Uint8Array.of(1, 2, 1));
});

test('rejects a body that ends before its Content-Length', async () => {
  const response = buildResponse([Uint8Array.of(1)], { 'content-length': '5' });

  await expect(readBody(response, 10)).rejects.toThrow(
    'expected 5 bytes, received 1',
  );
});
