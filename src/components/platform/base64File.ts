import { fromByteArray } from 'base64-js';
import { SharedFile } from './sharedFile';

/** Both phones take a file in base 64. */
export function base64File(
  send: (content: string) => Promise<unknown>,
): SharedFile {
  const encoded: string[] = [];
  /** Bytes are encoded in threes, and the odd ones wait for the next part. */
  let odd = new Uint8Array();
  return {
    append(part) {
      const own =
        typeof part === 'string' ? new TextEncoder().encode(part) : part;
      const bytes = new Uint8Array(odd.length + own.length);
      bytes.set(odd);
      bytes.set(own, odd.length);
      const end = bytes.length - (bytes.length % 3);
      encoded.push(fromByteArray(bytes.subarray(0, end)));
      odd = bytes.slice(end);
    },
    async share() {
      await send(encoded.join('') + fromByteArray(odd));
      return 'done';
    },
  };
}
