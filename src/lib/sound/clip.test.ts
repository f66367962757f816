import { samplesOf } from '@test/plans';

import { soundsBetween } from './clip';
import { FULL_SCALE } from './sound';
import { allAtOnce } from './slices';
import { voiceOf } from './voices';
import { wavDataUri } from './wav';

const note = (midi, when) => ({ kind: 'note', midi, when, duration: 0.5 });
const mix = (sounds, noteVolume = 1) => samplesOf({ sounds, seconds: 1, noteVolume });

test('mixing never clips', () => {
  const click = { kind: 'click', sound: 'wood', accent: true, when: 0 };
  const samples = mix([click, click, ...[40, 40, 47, 52, 56, 59].map((midi) => note(midi, 0))]);
  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(FULL_SCALE);
  const single = voiceOf(click, 1);
  const loudest = single.indexOf(Math.max(...single));
  expect(mix([click, click, click])[loudest]).toBeGreaterThan(single[loudest]);
});

test('overlapping sounds add up, and a tail wraps round a loop', () => {
  const [low, high] = [voiceOf(note(45, 0), 0.5), voiceOf(note(52, 0), 0.5)];
  expect(mix([note(52, 0.25), note(45, 0)], 0.5)[6100]).toBe(low[6100] + high[100]);
  const lap = mix(soundsBetween([note(45, 0.75)], 0, 1, 1), 0.5);
  expect([lap.subarray(18_000), lap.subarray(0, 6000)]).toEqual([low.subarray(0, 6000), low.subarray(6000)]);
});

test('a stretch of a loop has what is still ringing and what begins, on any lap', () => {
  const sounds = [note(40, 0), note(41, 1), note(42, 1.75)];
  expect(soundsBetween(sounds, 20.125, 21, 2)).toEqual([note(42, -0.375), note(40, -0.125)]);
});

test('a clip is a mono 16-bit WAV file', () => {
  const clip = { kind: 'once', seconds: 1, sounds: [note(45, 0.3)], noteVolume: 1 };
  const [type, data] = allAtOnce(wavDataUri(clip)).split(',');
  const file = Buffer.from(data, 'base64');
  const header = [
    '52494646 a4bb0000 57415645',
    '666d7420 10000000 0100 0100 c05d0000 80bb0000 0200 1000',
    '64617461 80bb0000',
  ];
  expect([type, file.toString('base64')]).toEqual(['data:audio/wav;base64', data]);
  expect(file.toString('hex', 0, 44)).toBe(header.join('').replace(/ /g, ''));
  expect(file.subarray(44).equals(Buffer.from(samplesOf(clip).buffer))).toBe(true);
});
