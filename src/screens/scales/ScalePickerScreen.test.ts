import { launch } from '@test/app';

const rowsOf = (app) => app.getAllByRole('radio').map((row) => row.props.accessibilityLabel);

async function search(query, settings = {}) {
  const app = await launch({ settings });
  await app.press(/^Scale: /);
  await app.enter('Search scales', query);
  return app;
}

test('results are ranked, not grouped, and say which other name matched', async () => {
  const app = await search('super locrian');
  expect(rowsOf(app)).toEqual([
    'Altered, 1–b2–b3–b4–b5–b6–b7 · also called Super Locrian',
    'Ultralocrian, 1–b2–b3–b4–b5–b6–bb7 · also called Super Locrian bb7',
  ]);
  expect(app.queryByText('Melodic minor')).toBeNull();
  await app.enter('Search scales', ' ');
  expect(app.getByText('Minor')).toBeTruthy();
});

test('a typed key is shown on the row, and chosen and remembered with the scale', async () => {
  const app = await search('bb min pent');
  await app.press('B♭ minor pentatonic, 1–b3–4–5–b7');
  const restarted = await app.restart();
  expect(restarted.getByLabelText('Key: B♭')).toBeTruthy();
  expect(restarted.getByLabelText('Scale: Minor pentatonic')).toBeTruthy();
});

test('without a typed key, the key stays', async () => {
  const app = await search('phrigian', { keyName: 'F#' });
  await app.press(/^Phrygian, /);
  expect(app.getByLabelText('Key: F♯')).toBeTruthy();
  expect(app.getByLabelText('Scale: Phrygian')).toBeTruthy();
});

test('the current scale is ticked, but not in another key', async () => {
  const app = await search('c major');
  expect(app.getByRole('radio', { checked: true }).props.accessibilityLabel).toMatch(/^C major, /);
  await app.enter('Search scales', 'g major');
  expect(rowsOf(app)[0]).toMatch(/^G major, /);
  expect(app.queryByRole('radio', { checked: true })).toBeNull();
});

test('a typed chord is named on each row, and the field takes 100 characters', async () => {
  const app = await search('Bb7alt');
  expect(rowsOf(app)[0]).toBe('B♭ altered, 1–b2–b3–b4–b5–b6–b7 · played over B♭7alt');
  expect(app.getByLabelText('Search scales').props.maxLength).toBe(100);
});
