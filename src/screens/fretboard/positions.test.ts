/** Choosing, walking and fingering positions on the fretboard. */
import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

const inPosition = (keyName, scaleId, positionSystem, positionIndex, more = {}) => ({
  settings: {
    keyName,
    scaleId,
    positionSystem,
    positionIndex,
    positionUpper: false,
    showChord: false,
    ...more,
  },
});
const chosen = (app) => app.getByRole('button', { selected: true }).props['aria-label'];
const shown = (app, which) => app.markers(which).sort().join(', ');

test('E minor pentatonic box 1 can be chosen and played at fret 12, and is remembered there', async () => {
  let app = await launch(inPosition('E', 'minor-pentatonic', null, 0));
  await app.press('Box 1, frets 12 to 15');
  app = await app.restart();
  expect(app.getByLabelText('Position: Box 1 +12')).toBeTruthy();
  await app.press('Play position');
  await app.wait(1);
  expect(app.notesHeard().slice(0, 3)).toEqual([52, 55, 57]);
});

test('the picker reaches both octaves, and an upper place that does not fit falls back to the lowest', async () => {
  const app = await launch(inPosition('E', 'minor-pentatonic', 'penta', 1));
  await app.press(/^Position: /, '12 frets higher');
  expect(app.getByLabelText('Position picker')).toBeTruthy();
  await app.press('Box 2');
  expect(chosen(app)).toBe('Box 2, frets 14 to 17');
  await app.press('Settings');
  await app.enter('Fret count', '15');
  await app.press('Back');
  expect(chosen(app)).toBe('Box 2, frets 2 to 5');
});

test('the arrows walk every place up the neck and back, and stop at the ends', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', null, 0));
  const walked = [];
  while (!app.getByLabelText('Next position').props.accessibilityState.disabled) {
    await app.press('Next position');
    walked.push(chosen(app).replace(/Box (\d), frets (\d+).*/, '$1@$2'));
  }
  expect(walked.join(' ')).toBe('4@0 5@2 1@5 2@7 3@9 4@12 5@14 1@17 2@19');
  await app.press('Previous position');
  expect(chosen(app)).toBe('Box 1, frets 17 to 20');
});

test('left-handed, the arrow on the left goes up the neck', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 1, { leftHanded: true }));
  const arrows = app.getAllByLabelText(/^(Next|Previous) position$/);
  expect(arrows.map(({ props }) => props.accessibilityLabel)).toEqual(['Next position', 'Previous position']);
});

test('the open position leads on to the usual ones, and All leaves it', async () => {
  const app = await launch(inPosition('D', 'major', null, 0, { tuningId: 'guitar-dadgad' }));
  await app.press(/^Position: /, 'Open position');
  expect(app.markers().filter((marker) => marker.startsWith('3:'))).toEqual(['3:0 G']);
  await app.press('Next position');
  expect(chosen(app)).toMatch(/^Position \d, frets/);
  await app.press(/^Position: /, 'Open position', /^Position: /, 'All');
  expect(app.queryByLabelText(/^Open position, frets/)).toBeNull();
});

test('a change of key or scale keeps the hand where it is', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 1));
  await app.press(/^Key: /, 'D');
  expect(chosen(app)).toBe('Box 4, frets 5 to 8');
  await app.press(/^Scale: /);
  await app.enter('Search scales', 'C major');
  await app.press(/^(C major|Major), /i);
  expect(chosen(app)).toBe('CAGED 3 (G), frets 4 to 8');
});

test.each([[['All']], [['CAGED 2 (A)', /^Position: /, 'All']], [['CAGED']]])(
  'after %p in C major, a pentatonic scale still comes up in boxes',
  async (presses) => {
    const app = await launch();
    await app.press(/^Position: /, ...presses, /^Scale: /);
    await app.enter('Search scales', 'minor pentatonic');
    await app.press(/^Minor pentatonic, /);
    expect(app.getAllByLabelText(/^Box 1, frets/)).toHaveLength(2);
  },
);

test('3NPS, once chosen, stays through a change of key', async () => {
  const app = await launch(inPosition('G', 'major', '3nps', 1));
  await app.press(/^Key: /, 'C');
  expect(chosen(app)).toBe('3NPS 5, frets 3 to 8');
});

