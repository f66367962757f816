import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

test('a chord lights and plays its tones within the chosen position', async () => {
  const app = await launch({ settings: { keyName: 'G', positionSystem: 'caged', positionIndex: 4 } });
  await app.press('Chords', 'V7, D7, D F♯ A C · 1–3–5–b7');
  expect([...app.dots('bright'), ...app.dots('soft')].sort().join(' ')).toBe('A A A C C D D F♯ F♯ F♯');
  await app.wait(6);
  expect(app.notesHeard().join(' ')).toBe('50 54 57 60 62 66 69 66 62 60 57 54 50 48 45 42 45 48 50');
});

test('a scale without seven notes has triads only', async () => {
  const app = await launch({ settings: { scaleId: 'whole-tone' } });
  await app.press('Chords');
  expect([app.getAllByText(/augmented$/).length, app.queryByText('Sevenths')]).toEqual([6, null]);
});

const shape = (app) =>
  app
    .markers()
    .filter((marker) => marker.endsWith('*'))
    .sort()
    .reverse()
    .join(', ');

test('without a position a chord shows its open shape, with fingers and unplayed strings, and can be strummed', async () => {
  const app = await launch();
  await app.press('Chords', /^I, C major/);
  expect(shape(app)).toBe('5:3 [C]*, 4:2 E*, 3:0 G*, 2:1 [C]*, 1:0 E*');
  expect(
    app
      .markers('badge')
      .map((badge) => badge.replace(/:\d+/, ''))
      .sort(),
  ).toEqual(['2 1', '4 2', '5 3']);
  expect(app.getByLabelText(/is not played$/).props['aria-label']).toBe('String 6 is not played');
  await app.press('Strum');
  await app.wait(0.5);
  expect(app.notesHeard()).toEqual([48, 52, 55, 60, 64]);
});

test('the arrows move a shape along the neck, a second tap replays it, and it can be cleared', async () => {
  const app = await launch();
  await app.press('Chords', /^I, C major/, 'Next shape');
  expect(app.getByText('x35553')).toBeTruthy();
  const [top, bottom] = [1, 5].map((string) => app.boxOf({ string, fret: 3 }));
  expect(app.getByTestId('barre', { includeHiddenElements: true }).props.d).toBe(
    `M${top.left + top.width / 2} ${bottom.top + top.height / 2}V${top.height / 2}`,
  );
  await app.press('Next shape', 'Next shape', 'Next shape');
  expect(app.getByText('x x 10 12 13 12')).toBeTruthy();
  await app.press('Previous shape', /^I, C major/);
  await app.wait(0.2);
  expect([app.getByText('8 10 10 9 8 8') && app.notesHeard()]).toEqual([[48]]);
  await app.press('Clear the chord');
  await app.wait(2);
  expect([shape(app), app.notesHeard(), app.queryByLabelText('Strum')]).toEqual(['', [48], null]);
});

test.each([
  ['note', '[G] B D F'],
  ['interval', '[R] M3 P5 m7'],
  ['degree', '[1] 3 5 b7'],
  ['solfege', '[Sol] Ti Re Fa'],
  ['sargam', '[Pa] Ni Re Ma'],
  ['finger', '[3] 2 0 1'],
  ['hidden', '[]   '],
])('with %s labels, G7 in C reads %s', async (labelMode, labels) => {
  const app = await launch({ settings: { labelMode } });
  await app.press('Chords', /^V7, /);
  const labelAt = (place) =>
    app
      .markers()
      .find((marker) => marker.startsWith(`${place} `))
      .slice(4, -1);
  expect(['6:3', '5:2', '4:0', '1:1'].map(labelAt).join(' ')).toBe(labels);
});

test('a pentatonic stack says which triad it inverts', async () => {
  const app = await launch({ settings: { scaleId: 'major-pentatonic' } });
  await app.press('Chords');
  expect(app.getByText('C E A · 1–3–6 · Am/C')).toBeTruthy();
});

