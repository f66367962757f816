import { launch } from '@test/app';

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
