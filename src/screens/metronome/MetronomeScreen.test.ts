import { launch } from '@test/app';
import { gapsOf } from '@test/hearing';

async function open(settings = {}) {
  const app = await launch({ settings });
  await app.press('Metronome');
  return { ...app, tempo: () => app.getByLabelText('Tempo').props.value };
}

const clickTimes = (app) => app.engine.heard().map(({ when }) => Number(when.toFixed(3)));

test('a typed tempo is taken, or refused with the range', async () => {
  const app = await open();
  await app.enter('Tempo', ' 96 ');
  expect(app.getByText('BPM · Andante')).toBeTruthy();
  for (const typed of ['abc', '999']) {
    await app.enter('Tempo', typed);
    expect([app.tempo(), app.queryAllByText('Enter a whole number from 30 to 300').length]).toEqual([
      '96',
      1,
    ]);
  }
  await app.press('Increase tempo');
  expect([app.tempo(), app.queryByText(/^Enter a whole/)]).toEqual(['97', null]);
});

test('+ repeats while held, and taps set the tempo', async () => {
  const app = await open();
  await app.run(() => app.fireEvent(app.getByLabelText('Increase tempo'), 'longPress'));
  for (let i = 0; i < 4; i++) await app.wait(0.06);
  await app.run(() => app.fireEvent(app.getByLabelText('Increase tempo'), 'pressOut'));
  await app.wait(1);
  expect(app.tempo()).toBe('125');
  for (let i = 0; i < 3; i++) {
    await app.press('Tap tempo');
    await app.wait(0.75);
  }
  expect(app.tempo()).toBe('80');
});

test('lights cycle, follow the beat, and everything is remembered', async () => {
  const app = await open();
  await app.press('Beep', 'Beat 1, accent', 'Beat 1, normal', 'Beat 3, normal', 'Start');
  expect(app.engine.taps).toMatchObject([{ kind: 'click', sound: 'beep' }]);
  await app.wait(2.7);
  expect(app.engine.heard().map(({ when, accent }) => [when, accent])).toEqual([
    [0.55, false],
    [1.55, false],
    [2.55, false],
  ]);
  expect([0, 1, 2, 3].map((beat) => app.getByTestId(`glow-${beat}`).props.style.at(-1).opacity)).toEqual([
    0, 1, 0, 0,
  ]);
  expect(app.getByText('Bar 2 · 0:02')).toBeTruthy();
  const again = await app.restart();
  await again.press('Metronome');
  expect(again.getAllByLabelText(/^Beat \d, silent/)).toHaveLength(2);
  expect(again.isOn('Accent the first beat')).toBe(false);
});

test('the ramp shows the tempo it has reached, and leaves it there when switched off', async () => {
  const app = await open({ metronomeBpm: 80, trainerOn: true, trainerBars: 1, trainerStep: 10 });
  await app.press('Start', /^Tempo ramp: 80 to 160 BPM/);
  await app.wait(6);
  expect(app.tempo()).toBe('100');
  await app.press('Decrease tempo');
  expect(app.tempo()).toBe('99');
  await app.wait(3);
  await app.flip('Use the ramp');
  await app.wait(9);
  expect(app.tempo()).toBe('109');
});

test('it keeps going behind the fretboard until playback takes over', async () => {
  const app = await open();
  await app.press('Start', 'Back', /^Key: /, 'G', 'String 6, fret 3, G2');
  await app.wait(2);
  expect([app.engine.heard().length, app.engine.taps.length, app.isAwake()]).toEqual([4, 1, true]);
  expect(app.getByLabelText('Stop metronome, 120 BPM')).toBeTruthy();
  await app.press('Play position');
  await app.wait(2);
  expect(app.engine.heard().filter(({ kind }) => kind === 'click')).toHaveLength(4);
  expect(app.queryByLabelText(/^Stop metronome/)).toBeNull();
});

test('after a call or the background it is stopped, on screen too', async () => {
  const app = await open();
  for (const interruption of [() => app.run(app.engine.interrupt), () => app.moveTo('background')]) {
    await app.press('Start');
    await app.wait(1);
    await interruption();
    await app.moveTo('active');
    expect(app.engine.heard(99)).toEqual(app.engine.heard());
    expect([app.queryByLabelText('Stop'), app.isAwake()]).toEqual([null, false]);
  }
});

