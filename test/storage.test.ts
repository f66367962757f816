import { freshDevice } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

import v1 from '@test/stored-v1.json';

const [tuning] = v1.tunings;
const [preset, bassPreset] = v1.presets;

/** Starts the stores without the screens. */
async function open(storage, ...failures) {
  freshDevice(storage);
  storage.failOnce(...failures);
  const modules = ['settingsStore', 'presetStore', 'tuningStore', 'setupStore', 'toastStore', 'lifecycle'];
  const stores = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/stores/${name}`)));
  stores.makeSubscriptions?.();
  await stores.syncStorage();
  return {
    ...stores,
    names: () => stores.usePresets.getState().items.map(({ name }) => name),
    toast: () => stores.useToast.getState().message,
  };
}

test('what version 1 stored opens whole', async () => {
  const app = await open(createMemoryStorage(v1));
  expect(app.useSettings.getState()).toMatchObject(v1.settings);
  expect(app.usePresets.getState().items).toMatchObject(v1.presets);
  expect(app.useCustomTunings.getState().items).toMatchObject(v1.tunings);
  expect(app.useSetup.getState().neckScale.opens).toEqual([38, 45, 50, 53, 57, 62]);
  expect(app.toast()).toBeUndefined();
});

test('a read that throws once gives defaults and the toast, and a later save merges with what was stored', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage, 'read presets', 'read settings');
  expect([app.names(), app.useSettings.getState().keyName]).toEqual([[], 'C']);
  expect(app.toast()).toMatch(/^Couldn’t read or save/);
  app.saveSetupAs('New');
  app.changeSettings({ fretCount: 20 });
  await app.syncStorage();
  expect(storage.json('presets')).toMatchObject([...v1.presets, { name: 'New' }]);
  expect(storage.json('settings')).toEqual({ ...v1.settings, fretCount: 20 });
  expect(app.names()).toHaveLength(3);
  expect(app.useSettings.getState()).toMatchObject({ keyName: 'Eb', fretCount: 20 });
});

test('while reads keep failing, nothing is written', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage, ...Array(9).fill('read presets'));
  app.saveSetupAs('New');
  await app.syncStorage();
  expect([app.names(), storage.json('presets')]).toEqual([['New'], v1.presets]);
});

test.each([
  ['JSON cut short', JSON.stringify(v1.presets).slice(0, -30)],
  ['the wrong type', '{"0":{"name":"Mine"}}'],
  ['a bare number', '7'],
])('%s is set aside before anything replaces it', async (_, text) => {
  const storage = createMemoryStorage({ presets: text });
  const app = await open(storage, 'write presets.unreadable');
  expect([storage.texts.get('presets'), app.toast()]).toEqual([text, expect.any(String)]);
  app.saveSetupAs('New');
  await app.syncStorage();
  expect(
    [...storage.texts].filter(([key]) => key.startsWith('presets.unreadable.')).map(([, kept]) => kept),
  ).toEqual([text]);
  expect(storage.json('presets')).toMatchObject([{ name: 'New' }]);
});

test('null is nothing stored', async () => {
  const app = await open(createMemoryStorage({ presets: 'null', tunings: 'null', settings: 'null' }));
  expect([app.names(), app.useSettings.getState().metronomeBpm]).toEqual([[], 120]);
});

test('a field of the wrong type falls back alone, and stays stored with the unknown ones', async () => {
  const settings = {
    keyName: ' b♭',
    fretCount: '22',
    volume: 7,
    leftHanded: true,
    beatLevels: [1, 'silent'],
    fromTheFuture: [1],
  };
  const storage = createMemoryStorage({ settings });
  const app = await open(storage);
  expect(app.useSettings.getState()).toMatchObject({
    keyName: 'Bb',
    fretCount: 24,
    volume: 0.8,
    leftHanded: true,
    beatLevels: ['normal', 'silent'],
  });
  app.changeSettings({ accent: false });
  await app.syncStorage();
  expect(storage.json('settings')).toEqual({ ...settings, accent: false });
});

test('one bad record hides no others, and survives a save', async () => {
  const presets = [null, { ...preset, labelMode: 9, colour: 'red' }, 'text', { name: 'No id' }, bassPreset];
  const tunings = [
    { ...tuning, id: 'short', strings: tuning.strings.slice(1) },
    { id: 'odd', strings: [{ letter: 5 }] },
    tuning,
  ];
  const storage = createMemoryStorage({ presets, tunings });
  const app = await open(storage);
  expect(app.usePresets.getState().items).toEqual([{ ...preset, labelMode: 'note' }, bassPreset]);
  expect(app.useCustomTunings.getState().items).toEqual([tuning]);
  await app.renamePreset(preset.id, 'Renamed');
  await app.deletePreset(bassPreset.id);
  await app.editTuning(tuning.id, { name: 'Renamed' });
  expect(storage.json('presets')).toEqual([
    null,
    { ...presets[1], name: 'Renamed' },
    'text',
    { name: 'No id' },
  ]);
  expect(storage.json('tunings')).toEqual([tunings[0], tunings[1], { ...tuning, name: 'Renamed' }]);
});

test("a preset whose tuning is gone uses the instrument's default, and is left as stored", async () => {
  const storage = createMemoryStorage({ presets: [{ ...bassPreset, tuningId: 'gone' }] });
  const app = await open(storage);
  app.applyPreset(app.usePresets.getState().items[0]);
  await app.syncStorage();
  expect(app.useSetup.getState().tuning.id).toBe('bass-standard');
  expect(storage.json('presets')[0].tuningId).toBe('gone');
});

test.each(['write presets', 'write settings', 'write tunings', 'read presets'])(
  'when a %s fails midway through deleting a tuning, nothing stored points at a missing tuning',
  async (failure) => {
    const storage = createMemoryStorage(v1);
    const app = await open(storage);
    storage.failOnce(failure);
    await app.deleteTuning(tuning);
    expect(app.toast()).toBeDefined();
    expect(storage.json('tunings')).toEqual(v1.tunings);
    expect(storage.json('presets').map(({ name }) => name)).toEqual([preset.name, bassPreset.name]);

    await app.deleteTuning(tuning);
    expect([
      storage.json('tunings'),
      storage.json('presets')[0].tuningId,
      storage.json('settings').tuningId,
    ]).toEqual([[], 'guitar-standard', 'guitar-standard']);
  },
);

test('a failed write keeps the state, shows the toast, and is saved with the next', async () => {
  const storage = createMemoryStorage();
  const app = await open(storage, 'write presets');
  app.saveSetupAs('First');
  await app.syncStorage();
  expect([app.names(), storage.json('presets'), app.toast()]).toEqual([['First'], null, expect.any(String)]);
  app.saveSetupAs('Second');
  await app.syncStorage();
  expect((await open(storage)).names()).toEqual(['First', 'Second']);
});

test('200 rapid changes are all stored, in order', async () => {
  const storage = createMemoryStorage();
  const app = await open(storage);
  for (let i = 1; i <= 200; i++) {
    app.changeSettings({ metronomeBpm: 30 + i });
    app.saveSetupAs(`Preset ${i}`);
    if (i % 7 === 0) await Promise.resolve();
  }
  await app.syncStorage();
  expect(storage.json('settings')).toEqual({ metronomeBpm: 230 });
  expect((await open(storage)).names()).toEqual(Array.from({ length: 200 }, (_, i) => `Preset ${i + 1}`));
});
