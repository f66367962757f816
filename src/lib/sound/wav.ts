/** A clip as a mono 16-bit WAV file in a data URI. */
import { renderClip, type Clip } from './clip';
import { SAMPLE_RATE, toSamples } from './sound';
import type { Slices } from './slices';

const HEADER_BYTES = 44;
/** A multiple of three, so that pieces of base64 join without padding. */
const PIECE_BYTES = 12_000;

/** Android stops a paused clip that fits its track's buffer, up to 750 ms, so a short one is filled out with silence. */
export const fileSeconds = ({ kind, seconds }: Clip) => (kind === 'once' ? Math.max(1, seconds) : seconds);

function wavFile(samples: Int16Array, seconds: number): Uint8Array {
  const file = new Uint8Array(HEADER_BYTES + 2 * toSamples(seconds));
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
  header.setUint32(40, file.length - HEADER_BYTES, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(samples);
  return file;
}

export function* wavDataUri(clip: Clip): Slices<string> {
  const file = wavFile(yield* renderClip(clip), fileSeconds(clip));
  const pieces = ['data:audio/wav;base64,'];
  for (let at = 0; at < file.length; at += PIECE_BYTES) {
    // Spreading the bytes would go through an iterator, which is several times slower.
    pieces.push(btoa(Reflect.apply(String.fromCharCode, null, file.subarray(at, at + PIECE_BYTES))));
    yield;
  }
  return pieces.join('');
}
