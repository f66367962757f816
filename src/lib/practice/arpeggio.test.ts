import * as fc from 'fast-check';

import { scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { playedOver } from '@/lib/theory/playedOver';
import { anyNeckScale, neckScale, opensOf, positionsOf, REAL_TUNINGS } from '@test/music';

import { arpeggioIn, closeVoicing } from './arpeggio';

const STANDARD = opensOf('guitar-standard');
const frets = (spots) => spots.map(({ string, fret }) => `${string}:${fret}`).join(' ');
const chordOver = (spelled, symbol) => playedOver(spelled).find((chord) => chord.symbol === symbol);

test.each([
  ['Am', '6:5 6:8 5:7 4:7 3:5 2:5 1:5 1:8'],
  ['A7', '6:5 5:4 5:7 4:5 4:7 3:6 2:5 2:8 1:5'],
  ['D7', '6:5 6:8 5:5 4:4 4:7 3:5 3:7 2:7 1:5 1:8'],
  ['E7', '6:7 5:5 5:7 4:6 3:4 3:7 2:5 1:4 1:7'],
])('in box 1 of A minor pentatonic, %s is %s', (symbol, expected) => {
  const chord = chordOver(neckScale('A', 'minor-pentatonic'), symbol);
  expect(frets(arpeggioIn(chord, STANDARD, positionsOf('penta', 'A', 'minor-pentatonic')[0]))).toBe(expected);
});

test('Nashville tuning has the standard frets, by pitch and with none twice', () => {
  const setup = neckScaleOf('A', scaleById('minor-pentatonic'), REAL_TUNINGS.Nashville);
  const spots = arpeggioIn(chordOver(setup, 'A7'), setup.opens, setup.offers[0].positions[0]);
  expect(frets(spots)).toBe('6:5 5:4 5:7 4:5 4:7 3:6');
});

test('in any tuning, an arpeggio rises through the chord’s tones, on frets that the neck has', () => {
  fc.assert(
    fc.property(anyNeckScale, (setup) => {
      for (const position of setup.offers.flatMap(({ positions }) => positions)) {
        for (const chord of playedOver(setup)) {
          const spots = arpeggioIn(chord, setup.opens, position);
          const isRight = ({ string, fret, midi }, i) =>
            fret >= 0 &&
            fret <= 24 &&
            midi === setup.opens.at(-string) + fret &&
            chord.pitchClasses.includes(midi % 12) &&
            (i === 0 || midi > spots[i - 1].midi);
          expect([spots.length > 0, spots.every(isRight)]).toEqual([true, true]);
        }
      }
    }),
    { seed: 18, numRuns: 150 },
  );
});

test('with no position, a ninth is played above the octave', () => {
  const spots = closeVoicing(chordOver(neckScale('G', 'tritone'), 'G7♭9'), STANDARD);
  expect(spots.map(({ midi }) => midi - 43).sort((a, b) => a - b)).toEqual([0, 4, 7, 10, 12, 13]);
});