test('with the keyboard still up, + steps from what was typed, and the slider replaces it', async () => {
  const app = await open();
  const type = (text) => app.run(() => app.fireEvent.changeText(app.getByLabelText('Tempo'), text));
  await type('140');
  await app.press('Increase tempo');
  expect(app.tempo()).toBe('141');
  await type('60');
  await app.run(() => app.fireEvent(app.getByLabelText('Tempo slider'), 'valueChange', 200));
  await app.run(() => app.fireEvent(app.getByLabelText('Tempo'), 'blur'));
  expect(app.tempo()).toBe('200');
});

test('silent bars switch on while it plays', async () => {
  const app = await open({ beatsPerBar: 2, silencePlay: 1, silenceRest: 1 });
  await app.press('Start', 'Silent bars: Off');
  await app.flip('Use silent bars');
  await app.wait(3.5);
  expect(clickTimes(app)).toEqual([0.05, 0.55, 2.05, 2.55]);
  expect(app.getByText('Bar 4 · 0:03 · Silent bar')).toBeTruthy();
});

test('the lights trail the clicks by the light delay', async () => {
  const app = await open({ lightDelayMs: 400 });
  const lit = () => [0, 1].map((beat) => app.getByTestId(`glow-${beat}`).props.style.at(-1).opacity > 0);
  await app.press('Start');
  await app.wait(0.9);
  expect([clickTimes(app), lit()]).toEqual([
    [0.05, 0.55],
    [true, false],
  ]);
  await app.wait(0.15);
  expect(lit()).toEqual([false, true]);
});

test('a change to the ramp goes on from the tempo that it has reached', async () => {
  const app = await open({ metronomeBpm: 80, trainerOn: true, trainerBars: 1, trainerStep: 10 });
  await app.press('Start', /^Tempo ramp/);
  await app.wait(6);
  await app.enter('Step', '1');
  await app.wait(3);
  const [before, last] = app.engine.heard().slice(-2);
  expect([app.tempo(), Math.round(60 / (last.when - before.when))]).toEqual(['101', 101]);
});

test('a nudge during a ramp leaves the saved starting tempo alone', async () => {
  const app = await open({ metronomeBpm: 80, trainerOn: true, trainerBars: 1, trainerStep: 10 });
  await app.press('Start');
  await app.wait(6);
  await app.press('Increase tempo');
  await app.wait(1.5);
  expect([app.tempo(), Math.round(60 / gapsOf(clickTimes(app)).at(-1))]).toEqual(['101', 101]);
  await app.press('Stop');
  expect([app.tempo(), app.storage.json('settings').metronomeBpm]).toEqual(['80', 80]);
});

test('swing changes while it plays, is stored, and shows beside the tempo with the other aids', async () => {
  const app = await open({ metronomeBpm: 60, clicksPerBeat: 2, trainerOn: true, silenceOn: true });
  await app.press('Start');
  await app.wait(0.6);
  await app.press('Shuffle');
  await app.wait(1.6);
  expect(clickTimes(app)).toEqual([0.05, 0.55, 1.05, 1.72, 2.05]);
  expect(app.storage.json('settings').swing).toBe(67);
  expect(app.getByText('Ramp to 160 · Swing 67% · Silent bars')).toBeTruthy();
  await app.press('3');
  expect(app.getByText('Ramp to 160 · Silent bars')).toBeTruthy();
});

test('tap tempo goes by when the finger landed, however late the app hears of it', async () => {
  const app = await open();
  for (const [timestamp, late] of [
    [1000, 0.9],
    [1600, 0.2],
    [2200, 0],
  ]) {
    await app.run(() =>
      app.fireEvent(app.getByLabelText('Tap tempo'), 'pressIn', { nativeEvent: { timestamp } }),
    );
    await app.press('Tap tempo');
    await app.wait(late);
  }
  expect(app.tempo()).toBe('100');
});

test('a tempo that is still being typed is the one that Start plays and saves', async () => {
  const app = await launch({ settings: { trainerOn: true } });
  await app.press('Metronome');
  await app.run(() => app.fireEvent.changeText(app.getByLabelText('Tempo'), '60'));
  await app.press('Start');
  await app.wait(1.5);
  const [first, second] = app.engine.heard();
  expect([Math.round(1000 * (second.when - first.when)), app.storage.json('settings').metronomeBpm]).toEqual([
    1000, 60,
  ]);
});
