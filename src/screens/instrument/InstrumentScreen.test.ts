import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

import v1 from '@test/stored-v1.json';

const NAME = 'Ré “大” 🎸 <b>';

test('errors stand beside their fields, and a tuning can be heard, saved and edited', async () => {
  const app = await launch();
  await app.press('Instrument', 'Bass', /^Drop D/, 'New tuning');
  expect(app.getAllByLabelText(/^String \d$/).map(({ props }) => props.value)).toEqual([
    'D1',
    'A1',
    'D2',
    'G2',
  ]);
  await app.enter('String 4', 'C0');
  await app.enter('String 3', 'H');
  await app.press('Save');
  for (const message of ['Enter a name', /^Use a pitch from E0 to E6/, /^Type a note and its octave/])
    expect(app.getByText(message)).toBeTruthy();
  await app.enter('Name', ' drop d (dadg)');
  expect(app.getByText('That name is already in use')).toBeTruthy();
  await app.enter('Name', 'x'.repeat(41));
  expect(app.getByText('Use 40 characters or fewer')).toBeTruthy();
  expect(app.storage.json('tunings')).toBeNull();

  await app.enter('Name', NAME);
  await app.enter('String 4', 'c1');
  await app.enter('String 3', 'g 1');
  await app.press('Hear string 4', 'Save', `Edit ${NAME}`, 'Lower string 1', 'Save');
  expect(app.engine.taps.map(({ midi }) => midi)).toEqual([24, 42]);
  expect(app.getByLabelText(`${NAME}, C1 G1 D2 G♭2`)).toBeTruthy();
  expect(app.getAllByLabelText(/^(Edit|Delete) /)).toHaveLength(2);
  await app.press('Back');
  expect(app.getByLabelText('String 1, fret 1, G2')).toBeTruthy();
});

test('leaving a half-typed tuning asks first', async () => {
  const app = await launch();
  await app.press('Instrument', 'New tuning');
  await app.enter('Name', 'Nearly');
  await app.press('Back', 'Cancel');
  expect(app.getByLabelText('Name').props.value).toBe('Nearly');
  await app.press('Back', 'Discard');
  expect([app.queryByLabelText('Name'), app.storage.json('tunings')]).toEqual([null, null]);
});

test('each instrument remembers its tuning, also after a restart', async () => {
  const first = await launch();
  await first.press('Instrument', /^Open G/, 'Bass', /^Drop D/, 'Guitar');
  expect(first.getByLabelText(/^Open G/).props.accessibilityState.checked).toBe(true);
  const app = await first.restart();
  await app.press('Instrument', 'Bass');
  expect(app.getByLabelText(/^Drop D/).props.accessibilityState.checked).toBe(true);
});

test('a refused save names the string, and a lower string is noticed but saved', async () => {
  const app = await launch();
  await app.press('Instrument', 'New tuning');
  await app.enter('Name', 'Nashville');
  await app.enter('String 2', 'B');
  await app.press('Save');
  expect(app.getByText('Not saved yet. Check string 2.')).toBeTruthy();
  await app.enter('String 2', 'B2');
  expect(app.getByText('Lower than string 3 (G3). Check the octave.')).toBeTruthy();
  await app.press('Save');
  expect(app.getByLabelText('Nashville, E2 A2 D3 G3 B2 E4').props.accessibilityState.checked).toBe(true);
});

test('while the tunings cannot be read, none is saved, so no name is used twice', async () => {
  const storage = createMemoryStorage({ tunings: v1.tunings });
  const recover = storage.keepFailing('read tunings');
  const app = await launch({}, storage);
  await app.press('Instrument');
  expect(app.getByText(/^Your saved tunings couldn’t be read/)).toBeTruthy();
  await app.press('New tuning');
  await app.enter('Name', 'Open D minor');
  await app.press('Save');
  expect(app.getByText(/^Not saved yet. Your saved tunings couldn’t be read/)).toBeTruthy();
  recover();
  await app.press('Save');
  expect(app.getByText('That name is already in use')).toBeTruthy();
  expect(storage.json('tunings')).toEqual(v1.tunings);
});

test('the delete sheet claims nothing about presets that it could not read, and tries again', async () => {
  const storage = createMemoryStorage({ tunings: v1.tunings, presets: v1.presets });
  const recover = storage.keepFailing('read presets');
  const app = await launch({}, storage);
  await app.press('Instrument', 'Delete Open D minor');
  expect(app.getByText(/^Your presets couldn’t be read. Any that use this tuning/)).toBeTruthy();
  recover();
  await app.press('Cancel', 'Delete Open D minor');
  expect(app.getByText(/^The preset “Étude/)).toBeTruthy();
});

test('at the limit, New tuning says so instead of opening the form', async () => {
  const tunings = Array.from({ length: 500 }, (_, i) => ({
    ...v1.tunings[0],
    id: `${i}`,
    name: `Mine ${i}`,
  }));
  const app = await launch({ tunings });
  await app.press('Instrument', 'New tuning');
  expect(app.getByText('You can keep up to 500 tunings. Delete 1 to save another.')).toBeTruthy();
  expect(app.queryByLabelText('Name')).toBeNull();
});
