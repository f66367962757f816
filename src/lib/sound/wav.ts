import { fromByteArray } from 'base64-js';

import { SAMPLE_RATE } from './sound';

const HEADER_BYTES = 44;

/** The samples as a mono 16-bit WAV file in a data URI. */
export function wavDataUri(samples: Int16Array): string {
  const file = new Uint8Array(HEADER_BYTES + samples.byteLength);
  file.set(Array.from('RIFF    WAVEfmt                     data', (letter) => letter.charCodeAt(0)));
  const header = new DataView(file.buffer);
  header.setUint32(4, file.length - 8, true);
  header.setUint32(16, 16, true); // length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * 2, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a frame
  header.setUint16(34, 16, true); // bits a sample
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(samples);
  return `data:audio/wav;base64,${fromByteArray(file)}`;
}
