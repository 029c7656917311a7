import { Buffer } from 'buffer';

/** Encodes the UTF-8 bytes of `text`. */
export function encodeBase64(text: string): string {
  return Buffer.from(text, 'utf8').toString('base64');
}
