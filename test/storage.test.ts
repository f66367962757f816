import { freshDevice } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

import v110 from '@test/stored-1.1.0.json';
import v1 from '@test/stored-v1.json';

const [tuning] = v1.tunings;
const [preset, bassPreset] = v1.presets;

/** Starts the stores without the screens. */
async function open(storage, ...failures) {
  freshDevice(storage);
  storage.failOnce(...failures);
  const modules = [
    'settingsStore',
    'presetStore',
    'tuningStore',
    'setupStore',
    'positionStore',
    'toastStore',
    'beatLevels',
    'instrument',
    'lifecycle',
  ];
  const stores = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/stores/${name}`)));
  stores.makeSubscriptions();
  await stores.syncStorage();
  return {
    ...stores,
    names: () => stores.presetRecords.useItems.getState().items.map(({ name }) => name),
    toast: () => stores.useToast.getState().message,
  };
}

test.each([
  ['1.0.0', v1, [38, 45, 50, 53, 57, 62], { name: '3NPS 2', upper: false }],
  ['1.1.0', v110, [32, 40, 45, 50, 54, 59, 64], { name: 'Box 2', upper: true }],
])('what %s stored opens whole, and a save changes nothing else', async (_, stored, opens, position) => {
  const storage = createMemoryStorage(stored);
  const app = await open(storage);
  expect(app.useSettings.getState()).toMatchObject(stored.settings);
  expect(app.presetRecords.useItems.getState().items).toMatchObject(stored.presets);
  expect(app.useCustomTunings.getState().items).toEqual(stored.tunings);
  expect(app.useSetup.getState()).toMatchObject({ neckScale: { opens }, position });
  expect(app.toast()).toBeUndefined();
  app.changeSettings({ volume: 1 });
  app.saveSetupAs('New');
  await app.syncStorage();
  expect(storage.json('settings')).toEqual({ ...stored.settings, volume: 1 });
  expect(storage.json('presets').slice(0, -1)).toEqual(stored.presets);
});

test('a read that throws once gives defaults and the toast, and a later save merges with what was stored', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage, 'read presets', 'read settings');
  expect([app.names(), app.useSettings.getState().keyName]).toEqual([[], 'C']);
  expect(app.toast()).toBe('Couldn’t read or save your presets and settings. You can keep playing.');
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
  expect(storage.texts.get('presets')).toBe(text);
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
  expect(app.presetRecords.useItems.getState().items).toMatchObject([
    { ...preset, labelMode: 'note' },
    bassPreset,
  ]);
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
  app.applyPreset(app.presetRecords.useItems.getState().items[0]);
  await app.syncStorage();
  expect(app.useSetup.getState().tuning.id).toBe('bass-standard');
  expect(storage.json('presets')[0].tuningId).toBe('gone');
});

/** The custom tunings, the first preset's tuning and the current one, as a restart would show them. */
async function tuningsAfterRestart(storage) {
  const app = await open(createMemoryStorage(Object.fromEntries(storage.texts)));
  const current = app.useSetup.getState().tuning.id;
  app.applyPreset(app.presetRecords.useItems.getState().items[0]);
  return [app.useCustomTunings.getState().items.length, app.useSetup.getState().tuning.id, current];
}

/** Lets every read and write that is under way finish, without asking for another. */
const idle = () => jest.advanceTimersByTimeAsync(0);

const UNTOUCHED = [1, tuning.id, tuning.id];
const DELETED = [0, 'guitar-standard', 'guitar-standard'];

test.each([
  ['write', UNTOUCHED],
  ['write tunings', UNTOUCHED],
  ['read tunings', UNTOUCHED],
  ['write presets', DELETED],
  ['read presets', DELETED],
  ['write settings', DELETED],
])('while "%s" fails, deleting a tuning happens whole or not at all', async (failure, outcome) => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage);
  storage.keepFailing(failure);
  await app.deleteTuning(tuning);
  await idle();
  expect(app.toast()).toBeDefined();
  expect(await tuningsAfterRestart(storage)).toEqual(outcome);
});

test('a delete that failed is finished by the next save of anything', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage);
  const recover = storage.keepFailing('write');
  await app.deleteTuning(tuning);
  recover();
  app.saveSetupAs('New');
  await idle();
  expect(storage.json('tunings')).toEqual([]);
  expect(storage.json('presets').map(({ tuningId }) => tuningId)).toEqual([
    'guitar-standard',
    'bass-drop-d',
    'guitar-standard',
  ]);
  expect(storage.json('settings').tuningId).toBe('guitar-standard');
});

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

test('a failed write keeps being tried, with no other save and no second toast, until it works', async () => {
  const storage = createMemoryStorage();
  const app = await open(storage);
  const recover = storage.keepFailing('write');
  app.saveSetupAs('First');
  await idle();
  app.showToast(undefined);
  await jest.advanceTimersByTimeAsync(60_000);
  recover();
  await jest.advanceTimersByTimeAsync(3000);
  expect([storage.json('presets'), app.toast()]).toMatchObject([[{ name: 'First' }], undefined]);
  const read = jest.spyOn(storage, 'getItem');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(read).not.toHaveBeenCalled();
});

test('a preset saved while the list is unread is numbered if its name turns out to be taken', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage, 'read presets');
  app.saveSetupAs('Bass blues');
  await idle();
  expect(app.names().slice(1)).toEqual(['Bass blues', 'Bass blues 2']);
  expect(storage.json('presets').at(-1).name).toBe('Bass blues 2');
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

test('after a failed read, a beat’s light changes that beat alone', async () => {
  const storage = createMemoryStorage(v1);
  const app = await open(storage, 'read settings');
  app.setBeatLevel(3, 'silent');
  await app.syncStorage();
  const beatLevels = ['normal', 'silent', 'accent', 'silent', 'accent', 'normal', 'normal'];
  expect(storage.json('settings')).toEqual({ ...v1.settings, beatLevels });
  expect(app.useSettings.getState()).toMatchObject({ accent: false, beatLevels });
});

test('after a failed read, another instrument gets and leaves the tunings that were stored', async () => {
  const lastTunings = { bass: 'bass-drop-d', ukulele: [7] };
  const storage = createMemoryStorage({ ...v1, settings: { ...v1.settings, lastTunings } });
  const app = await open(storage, 'read settings');
  app.chooseInstrument('bass');
  await app.syncStorage();
  expect(app.useSetup.getState().tuning.id).toBe('bass-drop-d');
  expect(storage.json('settings').lastTunings).toEqual({ ...lastTunings, guitar: tuning.id });
});

test('an instrument that a preset puts down remembers its tuning', async () => {
  const app = await open(createMemoryStorage(v1));
  app.applyPreset(bassPreset);
  app.chooseInstrument('guitar');
  expect(app.useSetup.getState().tuning.name).toBe('Open D minor');
});

test('unknown beat levels, and unknown fields inside a string, survive a save', async () => {
  const strings = tuning.strings.map((string) => ({ ...string, gauge: 46 }));
  const storage = createMemoryStorage({
    tunings: [{ ...tuning, strings }],
    settings: { beatLevels: ['ghost', 'flam'] },
  });
  const app = await open(storage);
  app.setBeatLevel(2, 'silent');
  await app.editTuning(tuning.id, {
    strings: tuning.strings.with(0, { letter: 'C', accidental: 0, octave: 2 }),
  });
  expect(storage.json('settings')).toEqual({ beatLevels: ['ghost', 'flam', 'silent'] });
  expect(storage.json('tunings')[0].strings).toEqual(strings.with(0, { ...strings[0], letter: 'C' }));
});

test('a damaged list is left alone until one is saved to it', async () => {
  const storage = createMemoryStorage({ ...v1, presets: '[{"id"' });
  const app = await open(storage);
  expect(app.toast()).toBe('Couldn’t read or save your presets. You can keep playing.');
  await app.deleteTuning(tuning);
  await app.syncStorage();
  expect([...storage.texts].filter(([key]) => key.startsWith('presets'))).toEqual([['presets', '[{"id"']]);
});

test('failed retries keep one copy of a damaged text, beside the copy of an earlier one', async () => {
  const storage = createMemoryStorage({ presets: '[new', 'presets.unreadable.1': '[old' });
  const app = await open(storage);
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    key === 'presets' ? Promise.reject(new Error('Full')) : setItem(key, text);
  app.saveSetupAs('New');
  for (let retry = 0; retry < 3; retry++) await app.syncStorage();
  expect(Object.fromEntries(storage.texts)).toEqual({
    presets: '[new',
    'presets.unreadable.1': '[old',
    'presets.unreadable.2': '[new',
  });
});

test('a fault that lasts is not announced again by saves that work', async () => {
  const storage = createMemoryStorage(v1);
  storage.keepFailing('read tunings');
  const app = await open(storage);
  app.showToast(undefined);
  app.changeSettings({ fretCount: 20 });
  await app.syncStorage();
  expect(app.toast()).toBeUndefined();
});

test('past the limit, presets open and can be renamed and deleted, and the next is refused until there is room', async () => {
  const storage = createMemoryStorage({
    presets: Array.from({ length: 2001 }, (_, i) => ({ ...preset, id: `${i}` })),
  });
  const app = await open(storage);
  app.saveSetupAs('Too many');
  expect(app.toast()).toBe('You can keep up to 2,000 presets. Delete 2 to save another.');
  await app.renamePreset('2000', 'Renamed');
  await app.deletePreset('0');
  await app.deletePreset('1');
  app.saveSetupAs('Last');
  app.saveSetupAs('Too many');
  await app.syncStorage();
  expect(
    storage
      .json('presets')
      .slice(1998)
      .map(({ name }) => name),
  ).toEqual(['Renamed', 'Last']);
});

test('a full list of the largest records is under half of the 2 MB that Android can read back', async () => {
  const storage = createMemoryStorage({
    settings: {
      scaleId: 'lydian-sharp-2-sharp-6',
      instrumentId: 'eight-string',
      tuningId: 'eight-string-standard',
    },
  });
  const app = await open(storage);
  const name = '🎸'.repeat(40);
  while (app.saveSetupAs(name));
  while (
    app.createTuning('eight-string', {
      name,
      strings: Array(8).fill({ letter: 'B', accidental: -1, octave: 2 }),
    })
  );
  await app.syncStorage();
  expect([storage.json('presets').length, storage.json('tunings').length]).toEqual([2000, 500]);
  for (const text of storage.texts.values()) expect(Buffer.byteLength(text)).toBeLessThan(1_000_000);
});

test.each([
  ['seven-string', 4, 1],
  ['eight-string', 2, 1],
  ['eight-string', 1, 5],
  ['guitar', 4, 4],
  ['bass', 4, 4],
])(
  'on the %s, version 1’s box %i is now box %i, and is renumbered only once',
  async (instrumentId, old, now) => {
    const settings = {
      instrumentId,
      scaleId: 'minor-pentatonic',
      positionSystem: 'penta',
      positionIndex: old,
    };
    const storage = createMemoryStorage({ settings });
    for (const leftHanded of [true, false]) {
      const app = await open(storage);
      expect(app.useSettings.getState().positionIndex).toBe(now);
      app.changeSettings({ leftHanded });
      await app.syncStorage();
      expect(storage.json('settings')).toEqual({
        ...settings,
        leftHanded,
        positionIndex: now,
        positionUpper: false,
      });
    }
  },
);

test('a box that is chosen now keeps its number', async () => {
  const storage = createMemoryStorage({ settings: { instrumentId: 'seven-string' } });
  const app = await open(storage);
  app.changeSettings({ positionSystem: 'penta', positionIndex: 4 });
  await app.syncStorage();
  expect((await open(storage)).useSettings.getState().positionIndex).toBe(4);
});
