import { KEYS } from '@/data/keys';
import { opensOf, pitchClassOf, positionsOf, neckScale, tab } from '@test/music';

const TEXTBOOK = `
  A minor-pentatonic penta 1: 5 8/5 7/5 7/5 7/5 8/5 8
  A minor-pentatonic penta 2: 8 10/7 10/7 10/7 9/8 10/8 10
  A minor-pentatonic penta 3: 10 12/10 12/10 12/9 12/10 13/10 12
  A minor-pentatonic penta 4: 0 3/0 3/0 2/0 2/1 3/0 3
  A minor-pentatonic penta 5: 3 5/3 5/2 5/2 5/3 5/3 5
  A minor-blues penta 1: 5 8/5 6 7/5 7/5 7 8/5 8/5 8
  A minor-pentatonic caged 4: 5 8/5 7/5 7/5 7/5 8/5 8
  G major caged 1: 7 8 10/7 9 10/7 9 10/7 9/7 8 10/7 8 10
  G major caged 2: 10 12/9 10 12/9 10 12/9 11 12/10 12 13/10 12
  G major caged 3: 12 14 15/12 14 15/12 14/11 12 14/12 13 15/12 14 15
  G major caged 4: 2 3 5/2 3 5/2 4 5/2 4 5/3 5/2 3 5
  G major caged 5: 5 7 8/5 7/4 5 7/4 5 7/5 7 8/5 7 8
  G major 3nps 1: 3 5 7/3 5 7/4 5 7/4 5 7/5 7 8/5 7 8
  G major 3nps 2: 5 7 8/5 7 9/5 7 9/5 7 9/7 8 10/7 8 10
  G major 3nps 3: 7 8 10/7 9 10/7 9 10/7 9 11/8 10 12/8 10 12
  G major 3nps 4: 8 10 12/9 10 12/9 10 12/9 11 12/10 12 13/10 12 14
  G major 3nps 5: 10 12 14/10 12 14/10 12 14/11 12 14/12 13 15/12 14 15
  G major 3nps 6: 0 2 3/0 2 3/0 2 4/0 2 4/1 3 5/2 3 5
  G major 3nps 7: 2 3 5/2 3 5/2 4 5/2 4 5/3 5 7/3 5 7`;

test.each(TEXTBOOK.trim().split(/\n\s*/))('%s, and the same shape in every key', (line) => {
  const [title, frets] = line.split(': ');
  const [home, scaleId, system, index] = title.split(' ');
  const lowest = Math.min(...frets.split(/\D/).map(Number));
  for (const key of KEYS) {
    const slide = ((lowest + pitchClassOf(key) - pitchClassOf(home) + 12) % 12) - lowest;
    expect(tab(positionsOf(system, key, scaleId)[index - 1])).toBe(
      frets.replace(/\d+/g, (fret) => +fret + slide),
    );
  }
});

test('F minor 3NPS position 1 starts at fret 1', () => {
  expect(tab(positionsOf('3nps', 'F', 'natural-minor')[0])).toBe('1 3 4/1 3 4/1 3 5/1 3 5/2 4 6/3 4 6');
});

test('A harmonic minor 3NPS has three notes on every string', () => {
  for (const position of positionsOf('3nps', 'A', 'harmonic-minor'))
    expect(tab(position)).toMatch(/^(\d+ \d+ \d+\/?){6}$/);
});

test.each([
  ['guitar-drop-d', '7 10/5 7/5 7/5 7/5 8/5 8'],
  ['guitar-half-step-down', '6 9/6 8/6 8/6 8/6 9/6 9'],
  ['seven-string-standard', '10 13/10 12/10 12/10 12/9 12/10 13/10 12'],
])('A minor pentatonic box 1 in %s is %s', (tuningId, frets) => {
  expect(tab(positionsOf('penta', 'A', 'minor-pentatonic', tuningId)[0])).toBe(frets);
});

test("DADGAD's two A strings are an octave apart", () => {
  expect(opensOf('guitar-dadgad')).toEqual([38, 45, 50, 55, 57, 62]);
});

test.each([
  ['major', 'guitar-standard', 'caged 3nps'],
  ['major', 'seven-string-standard', '3nps'],
  ['minor-blues', 'baritone-standard', 'penta caged'],
  ['bebop-dominant', 'guitar-standard', 'caged'],
  ['bebop-dominant', 'bass-standard', 'box'],
])('%s on %s offers %s', (scaleId, tuningId, systems) => {
  const playable = neckScale('C', scaleId, tuningId).offers.filter(({ reason }) => !reason);
  expect(playable.map(({ system }) => system).join(' ')).toBe(systems);
});
