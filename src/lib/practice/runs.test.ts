import { harmonise } from '@/lib/theory/chords';
import { positionsOf, neckScale } from '@test/music';

import { arpeggio } from './runs';

const setup = neckScale('G', 'major');
const frets = ({ spots }) => spots.map(({ string, fret }) => `${string}:${fret}`).join(' ');

test('an arpeggio is one octave from its root, or every chord tone in the chosen position', () => {
  const [tonic] = harmonise(setup).triads;
  expect(frets(arpeggio(setup, tonic))).toBe('6:3 5:2 5:5 4:5 5:5 5:2 6:3');
  expect(frets(arpeggio(setup, tonic, positionsOf('caged', 'G', 'major')[3]))).toMatch(
    /^6:3 5:2 5:5 4:5 3:4 2:3 1:3 2:3 .* 6:3$/,
  );
});