test('Fingers asks for a position, then shows its fingers and nothing on the other notes', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', null, 0));
  await app.press(/^Labels: /, 'Fingers', 'Close');
  expect(app.getByText('Choose a position to see fingers')).toBeTruthy();
  expect([...new Set(app.dots())].sort().join(' ')).toBe('A C D E G');
  await app.press(/^Labels: /, 'Fingers', 'Box 1');
  expect(shown(app)).toBe(
    '1:5 [1], 1:8 4, 2:5 1, 2:8 4, 3:5 1, 3:7 3, 4:5 1, 4:7 [3], 5:5 1, 5:7 3, 6:5 [1], 6:8 4',
  );
  expect(app.dots()).toHaveLength(12);
});

test('a slide is marked', async () => {
  const app = await launch(inPosition('C', 'chromatic', 'caged', 3, { labelMode: 'finger' }));
  expect(app.dots().filter((label) => /^\/[1-4]$/.test(label)).length).toBeGreaterThanOrEqual(3);
});

test('Hidden leaves the dots bare, roots still square, and a tap reveals a name', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 1, { labelMode: 'hidden' }));
  expect(app.dots()).toEqual([]);
  expect(app.markers()).toEqual(expect.arrayContaining(['6:5 []', '6:8']));
  await app.press(/^String 6, fret 8,/);
  expect(app.getByText('C3')).toBeTruthy();
});

test('during Play all the tile names what is playing, before its first note', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 4));
  await app.press('Play all');
  expect(app.getByLabelText('Position: Box 1')).toBeTruthy();
  while (!app.queryByLabelText('Position: Box 2')) await app.wait(0.2);
  expect(app.notesHeard()).toHaveLength(23);
  await app.press('Stop');
  expect(app.getByLabelText('Position: Box 4')).toBeTruthy();
});

test('an open picker hides the frets from a screen reader, and leaves Stop within reach', async () => {
  const app = await launch();
  await app.press('Play position', /^Play options: /);
  expect(app.queryByLabelText(/^String 6, fret 5,/)).toBeNull();
  await app.press('Stop');
  expect(app.queryByLabelText('Stop')).toBeNull();
});

test('the practice switches are off at first, and remembered', async () => {
  const names = [
    'Repeat until stopped',
    'Click, with a count-in',
    'Start and end on the root',
    'Low root under each bar',
  ];
  const app = await launch();
  await app.press(/^Play options: /);
  expect(names.map(app.isOn)).toEqual([false, false, false, false]);
  for (const name of names) await app.flip(name);
  expect(app.storage.json('settings')).toEqual({
    playRepeat: true,
    playClick: true,
    playFromRoot: true,
    playDrone: true,
  });
  await app.press('Close');
  expect(app.getByLabelText('Play options: 100 BPM, repeat, click')).toBeTruthy();
});

test('during Play all, an arrow that leads to the chosen position stops the notes there', async () => {
  const app = await launch(inPosition('C', 'major', 'caged', 2));
  await app.press('Play all', 'Next position');
  expect([chosen(app), app.queryByLabelText('Stop')]).toEqual(['CAGED 2 (A), frets 2 to 6', null]);
});

test('after a failed read, a change of key leaves the stored position alone', async () => {
  const storage = createMemoryStorage(inPosition('G', 'major', '3nps', 2));
  storage.failOnce('read settings');
  const app = await launch({}, storage);
  await app.press(/^Key: /, 'A');
  expect(storage.json('settings')).toMatchObject({ keyName: 'A', positionSystem: '3nps', positionIndex: 2 });
});

test('during Play all, the picker and Play position go by the position that is shown', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 4));
  await app.press('Play all', /^Position: /);
  expect(app.getByLabelText('Box 1').props.accessibilityState.checked).toBe(true);
  await app.press('Close', 'Play position');
  await app.wait(0.2);
  expect(app.notesHeard()).toEqual([45]);
});

test('back on the whole neck, the same frets are still in view', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 2, { positionUpper: true }));
  await app.press('Box 2, frets 19 to 22');
  expect([app.getByLabelText('Position: All') && app.markers()]).toEqual([
    expect.arrayContaining(['6:22 D']),
  ]);
});

test.each([
  ['All', 'CAGED'],
  ['CAGED', 'CAGED'],
  ['3NPS', '3NPS'],
])('%s ends a Play all that began on the whole neck', async (choice, system) => {
  const app = await launch(inPosition('C', 'major', 'caged', 0));
  await app.press('Play all', /^Position: /, choice);
  expect([app.queryByLabelText('Stop'), app.getByLabelText('Position: All')]).toEqual([
    null,
    expect.anything(),
  ]);
  expect(app.getAllByLabelText(new RegExp(`^${system} 4.*, frets`)).length).toBeGreaterThan(0);
});

test('a change of key during Play all stays on the frets in view', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 4));
  await app.press('Play all', /^Key: /, 'D');
  expect(chosen(app)).toBe('Box 4, frets 5 to 8');
});

