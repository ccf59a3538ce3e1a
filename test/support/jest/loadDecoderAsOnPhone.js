// @exodus/bytes takes a global Buffer as proof that TextDecoder is Node's, but under jest-expo it is
// Expo's UTF-8-only polyfill. A phone has no Buffer, so the library is loaded without one here too.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
