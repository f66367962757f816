import { spawnSync } from 'node:child_process';

const atlas = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/atlas.ts', ...args], {
    encoding: 'utf8',
    maxBuffer: 2 ** 27,
  });

test('one key and scale is one JSON line', () => {
  const entry = JSON.parse(atlas('--key', ' d♯', '--scale', 'Major').stdout);
  expect(entry).toMatchObject({
    key: 'D#',
    scaleId: 'major',
    tonic: 'E♭',
    notes: 'E♭ F G A♭ B♭ C D'.split(' '),
  });
  expect(entry.positions[0]).toMatchObject({ system: 'caged', index: 1, fretMin: 3, fretMax: 6 });
  expect(entry.positions[0].cells[0]).toEqual({ string: 6, fret: 3, midi: 43, degree: 3, finger: 1 });
  expect(entry.chords[0]).toEqual({
    degree: 1,
    numeral: 'I',
    name: 'E♭ major',
    tones: ['E♭', 'G', 'B♭'],
    formula: '1–3–5',
  });
});

test('it gives upper places, what the scale is, inversions and, when asked, chord shapes', () => {
  const dorian = JSON.parse(atlas('--key', 'D', '--scale', 'dorian').stdout);
  expect(dorian).toMatchObject({ modeOf: { tonic: 'C', scaleId: 'major', degree: 2 }, over: 'Dm7' });
  expect(dorian.colorNotes).toEqual(['B']);
  expect(dorian.playedOver).toEqual([
    {
      symbol: 'Dm7',
      degree: 1,
      numeral: 'i7',
      name: 'Dm7',
      tones: ['D', 'F', 'A', 'C'],
      formula: '1–b3–5–b7',
    },
    {
      symbol: 'Dm6',
      degree: 1,
      numeral: 'i6',
      name: 'Dm6',
      tones: ['D', 'F', 'A', 'B'],
      formula: '1–b3–5–6',
    },
  ]);
  expect(dorian.chords[0].grips).toBeUndefined();

  const entry = JSON.parse(atlas('--key', 'C', '--scale', 'major-pentatonic', '--grips').stdout);
  expect(entry.upperPositions[0]).toMatchObject({
    system: 'penta',
    index: 1,
    name: 'Box 1',
    fretMin: 19,
    fretMax: 22,
  });
  expect(entry.chords[0].inversionOf).toBe('Am/C');
  expect(entry.playedOver[0].grips[0].frets).toEqual([8, 10, 10, 9, 8, 8]);
  const { positions, chords } = JSON.parse(atlas('--key', 'C', '--scale', 'major', '--grips').stdout);
  expect(chords[0].grips).toHaveLength(positions.length);
  expect(chords[0].grips[0]).toEqual({
    system: 'caged',
    index: 1,
    frets: [null, 3, 2, 0, 1, 0],
    fingers: [null, 3, 2, 0, 1, 0],
  });
});

test('without a key or a scale it covers them all', () => {
  expect(atlas('--tuning', '28, 33, 38, 43').stdout.trim().split('\n')).toHaveLength(17 * 69);
});

test.each([
  ['--key', 'H', 'Unknown key "H"'],
  ['--scale', 'aeolian', 'Try natural-minor'],
  ['--tuning', '40,45,50,55,59,99', '"99" in the tuning is not a MIDI number from 16 to 88'],
  ['--tuning', '40,45,50', 'this one has 3'],
])('%s %s is refused with the cause', (option, value, message) => {
  expect(atlas(option, value)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
