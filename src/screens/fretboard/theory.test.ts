/** The chord and the theory on the fretboard. */
import { launch } from '@test/app';

const outlined = (app) =>
  [...app.markers(), ...app.markers('dim')]
    .filter((marker) => marker.endsWith('*'))
    .sort()
    .reverse()
    .join(', ');

test('CAGED 2 of C major outlines x35553 with its name, until it is switched off', async () => {
  let app = await launch({ settings: { positionSystem: 'caged', positionIndex: 2 } });
  expect(outlined(app)).toBe('5:3 [C]*, 4:5 G*, 3:5 [C]*, 2:5 E*, 1:3 G*');
  await app.press('Chord: C', 'Off');
  app = await app.restart();
  expect([outlined(app), app.getByLabelText('Chord: Off')]).toEqual(['', expect.anything()]);
});

test.each([
  ['D', 'dorian', ['<B>']],
  ['F', 'lydian', ['<B>']],
  ['A', 'minor-blues', ['<E♭>']],
  ['A', 'minor-pentatonic', []],
])('%s %s has %p pointed', async (keyName, scaleId, labels) => {
  const app = await launch({ settings: { keyName, scaleId } });
  expect([...new Set(app.markers().flatMap((marker) => marker.match(/<.*>/) ?? []))]).toEqual(labels);
});

test('the card says what the scale is, and a tap goes to its neighbours with the hand on its frets', async () => {
  const app = await launch({
    settings: { keyName: 'D', scaleId: 'dorian', positionSystem: '3nps', positionIndex: 1 },
  });
  const chosen = () => app.getByRole('button', { selected: true }).props['aria-label'];
  expect(app.getByText('2nd mode of C major · Play it over Dm7 or Dm6')).toBeTruthy();
  expect(app.getByText('1–2–b3–4–5–6–b7 · Colour note B · Also called Kafi')).toBeTruthy();
  await app.press('C major');
  expect([app.getByLabelText('Key: C') && chosen()]).toEqual(['3NPS 2, frets 10 to 15']);
  await app.press('C Lydian (♯4)');
  expect([app.getByLabelText('Scale: Lydian') && chosen()]).toEqual(['3NPS 2, frets 10 to 15']);
});

test('a note on the card follows the label mode, and lights and sounds until it is tapped again', async () => {
  const app = await launch({
    settings: { labelMode: 'sargam', positionSystem: 'caged', positionIndex: 2, showChord: false },
  });
  await app.press('Light Pa');
  expect(app.engine.taps.map(({ midi }) => midi % 12)).toEqual([7]);
  expect(app.markers('lit')).toEqual(expect.arrayContaining(['6:3 Pa', '4:5 Pa']));
  await app.press('Light Pa');
  expect([app.markers('lit'), app.engine.taps.length]).toEqual([[], 1]);
  await app.press('Light Ga', /^Key: /, 'G');
  expect(app.markers('lit')).toEqual([]);
});

test('the card gives the chords that players use, and links minor to major on one root', async () => {
  const app = await launch({ settings: { keyName: 'A', scaleId: 'minor-pentatonic' } });
  expect(app.getByText(/Play it over Am, Am7 or a blues in A$/)).toBeTruthy();
  await app.press('A major pentatonic');
  expect(app.getByText('Play it over A, A7 or Amaj7')).toBeTruthy();
});
