import { searchScales } from './scaleSearch';

const found = (query) => searchScales(query).map(({ id }) => id);

test.each([
  ['aeolian', 'natural-minor'],
  ['  BYZANTINE ', 'double-harmonic-major'],
  ['dorian b2', 'dorian-flat-2'],
  ['Dorian♭2', 'dorian-flat-2'],
  ['dorian flat 2', 'dorian-flat-2'],
  ['lydian ♯9', 'lydian-sharp-2'],
  ['locrian natural 6', 'locrian-natural-6'],
  ['wholetone', 'whole-tone'],
  ['pentatonic minor', 'minor-pentatonic'],
  ['1 b3 4 b5 5', 'minor-blues'],
])('"%s" finds %s', (query, id) => expect(found(query)).toContain(id));

test('nothing typed lists all, and nonsense lists none', () => {
  expect(found('  ')).toHaveLength(69);
  expect(found('zzz')).toEqual([]);
  expect(found('.*(')).toEqual([]);
});