test('‹ leads back to the open position, and › on again in the same system', async () => {
  const app = await launch(inPosition('G', 'major', '3nps', 6));
  await app.press('Previous position');
  expect(chosen(app)).toMatch(/^Open position/);
  expect(app.getByLabelText('Previous position').props.accessibilityState.disabled).toBe(true);
  await app.press('Next position');
  expect(chosen(app)).toMatch(/^3NPS 6, frets 0/);
});

test('"12 frets higher" is on only while the position is higher, and is disabled where nothing can move', async () => {
  const app = await launch(inPosition('A', 'minor-pentatonic', 'penta', 0, { fretCount: 20 }));
  const state = () => app.getByLabelText('12 frets higher').props.accessibilityState;
  await app.press(/^Position: /);
  expect(state()).toMatchObject({ checked: false, disabled: true });
  await app.press('Box 3', /^Position: /);
  expect(state()).toMatchObject({ checked: false, disabled: true });
  await app.press('Box 1', /^Position: /, '12 frets higher', 'Box 3', /^Position: /, 'Box 1');
  expect(chosen(app)).toBe('Box 1, frets 5 to 8');
});

const pickScale = async (app, name) => {
  await app.press(/^Scale: /);
  await app.enter('Search scales', name);
  await app.press(new RegExp(`^${name}, `));
};

test('3NPS outlasts a pentatonic scale, a walk through its boxes and a restart, until CAGED is chosen', async () => {
  let app = await launch(inPosition('A', 'natural-minor', '3nps', 1));
  await pickScale(app, 'Minor pentatonic');
  await app.press('Next position');
  app = await app.restart();
  await pickScale(app, 'Dorian');
  expect(chosen(app)).toMatch(/^3NPS/);
  await app.press(/^Position: /, 'CAGED 4 (E)');
  await pickScale(app, 'Minor pentatonic');
  await pickScale(app, 'Dorian');
  expect(chosen(app)).toMatch(/^CAGED/);
});

test('the same notes keep the same frets, even where the mode has no position on them', async () => {
  const app = await launch(inPosition('A', 'harmonic-minor', 'caged', 5));
  const frets = () =>
    app
      .markers()
      .map((marker) => marker.split(' ')[0])
      .sort();
  const before = frets();
  await app.press('E Phrygian dominant');
  expect([chosen(app), frets()]).toEqual(['Frets 7–11, frets 7 to 11', before]);
  expect(app.markers()).toContain('5:7 [E]');
  await app.press('Drills');
  expect(frets()).toEqual(before);
  await app.press('Back');
  await app.press('A harmonic minor');
  expect([chosen(app), frets()]).toEqual(['CAGED 5 (D), frets 7 to 11', before]);
  await app.press('E Phrygian dominant', /^Position: /, 'CAGED 2 (A)');
  expect(chosen(app)).toBe('CAGED 2 (A), frets 6 to 10');
});

test('a preset opens as it was saved, whatever frets or system came before', async () => {
  const preset = (name, keyName, scaleId, positionSystem, positionIndex) => ({
    id: name,
    name,
    keyName,
    scaleId,
    positionSystem,
    positionIndex,
  });
  const app = await launch({
    ...inPosition('A', 'harmonic-minor', 'caged', 5),
    presets: [
      preset('Spanish', 'E', 'phrygian-dominant', 'caged', 2),
      preset('Rock', 'A', 'minor-pentatonic', 'penta', 1),
    ],
  });
  await app.press('E Phrygian dominant', 'Presets', /^Spanish, /);
  expect(chosen(app)).toBe('CAGED 2 (A), frets 6 to 10');
  await app.press(/^Position: /, '3NPS 1', /^Position: /, 'CAGED 2 (A)', 'Presets', /^Rock, .*Box 1/);
  await pickScale(app, 'Dorian');
  expect(chosen(app)).toMatch(/^CAGED/);
});

test('another instrument keeps the hand where it is, and the guitar gets CAGED back', async () => {
  const app = await launch(inPosition('C', 'major', 'caged', 4));
  await app.press('Instrument', 'Bass', 'Back');
  expect(chosen(app)).toBe('3NPS 7, frets 7 to 10');
  await app.press('Instrument', 'Guitar', 'Back');
  expect(chosen(app)).toBe('CAGED 4 (E), frets 7 to 10');
});

test('the count-in is counted on the tile', async () => {
  const app = await launch({ settings: { playClick: true, playBpm: 60 } });
  await app.press('Play position');
  await app.wait(2.5);
  expect(app.getByText('… 3')).toBeTruthy();
});
