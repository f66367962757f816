import { launch } from '@test/app';
import { gapsOf } from '@test/hearing';
import { positionsOf } from '@test/music';

import { SCALES } from '@/data/scales';
import { climb } from '@/lib/positions/places';
import { frequencyOf } from '@/lib/theory/notes';
import { scaleTitle } from '@/lib/theory/spelling';

const sorted = (labels) => [...new Set(labels)].sort().join(' ');

test('1. Fresh install', async () => {
  const app = await launch();
  expect(sorted(app.dots())).toBe('A B C D E F G');
  expect(app.getByLabelText('Key: C')).toBeTruthy();
  expect(app.getByLabelText('Scale: Major')).toBeTruthy();
  const atNut = app.within(app.getByTestId('open-strings')).getAllByText(/./);
  expect(atNut.map(({ props }) => props.children)).toEqual(['E4', 'B3', 'G3', 'D3', 'A2', 'E2']);
  expect(app.getAllByLabelText(/^String \d, fret/)).toHaveLength(6 * 25);
  await app.press('Presets');
  expect(app.getByText('No presets yet — save your current setup')).toBeTruthy();
});

test('2. Key spelling', async () => {
  const app = await launch({ settings: { labelMode: 'degree' } });
  await app.press(/^Key: /, 'F', /^Labels: /, 'Notes');
  expect(sorted(app.dots())).toBe('A B♭ C D E F G');
  expect(app.queryByLabelText(/A♯/)).toBeNull();
  expect(app.queryByText(/A♯/)).toBeNull();
});

test('3. Tap a note', async () => {
  const app = await launch();
  await app.press('String 6, fret 5, A2');
  expect(app.engine.taps.map(({ midi }) => frequencyOf(midi))).toEqual([110]);
});

test('4. 3NPS availability', async () => {
  const app = await launch({ settings: { keyName: 'A', scaleId: 'minor-pentatonic' } });
  await app.press(/^Position: /);
  expect(app.getByLabelText('3NPS').props.accessibilityState.disabled).toBe(true);
  expect(app.getByText('Needs a 7-note scale')).toBeTruthy();
  expect(app.getAllByLabelText(/^Box [1-5]$/)).toHaveLength(5);
  await app.press('Box 5');
  expect(app.getByLabelText('Position: Box 5')).toBeTruthy();
});

test('5. Play all positions', async () => {
  const app = await launch();
  await app.press(/^Key: /, 'G', /^Position: /, '3NPS', 'Play all');
  const positions = climb(positionsOf('3nps', 'G', 'major'), 24);
  const played = positions.map(({ cells }) => [...cells, ...cells.slice(0, -1).reverse()]);
  await app.wait(0.2);
  for (const [i, cells] of played.entries()) {
    const { name, fretMin, fretMax } = positions[i];
    const bracket = () => app.getByLabelText(`${name}, frets ${fretMin} to ${fretMax}`);
    expect(bracket().props.accessibilityState.selected).toBe(true);
    for (const cell of cells) {
      expect([app.notesHeard().at(-1), app.isLit(cell)]).toEqual([cell.midi, true]);
      if (cell !== played[6][17]) await app.wait(0.3);
      else break;
    }
    if (i < 6) await app.wait(0.9);
  }
  await app.press('Stop');
  await app.wait(10);
  expect(app.notesHeard()).toEqual(
    played
      .flat()
      .slice(0, -17)
      .map(({ midi }) => midi),
  );
  expect(app.animatedStyle('highlight').opacity).toBe(0);
});

test('6. Left-handed mode', async () => {
  const app = await launch();
  const leftOf = (fret) => app.boxOf({ string: 6, fret }).left;
  expect(leftOf(0)).toBeLessThan(leftOf(24));
  await app.press('Settings');
  await app.flip('Left-handed mode');
  await app.press('Back', 'String 6, fret 5, A2', 'String 1, fret 12, E5');
  expect(leftOf(0)).toBeGreaterThan(leftOf(24));
  expect(app.animatedStyle('neck').flexDirection).toBe('row-reverse');
  expect(app.engine.taps.map(({ midi }) => midi)).toEqual([45, 76]);

  await app.wait(0.1);
  expect(app.animatedStyle('neck').transform[0].scaleX).toBeLessThan(1);
  await app.wait(0.5);
  expect(app.animatedStyle('neck').transform[0].scaleX).toBe(1);
});

