import { scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { harmonise } from '@/lib/theory/chords';
import { positionsOf, neckScale } from '@test/music';

import { arpeggio, dronePitch, positionRun } from './runs';

const setup = neckScale('G', 'major');
const frets = ({ spots }) => spots.map(({ string, fret }) => `${string}:${fret}`).join(' ');

test('an arpeggio is one octave from its root, or every chord tone in the chosen position', () => {
  const [tonic] = harmonise(setup).triads;
  expect(frets(arpeggio(setup, tonic))).toBe('6:3 5:2 5:5 4:5 5:5 5:2 6:3');
  expect(frets(arpeggio(setup, tonic, positionsOf('caged', 'G', 'major')[3]))).toMatch(
    /^6:3 5:2 5:5 4:5 3:4 2:3 1:3 2:3 .* 6:3$/,
  );
});

test('on a shape, an arpeggio starts from the lowest root', () => {
  const overB = [
    { string: 5, fret: 2, midi: 47 },
    { string: 4, fret: 0, midi: 50 },
    { string: 3, fret: 0, midi: 55 },
    { string: 2, fret: 0, midi: 59 },
  ];
  expect(frets(arpeggio(setup, harmonise(setup).triads[0], undefined, overB))).toBe(
    '3:0 2:0 3:0 4:0 5:2 4:0 3:0',
  );
});

const pitches = ({ spots }) => spots.map(({ midi }) => midi).join(' ');

test('from the root, a position goes up, down past the root, and back to it', () => {
  const box2 = positionsOf('penta', 'A', 'minor-pentatonic', 'bass-standard')[1];
  expect(pitches(positionRun(box2))).toBe('36 38 40 43 45 48 50 52 50 48 45 43 40 38 36');
  expect(pitches(positionRun(box2, { root: 9 }))).toBe('45 48 50 52 50 48 45 43 40 38 36 38 40 43 45');
});

test('in Nashville tuning a position is played by pitch', () => {
  const [box1] = neckScaleOf('A', scaleById('minor-pentatonic'), [52, 57, 62, 67, 59, 64]).offers[0]
    .positions;
  expect(pitches(positionRun(box1))).toMatch(/^57 60 62 64 64 67 67 69 69 72 72 74 72 72 69 /);
});

test.each([
  ['D', 'dorian', 'guitar-standard', 2, 38],
  ['A', 'minor-pentatonic', 'guitar-standard', 9, 33],
  ['E', 'minor-pentatonic', 'bass-standard', 4, 28],
])('the drone of %s %s in %s is a low root', (key, scaleId, tuningId, root, midi) => {
  const { positions } = neckScale(key, scaleId, tuningId).offers.find(({ reason }) => !reason);
  expect(dronePitch(root, positions)).toBe(midi);
});
