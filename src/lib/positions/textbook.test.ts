import { KEYS } from '@/data/keys';
import { scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { fingering, opensOf, pitchClassOf, positionsOf, REAL_TUNINGS, tab } from '@test/music';

import { placesOf } from './places';
import { positionsFor } from './systems';

/** The frets, then the fingers wherever no string is open. Of `13|24`, either will do. */
const TEXTBOOK = `
  A minor-pentatonic penta 1: 5 8/5 7/5 7/5 7/5 8/5 8: 14/13/13/13/14/14
  A minor-pentatonic penta 2: 8 10/7 10/7 10/7 9/8 10/8 10: 24/14/14/13/24/24
  A minor-pentatonic penta 3: 10 12/10 12/10 12/9 12/10 13/10 12: 13|24/13|24/13|24/14/14/13
  A minor-pentatonic penta 4: 0 3/0 3/0 2/0 2/1 3/0 3: 14/14/13/13/24/14
  A minor-pentatonic penta 5: 3 5/3 5/2 5/2 5/3 5/3 5: 24/24/14/14/24/24
  A minor-blues penta 1: 5 8/5 6 7/5 7/5 7 8/5 8/5 8: 14/123/13/134/14/14
  A minor-pentatonic caged 4: 5 8/5 7/5 7/5 7/5 8/5 8: 14/13/13/13/14/14
  G major caged 1: 7 8 10/7 9 10/7 9 10/7 9/7 8 10/7 8 10: 124/134/134/13/124/124
  G major caged 2: 10 12/9 10 12/9 10 12/9 11 12/10 12 13/10 12: 24/124/124/134/134/13
  G major caged 3: 12 14 15/12 14 15/12 14/11 12 14/12 13 15/12 14 15: 134/134/13|24/124/124/134
  G major caged 4: 2 3 5/2 3 5/2 4 5/2 4 5/3 5/2 3 5: 124/124/134/134/24/124
  G major caged 5: 5 7 8/5 7/4 5 7/4 5 7/5 7 8/5 7 8: 134/13|24/124/124/134/134
  G major 3nps 1: 3 5 7/3 5 7/4 5 7/4 5 7/5 7 8/5 7 8: 124/124/124/124/134/134
  G major 3nps 2: 5 7 8/5 7 9/5 7 9/5 7 9/7 8 10/7 8 10: 134/124/124/124/124/124
  G major 3nps 3: 7 8 10/7 9 10/7 9 10/7 9 11/8 10 12/8 10 12: 124/134/134/124/124/124
  G major 3nps 4: 8 10 12/9 10 12/9 10 12/9 11 12/10 12 13/10 12 14: 124/124/124/134/134/124
  G major 3nps 5: 10 12 14/10 12 14/10 12 14/11 12 14/12 13 15/12 14 15: 124/124/124/124/124/134
  G major 3nps 6: 0 2 3/0 2 3/0 2 4/0 2 4/1 3 5/2 3 5: 134/134/124/124/124/124
  G major 3nps 7: 2 3 5/2 3 5/2 4 5/2 4 5/3 5 7/3 5 7: 124/124/134/134/124/124`;

test.each(TEXTBOOK.trim().split(/\n\s*/))('%s, and the same in every key', (line) => {
  const [title, frets, fingers] = line.split(': ');
  const [home, scaleId, system, index] = title.split(' ');
  const lowest = Math.min(...frets.split(/\D/).map(Number));
  for (const key of KEYS) {
    const slide = ((lowest + pitchClassOf(key) - pitchClassOf(home) + 12) % 12) - lowest;
    const position = positionsOf(system, key, scaleId)[index - 1];
    expect(tab(position)).toBe(frets.replace(/\d+/g, (fret) => +fret + slide));
    for (const place of placesOf([position], 24).filter(({ fretMin }) => fretMin > 0)) {
      expect(fingering(place)).toMatch(new RegExp(`^(${fingers.replaceAll('/', ')/(')})$`));
    }
  }
});

test.each([
  ['F natural-minor 3nps 1 guitar-standard', '1 3 4/1 3 4/1 3 5/1 3 5/2 4 6/3 4 6'],
  ['C major open 1 guitar-standard', '0 1 3/0 2 3/0 2 3/0 2/0 1 3/0 1 3'],
  ['D major open 1 guitar-dadgad', '0 2 4 5/0 2 4/0 2 4/0/0 2 4/0 2 4'],
  ['D natural-minor open 1 guitar-drop-d', '0 2 3 5/0 1 3/0 2 3/0 2 3/1 3/0 1 3'],
  ['G major box 1 bass-standard', '2 3 5/2 3 5/2 4 5/2 4 5'],
  ['A minor-pentatonic penta 1 guitar-drop-d', '7 10/5 7/5 7/5 7/5 8/5 8'],
  ['A minor-pentatonic penta 1 guitar-half-step-down', '6 9/6 8/6 8/6 8/6 9/6 9'],
  ['A minor-pentatonic penta 1 bass-standard', '5 8/5 7/5 7/5 7'],
  ['A minor-pentatonic penta 1 seven-string-standard', '5 8/5 8/5 7/5 7/5 7/5 8/5 8'],
  ['A minor-pentatonic penta 1 eight-string-standard', '6 8/5 8/5 8/5 7/5 7/5 7/5 8/5 8'],
  ['A minor-blues penta 2 guitar-standard', '8 10 11/7 10/7 10/7 8 9/8 10/8 10 11'],
  ['A minor-blues penta 3 guitar-standard', '10 11 12/10 12/10 12 13/9 12/10 13/10 11 12'],
  ['G altered caged 1 guitar-standard', '9 11/8 10 11/8 9 11/8 10/8 9 11/7 9'],
  ['G altered caged 2 guitar-standard', '11 13/10 11 13 14/11 13/10 12 13/11 12 14/11 13'],
])('%s is %s', (title, frets) => {
  const [key, scaleId, system, index, tuningId] = title.split(' ');
  expect(tab(positionsOf(system, key, scaleId, tuningId)[index - 1])).toBe(frets);
});

test('open G has no C pattern, and so no letter', () => {
  expect(positionsOf('caged', 'G', 'major', 'guitar-open-g')[0].name).toBe('Position 1');
  expect(positionsOf('caged', 'G', 'major', 'guitar-drop-d')[0].name).toBe('CAGED 1 (C)');
});

test('the augmented scale in major thirds is two notes a string', () => {
  const { offers } = neckScaleOf('C', scaleById('augmented'), REAL_TUNINGS['major thirds']);
  expect(positionsFor(offers, null).map(tab)).toContain('4 7/4 7/4 7/4 7/4 7/4 7');
});

test("DADGAD's two A strings are an octave apart", () => {
  expect(opensOf('guitar-dadgad')).toEqual([38, 45, 50, 55, 57, 62]);
});
