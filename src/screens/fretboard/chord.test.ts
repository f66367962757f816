/** A chord over the scale. */
import { launch } from '@test/app';

const BOX_1 = { keyName: 'A', scaleId: 'minor-pentatonic', positionSystem: 'penta', positionIndex: 1 };
const start = (settings = {}) => launch({ settings: { ...BOX_1, positionUpper: false, ...settings } });
const outlined = (app) =>
  app
    .markers('dots')
    .filter((marker) => marker.endsWith('*'))
    .sort()
    .reverse()
    .join(', ')
    .replaceAll('*', '');

test('A7, D7 and E7 take two taps each, and the hand and the scale stay', async () => {
  const app = await start();
  expect(outlined(app)).toBe('6:5 [A], 5:7 E, 4:7 [A], 3:5 C, 2:5 E, 1:5 [A]');
  const shapes = [];
  for (const name of ['A7', 'D7', 'E7']) {
    await app.press(/^Chord: /, name);
    expect(app.getByLabelText(`Chord: ${name}`)).toBeTruthy();
    expect(app.getByLabelText('Position: Box 1')).toBeTruthy();
    expect(app.markers()).toContain('6:8 C');
    shapes.push(outlined(app));
  }
  expect(shapes.slice(1)).toEqual(['5:5 D, 4:7 [A], 3:5 C, 2:7 F♯, 1:5 [A]', '5:7 E, 4:6 G♯, 3:7 D, 2:5 E']);
});

test('an arpeggio has its outside tone hollow, and Play position becomes Play arpeggio', async () => {
  const app = await start();
  await app.press(/^Chord: /, 'Arpeggio', 'A7');
  expect(app.dots('hollow')).toEqual(['C♯', 'C♯']);
  expect(app.markers()).toEqual(expect.arrayContaining(['6:8 C', '4:5 G*']));
  await app.press('Play arpeggio');
  await app.wait(2.6);
  expect(app.notesHeard().slice(0, 9).join(' ')).toBe('45 49 52 55 57 61 64 67 69');
});

test('a repeating arpeggio follows a change of chord, and Off gives the scale back', async () => {
  const app = await start({ chordView: 'arpeggio', playRepeat: true });
  await app.press('Play arpeggio', /^Chord: /, 'D7');
  await app.wait(4);
  expect(app.notesHeard()).toContain(54);
  await app.press('Stop', /^Chord: /, 'Off');
  expect([outlined(app), app.getByLabelText('Play position')]).toEqual(['', expect.anything()]);
});

test.each([
  ['note', 'C♯'],
  ['interval', 'M3'],
  ['degree', '3'],
  ['solfege', 'Mi'],
  ['sargam', 'Ga'],
])('on the whole neck every tone of A7 is marked, and with %s labels C♯ is %s', async (labelMode, label) => {
  const app = await start({ positionIndex: 0, labelMode });
  await app.press(/^Chord: /, 'Arpeggio', 'A7');
  expect(app.markers('hollow')).toEqual(expect.arrayContaining([`5:4 ${label}*`, `1:21 ${label}*`]));
  expect(app.markers('dots').filter((marker) => /^6:.*\*$/.test(marker))).toHaveLength(9);
});

test('the choice is remembered, follows the key by its degree, and is dropped with the scale', async () => {
  let app = await start();
  await app.press(/^Chord: /, 'D7');
  app = await app.restart();
  await app.press(/^Key: /, 'E');
  expect(app.getByLabelText('Chord: A7')).toBeTruthy();
  await app.press('E major pentatonic');
  expect(app.getByLabelText('Chord: E')).toBeTruthy();
  await app.press('E minor pentatonic');
  expect(app.getByLabelText('Chord: Em')).toBeTruthy();
});

test('a seven-note scale offers its triads and sevenths, and on the whole neck one shows near the nut', async () => {
  const app = await launch();
  expect(outlined(app)).toBe('');
  await app.press('Chord: –');
  expect(app.getByLabelText('Bm7♭5')).toBeTruthy();
  await app.press('Am');
  expect(outlined(app)).toBe('5:0 A, 4:2 E, 3:2 A, 2:1 [C], 1:0 E');
});

test('with Fingers, an outline holds only the fingers of a chord that was chosen', async () => {
  const app = await start({ labelMode: 'finger' });
  expect([outlined(app), app.dots().length]).toEqual(['', 12]);
  await app.press(/^Chord: /, 'Am');
  expect([outlined(app), app.dots().length]).toEqual(['6:5 [1], 5:7 3, 4:7 [4], 3:5 1, 2:5 1, 1:5 [1]', 6]);
});

test('Fingers are the scale’s when it is chosen, and while the scale plays', async () => {
  const app = await start();
  await app.press(/^Chord: /, 'D7', /^Labels: /, 'Fingers');
  expect([outlined(app), app.dots().length]).toEqual(['', 12]);
  await app.press(/^Chord: /, 'D7');
  expect(app.getByText('Fingers of')).toBeTruthy();
  await app.press('Play position');
  expect([outlined(app), app.dots().length]).toEqual(['', 12]);
});

test('Shape and Arpeggio are lit only while they show, and pressing one shows the scale’s own chord', async () => {
  const app = await launch();
  const lit = () =>
    ['Shape', 'Arpeggio'].filter((name) => app.getByLabelText(name).props.accessibilityState.checked);
  await app.press(/^Chord: /);
  expect(lit()).toEqual([]);
  await app.press('Shape');
  expect(lit()).toEqual(['Shape']);
  await app.press('Close');
  expect(outlined(app)).toBe('5:3 [C], 4:2 E, 3:0 G, 2:1 [C], 1:0 E');
});

test('a bass plays its scale until a chord is chosen, which is then an arpeggio', async () => {
  const app = await start({ instrumentId: 'bass' });
  expect([outlined(app), app.getByLabelText('Play position')]).toEqual(['', expect.anything()]);
  await app.press(/^Chord: /, 'Am');
  expect(outlined(app)).toBe('4:8 C, 4:5 [A], 3:7 E, 2:7 [A], 1:5 C');
  expect(app.getByLabelText('Play arpeggio')).toBeTruthy();
});

test('in Chords, only held notes are large, and nothing else lies on the barre', async () => {
  const app = await launch({ settings: { positionSystem: 'caged', positionIndex: 2 } });
  await app.press('Chords', /^I, /);
  expect(app.markers().sort().join(', ')).toBe('1:3 G*, 2:5 E*, 3:5 [C]*, 4:5 G*, 5:3 [C]*');
  expect(app.markers('soft').sort()).toEqual(['4:2 E', '6:3 G']);
  expect(app.markers('dim').filter((marker) => marker.includes(':3 '))).toEqual([]);
});