test('7. Harmonized chords', async () => {
  const app = await launch({ settings: { scaleId: 'harmonic-minor' } });
  await app.press('Chords');
  const third = app.within(app.getByLabelText(/^III\+, /));
  expect(third.getByText('E♭ augmented')).toBeTruthy();
  expect(third.getByText('E♭ G B · 1–3–#5')).toBeTruthy();
});

test('8. Metronome', async () => {
  const app = await launch();
  await app.press('Metronome', 'Wood', 'Start');
  await app.wait(10);
  const clicks = app.engine.heard();
  expect(clicks.map(({ sound, accent }) => [sound, accent])).toEqual(
    Array.from({ length: 20 }, (_, i) => ['wood', i % 4 === 0]),
  );
  for (const gap of gapsOf(clicks.map(({ when }) => when))) expect(gap).toBeCloseTo(0.5, 9);
});

test('9. Custom tuning', async () => {
  const app = await launch();
  await app.press('Instrument', 'New tuning');
  await app.enter('Name', 'Open D');
  for (const [string, pitch] of [
    [6, 'd2'],
    [3, ' F# 3'],
    [2, 'A3'],
    [1, 'D4'],
  ])
    await app.enter(`String ${string}`, pitch);
  await app.press('Save');
  expect(app.getByLabelText('Open D, D2 A2 D3 F♯3 A3 D4').props.accessibilityState.checked).toBe(true);
  await app.press('Back', 'Presets', 'Save current setup');
  await app.enter('Name', 'Slide');
  await app.press('Save');
  expect(app.getByText('C major · Guitar · Open D · Notes')).toBeTruthy();

  await app.press('Back', 'Instrument', 'Delete Open D');
  expect(app.getByText('The preset “Slide” will go back to Standard (EADGBE).')).toBeTruthy();
  expect(app.storage.json('tunings')).toHaveLength(1);
  await app.press('Delete', 'Back', 'Presets');
  expect(app.getByText('C major · Guitar · Standard (EADGBE) · Notes')).toBeTruthy();
  expect(app.storage.json('presets')).toMatchObject([{ name: 'Slide', tuningId: 'guitar-standard' }]);
  expect(app.storage.json('tunings')).toEqual([]);
});

test('10. Random generator', async () => {
  const app = await launch();
  await app.press('Dice');
  const shown = () =>
    app
      .within(app.getByTestId('roll'))
      .getAllByText(/./)
      .map(({ props }) => props.children);
  for (let roll = 0; roll < 20; roll++) {
    const before = shown();
    await app.press('Reroll');
    const [title, drill] = shown();
    expect([title, drill]).not.toEqual(before);
    const { intervals, pentatonicBoxes } = SCALES.find(
      (scale) => scaleTitle(title.split(' ')[0], scale) === title,
    );
    const needs = {
      '3NPS run': intervals.length === 7,
      'Pentatonic run': pentatonicBoxes,
      Thirds: intervals.length < 12,
      Triads: intervals.length < 12,
    };
    expect(needs[drill] ?? true).toBe(true);
  }
  const [title, drill] = shown();
  await app.press('Use');
  expect(app.getByText(title)).toBeTruthy();
  expect(app.getByLabelText(`Drill: ${drill}`)).toBeTruthy();
});

test('11. Offline', async () => {
  const network = jest.fn(() => {
    throw new Error('Flight mode');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket'])
    Object.defineProperty(globalThis, name, { value: network, configurable: true });
  const app = await launch();
  await app.press(
    'Play position',
    /^Scale: /,
    /^Dorian, /,
    'Chords',
    /^IV, /,
    'Back',
    'Drills',
    'Start',
    'Back',
  );
  await app.press(
    'Metronome',
    'Start',
    'Back',
    'Instrument',
    'Bass',
    'New tuning',
    'Hear string 4',
    'Back',
    'Back',
  );
  await app.press(
    'Presets',
    'Save current setup',
    'Save',
    'Back',
    'Settings',
    'Fixed do',
    'Back',
    'Dice',
    'Use',
  );
  expect(app.storage.json('presets')).toMatchObject([{ name: 'C Dorian', instrumentId: 'bass' }]);
  expect(app.queryByText(/went wrong|Couldn’t/)).toBeNull();
  expect(network).not.toHaveBeenCalled();
});

test('12. Keep awake', async () => {
  const app = await launch();
  await app.press('Drills', 'Start');
  await app.wait(120);
  expect(app.isAwake()).toBe(true);
  for (const [control, awake] of [
    ['Stop', false],
    ['Start', true],
    ['Pause', false],
    ['Resume', true],
    ['Back', false],
  ]) {
    await app.press(control);
    expect([control, app.isAwake()]).toEqual([control, awake]);
  }
});