test('where the tuning allows no shape the screen says so, and the arpeggio still plays', async () => {
  const strings = Array(6).fill({ letter: 'E', accidental: 0, octave: 3 });
  const app = await launch({
    tunings: [{ id: 'unison', name: 'Unison', instrumentId: 'guitar', strings }],
    settings: { instrumentId: 'guitar', tuningId: 'unison' },
  });
  await app.press('Chords', /^I, C major/);
  await app.wait(1);
  expect(app.getByText('No shape in this tuning')).toBeTruthy();
  expect(
    app
      .notesHeard()
      .slice(0, 3)
      .map((midi) => midi % 12),
  ).toEqual([0, 4, 7]);
});

test('moving a shape leaves the fretboard’s position as it was', async () => {
  const settings = { positionSystem: 'caged', positionIndex: 2 };
  const app = await launch({ settings });
  await app.press('Chords', /^I, C major/, 'Next shape', /^CAGED 5 \(D\), frets 9/, 'Back');
  expect([app.getByLabelText('Position: CAGED 2 (A)') && app.storage.json('settings')]).toEqual([settings]);
});

test('the chords that a scale is played over come first, unless they are among its stacks, and work like them', async () => {
  const app = await launch({
    settings: { keyName: 'A', scaleId: 'minor-blues', positionSystem: 'penta', positionIndex: 1 },
  });
  await app.press('Chords');
  const rows = app.getAllByRole('radio').map(({ props }) => props.accessibilityLabel.split(', ')[1]);
  expect(rows.slice(0, 12).join(', ')).toBe(
    'A minor, Am7, A7, D7, E7, C major, D minor, E minor, F major, G major, A sus4, C minor',
  );
  await app.press('I7, A7, A C♯ E G · 1–3–5–b7');
  await app.wait(3);
  expect([app.getByText('575655') && app.markers('hollow')]).toEqual([['3:6 C♯*']]);
  expect(app.notesHeard().slice(0, 5)).toEqual([45, 49, 52, 55, 57]);
});

test.each([
  ['major', 'Triads, Sevenths', 14],
  ['natural-minor', 'Played over, Triads, Sevenths', 15],
])('%s has %s, in %i rows', async (scaleId, groups, rows) => {
  const app = await launch({ settings: { scaleId } });
  await app.press('Chords');
  const headings = app.getAllByText(/^(Played over|Triads|Sevenths)$/).map(({ props }) => props.children);
  expect([headings.join(', '), app.getAllByRole('radio').length]).toEqual([groups, rows]);
});

test('on a bass a chord is its arpeggio, with nothing to strum', async () => {
  const app = await launch({ settings: { instrumentId: 'bass', tuningId: 'bass-standard' } });
  await app.press('Chords', /^vi, A minor/);
  await app.wait(2);
  expect(app.getByText('A C E')).toBeTruthy();
  expect([shape(app), app.queryByLabelText('Strum'), app.queryByText(/^No shape/)]).toEqual(['', null, null]);
  expect(app.notesHeard().slice(0, 4)).toEqual([33, 36, 40, 45]);
});

test('when a tuning that could not be read comes back, the hand keeps its frets and plays that tuning’s pitches', async () => {
  const strings = ['D2', 'G2', 'C3', 'F3', 'A3', 'D4'].map(([letter, octave]) => ({
    letter,
    accidental: 0,
    octave: +octave,
  }));
  const storage = createMemoryStorage({
    tunings: [{ id: 'low', name: 'Low', instrumentId: 'guitar', strings }],
    settings: { tuningId: 'low', positionSystem: 'caged', positionIndex: 2 },
  });
  const recover = storage.keepFailing('read tunings');
  const app = await launch({}, storage);
  await app.press('Chords', /^I, C major/);
  expect(app.getByText('x35553')).toBeTruthy();
  recover();
  await app.moveTo('active');
  expect(app.getByText('x54232')).toBeTruthy();
  await app.press(/^I, C major/);
  await app.wait(1);
  expect(app.notesHeard().slice(-4, -1)).toEqual([48, 52, 55]);
});
