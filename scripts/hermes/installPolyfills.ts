// The Hermes in React Native has `at` and `TextEncoder`, which the command-line VM predates.
function getItemAt<Item>(this: ArrayLike<Item>, index: number): Item | undefined {
  return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype]) {
  Object.defineProperty(prototype, 'at', { value: getItemAt });
}

class Utf8Encoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextEncoder: Utf8Encoder });
