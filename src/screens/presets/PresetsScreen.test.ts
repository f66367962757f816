import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

import v1 from '@test/stored-v1.json';

test('a preset is renamed, applied, and deleted only after a second press', async () => {
  const app = await launch({ presets: v1.presets, tunings: v1.tunings });
  await app.press('Presets', 'Rename Bass blues');
  await app.enter('Name', '  ');
  await app.press('Save');
  expect(app.getByText('Enter a name')).toBeTruthy();
  await app.enter('Name', 'Блюз "B"');
  await app.press('Save', /^Блюз "B", F♯ minor blues/);
  for (const label of ['Key: F♯', 'Scale: Minor blues', 'Labels: Sargam', 'String 4, fret 0, D1'])
    expect(app.getByLabelText(label)).toBeTruthy();

  await app.press('Presets', 'Delete Блюз "B"', 'Cancel');
  expect(app.storage.json('presets')).toHaveLength(2);
  await app.press('Delete Блюз "B"', 'Delete');
  expect(app.storage.json('presets')).toEqual([v1.presets[0]]);
  expect(app.getByText('Étude “№ 1” 🎸 <b>')).toBeTruthy();
});

test('D♯ major is named and described as the fretboard writes it, and no name is suggested twice', async () => {
  const app = await launch({ settings: { keyName: 'D#' } });
  await app.press('Presets', 'Save current setup', 'Save', 'Save current setup', 'Save');
  for (const name of ['E♭ major', 'E♭ major 2'])
    expect(app.getByLabelText(`${name}, E♭ major · Guitar · Standard (EADGBE) · Notes`)).toBeTruthy();
});

test('a name that another preset has is refused, and twins that are already stored still open', async () => {
  const twin = { ...v1.presets[1], id: 'twin', keyName: 'A' };
  const app = await launch({ presets: [...v1.presets, twin] });
  await app.press('Presets');
  expect(app.getAllByText('Bass blues')).toHaveLength(2);
  for (const opener of ['Save current setup', /^Rename Étude/]) {
    await app.press(opener);
    await app.enter('Name', ' bass  BLUES');
    await app.press('Save');
    expect(app.getByText('That name is already in use')).toBeTruthy();
    await app.press('Cancel');
  }
  await app.press(/^Rename Étude/, 'Save');
  expect([app.queryByLabelText('Name'), app.storage.json('presets')]).toEqual([null, [...v1.presets, twin]]);
});

test('the name takes the keyboard only once its window is up', async () => {
  const app = await launch();
  await app.press('Presets', 'Save current setup');
  const { Modal, TextInput } = jest.requireActual('react-native');
  const focus = app.UNSAFE_getByType(TextInput).instance.focus.mockClear();
  const waitASecond = () => app.run(() => jest.advanceTimersByTime(1000));
  await waitASecond();
  expect([app.getByLabelText('Name').props.autoFocus, focus.mock.calls]).toEqual([undefined, []]);
  await app.run(() => app.fireEvent(app.UNSAFE_getByType(Modal), 'show'));
  await waitASecond();
  expect(focus).toHaveBeenCalledTimes(1);
});

test('a preset keeps its position, so one saved with Fingers opens with them', async () => {
  const position = { positionSystem: 'penta', positionIndex: 1, positionUpper: true };
  const app = await launch({
    settings: { keyName: 'E', scaleId: 'minor-pentatonic', labelMode: 'finger', ...position },
    presets: v1.presets,
  });
  const fingers = app.markers();
  expect(fingers).toHaveLength(12);
  await app.press('Presets', 'Save current setup', 'Save', /^Bass blues, /);
  await app.press('Presets', /^E minor pentatonic, .* · Fingers · Box 1$/);
  expect(app.storage.json('settings')).toMatchObject(position);
  expect(app.markers()).toEqual(fingers);
});

test('a preset without a position opens on the whole neck, in its scale’s first system', async () => {
  const app = await launch({ ...v1, settings: { positionSystem: '3nps', positionIndex: 2 } });
  await app.press('Presets', /^Bass blues/);
  expect(app.storage.json('settings')).toMatchObject({ positionSystem: null, positionIndex: 0 });
});

test('what could not be read is not called empty, or Standard', async () => {
  const storage = createMemoryStorage(v1);
  const recoverPresets = storage.keepFailing('read presets');
  storage.keepFailing('read tunings');
  const app = await launch({}, storage);
  await app.press('Presets');
  expect(app.queryByText(/^No presets yet/)).toBeNull();
  recoverPresets();
  await app.press('Try again');
  expect(app.getByText('E♭ Dorian · Guitar · A tuning that couldn’t be read · Degrees')).toBeTruthy();
  expect(app.queryByLabelText('Try again')).toBeNull();
});
