import { launch } from '@test/app';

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
