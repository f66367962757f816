import { renderClip } from './clip';
import { FULL_SCALE } from './sound';
import { voiceOf } from './voices';
import { wavDataUri } from './wav';

const note = (midi, when) => ({ kind: 'note', midi, when, duration: 0.5 });

test('mixing never clips', () => {
  const click = { kind: 'click', sound: 'wood', accent: true, when: 0 };
  const { samples } = renderClip([click, click, ...[40, 40, 47, 52, 56, 59].map((midi) => note(midi, 0))], 1);
  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(FULL_SCALE);
  const single = voiceOf(click, 1);
  const loudest = single.indexOf(Math.max(...single));
  expect(renderClip([click, click, click], 1).samples[loudest]).toBeGreaterThan(single[loudest]);
});

test('overlapping sounds add up, and a tail wraps round a loop', () => {
  const [low, high] = [voiceOf(note(45, 0), 0.5), voiceOf(note(52, 0), 0.5)];
  expect(renderClip([note(52, 0.25), note(45, 0)], 0.5).samples[6100]).toBe(low[6100] + high[100]);
  expect(renderClip([note(45, 0.75)], 0.5, 1).samples.subarray(0, 6000)).toEqual(low.subarray(6000));
});

test('a clip is a mono 16-bit WAV file', () => {
  const [type, data] = wavDataUri(Int16Array.of(1, -2)).split(',');
  expect(type).toBe('data:audio/wav;base64');
  const fields = [
    '52494646 28000000 57415645',
    '666d7420 10000000 0100 0100 c05d0000 80bb0000 0200 1000',
    '64617461 04000000 0100 feff',
  ];
  expect(Buffer.from(data, 'base64').toString('hex')).toBe(fields.join('').replace(/ /g, ''));
});
