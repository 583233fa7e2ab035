// Hermes has btoa, but React Native's types omit it.
declare function btoa(binary: string): string;

// Spreading a whole file into one call would overflow the stack.
const CHUNK_BYTE_COUNT = 8_192;

export function encodeBase64(buffer: ArrayBuffer): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < buffer.byteLength; offset += CHUNK_BYTE_COUNT) {
    const bytes = new Uint8Array(buffer.slice(offset, offset + CHUNK_BYTE_COUNT));
    chunks.push(String.fromCharCode(...bytes));
  }
  return btoa(chunks.join(''));
}
