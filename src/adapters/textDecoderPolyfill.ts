import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder is UTF-8 only, and mediabunny needs UTF-16 to read ID3 tags and their cover art.
Object.assign(globalThis, { TextDecoder });
